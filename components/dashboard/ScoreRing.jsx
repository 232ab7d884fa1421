import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import Ring from '@/components/ui/ring';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { MISSING } from '@/lib/format';
import { BAND_LABELS, bandOf } from '@/lib/recovery/score';

/** The score in its band's colour. Without a score, `progress` (0 to 1) fills the ring instead. */
export default function ScoreRing({ score, progress = 0, caption }) {
	const band = score === null ? null : bandOf(score);
	const target = score === null ? progress : score / 100;
	const filled = useSharedValue(0);

	// Reanimated skips the animation when the device asks for reduced motion.
	useEffect(() => {
		filled.set(withTiming(target, { duration: 800, easing: Easing.out(Easing.cubic) }));
	}, [filled, target]);

	return (
		<Ring size={172} thickness={13} color={target > 0 && palette[band ?? 'accent']} filled={filled}>
			<Text variant="display" className={band ? '' : 'text-muted'}>
				{score ?? MISSING}
			</Text>
			<Text variant="strong" capped className="-mt-1" style={{ color: palette[band ?? 'muted'] }}>
				{caption ?? BAND_LABELS[band] ?? 'No score'}
			</Text>
		</Ring>
	);
}
