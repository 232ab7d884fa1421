import { View } from 'react-native';
import { percentAlong } from '@/lib/impact/geometry';

/** A dot for the effect, on a band for its likely range, around a mark for no change. */
export default function EffectBar({ line: { effect, low, high }, reach, color }) {
	const at = (value) => percentAlong(value, reach);
	return (
		<View aria-hidden className="h-5 justify-center">
			<View className="h-px bg-border" />
			<View
				className="absolute h-2.5 rounded-full opacity-40"
				style={{ left: `${at(low)}%`, width: `${at(high) - at(low)}%`, backgroundColor: color }}
			/>
			<View className="absolute left-1/2 h-5 w-px bg-muted" />
			<View
				className="absolute -ml-2 h-4 w-4 rounded-full border-2 border-card"
				style={{ left: `${at(effect)}%`, backgroundColor: color }}
			/>
		</View>
	);
}
