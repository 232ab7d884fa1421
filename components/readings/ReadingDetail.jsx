import { router, Stack, useLocalSearchParams } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import LogTagsOffer from '@/components/measure/LogTagsOffer';
import ReadingFigures from '@/components/measure/ReadingFigures';
import UsualComparison from '@/components/measure/UsualComparison';
import ConfirmButton from '@/components/ui/confirm-button';
import ListRow from '@/components/ui/list-row';
import QueryView from '@/components/ui/query-view';
import Screen from '@/components/ui/screen';
import Widget from '@/components/ui/widget';
import { SITUATION_LABELS, tagLabel } from '@/constants/tags';
import { useFormat } from '@/hooks/useFormat';
import { useGoBack } from '@/hooks/useGoBack';
import { useDeleteReading, useReading } from '@/hooks/useReading';
import { sourceNameOf } from '@/lib/readings';
import MissingReading from './MissingReading';
import SyncedFigure from './SyncedFigure';

const DELETE_NOTES = {
	camera: 'Scores that used it are worked out again. This cannot be undone.',
	wearable:
		'Scores that used it are worked out again, and it will not be synced again. Your health store keeps its copy.',
};

function DeleteButton({ id, source }) {
	const remove = useDeleteReading(useGoBack());
	return (
		<ConfirmButton
			label="Delete reading"
			icon={Trash}
			busy={remove.isPending}
			question={{
				title: 'Delete this reading?',
				message: DELETE_NOTES[source],
				confirmLabel: 'Delete',
			}}
			onConfirm={() => remove.run(id)}
		/>
	);
}

function Details({ reading }) {
	const format = useFormat();
	const { id, source, situation, tags, note } = reading;

	return (
		<>
			{source === 'camera' ? (
				<ReadingFigures reading={reading} />
			) : (
				<SyncedFigure reading={reading} />
			)}
			<UsualComparison reading={reading} />
			<LogTagsOffer reading={reading} />
			<Widget
				flush
				link={{
					label: 'Edit tags and note',
					onPress: () => router.navigate(`/edit-reading?id=${id}`),
				}}
			>
				<ListRow
					title="Taken"
					value={`${format.day(reading.date)}, ${format.readingTime(reading)}`}
				/>
				<ListRow title="Source" value={sourceNameOf(reading)} />
				{situation && <ListRow title="Situation" value={SITUATION_LABELS[situation]} />}
				<ListRow title="Tags" value={tags.map(tagLabel).join(', ') || 'None'} />
				{note ? <ListRow title="Note" detail={note} /> : null}
			</Widget>
			<DeleteButton id={id} source={source} />
		</>
	);
}

export default function ReadingDetail() {
	const query = useReading(useLocalSearchParams().id);
	return (
		<Screen>
			<Stack.Screen options={{ title: 'Measurement' }} />
			<QueryView query={query}>
				{(reading) => (reading ? <Details reading={reading} /> : <MissingReading />)}
			</QueryView>
		</Screen>
	);
}
