import { router } from 'expo-router';
import { Pressable } from 'react-native';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { formatDate } from '@/lib/format';
import { BAND_LABELS } from '@/lib/recovery/score';
import { describeDay } from '@/lib/recovery/words';
import ScoreRing from './ScoreRing';

export default function RecoveryWidget({ day }) {
	const { title, text, progress } = describeDay(day);
	const spoken = day.band ? `Recovery Score ${day.score}, ${BAND_LABELS[day.band]}` : 'No score';
	return (
		<Widget
			title="Recovery Score"
			aside={formatDate(day.date, 'EEE, MMM d')}
			className="items-center gap-1"
		>
			<Pressable
				role="button"
				aria-label={`${spoken}. Show how it is worked out`}
				className="mb-2 rounded-full active:opacity-70"
				onPress={() => router.navigate('/score')}
			>
				<ScoreRing score={day.score} progress={progress} />
			</Pressable>
			{title ? (
				<Text variant="strong" className="text-center">
					{title}
				</Text>
			) : null}
			<Text variant="secondary" className="text-center">
				{text}
			</Text>
		</Widget>
	);
}
