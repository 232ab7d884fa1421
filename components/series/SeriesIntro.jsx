import { View } from 'react-native';
import Button from '@/components/ui/button';
import ListRow from '@/components/ui/list-row';
import QueryView from '@/components/ui/query-view';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { useOpenSeries } from '@/hooks/useSeries';
import { SERIES } from '@/lib/series';
import TrendButton from './TrendButton';

/** The steps ahead, and the offer to go on with a series that was left between two of them. */
export default function SeriesIntro({ kind, onStart, onResume }) {
	const { about, steps, brisk } = SERIES[kind];
	return (
		<QueryView query={useOpenSeries(kind)}>
			{(open) => (
				<>
					<Text variant="title">{about}</Text>
					<Widget flush>
						{steps.map(({ label, prompt }, index) => (
							<ListRow key={label} title={`Step ${index + 1}: ${label}`} detail={prompt} />
						))}
					</Widget>
					<Text variant="secondary">
						Each step is a 30-second fingertip reading.
						{brisk && ' The camera starts by itself when a timer ends.'} These readings do not
						affect your Recovery Score or resting heart rate.
					</Text>
					<View className="grow justify-end gap-2">
						{open && (
							<Button
								label={`Continue with step ${open.length + 1}`}
								onPress={() => onResume(open)}
							/>
						)}
						<Button
							label={open ? 'Start a new series' : 'Start'}
							variant={open ? 'secondary' : 'primary'}
							onPress={onStart}
						/>
						<TrendButton kind={kind} variant="link" />
					</View>
				</>
			)}
		</QueryView>
	);
}
