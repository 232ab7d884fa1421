import { View } from 'react-native';
import { palette } from '@/constants/palette';

/** `fraction` runs from 0 to 1. */
export default function ProgressBar({ label, fraction, color = palette.accent }) {
	const percent = Math.round(100 * Math.min(1, Math.max(0, fraction)));
	return (
		<View
			accessible
			role="progressbar"
			aria-label={label}
			aria-valuemin={0}
			aria-valuemax={100}
			aria-valuenow={percent}
			className="h-1.5 overflow-hidden rounded-full bg-border"
		>
			<View
				className="h-full rounded-full"
				style={{ width: `${percent}%`, backgroundColor: color }}
			/>
		</View>
	);
}
