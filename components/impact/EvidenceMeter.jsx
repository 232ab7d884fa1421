import { View } from 'react-native';
import Text from '@/components/ui/text';
import { evidenceLabel } from '@/lib/impact/wording';

const STRENGTH = { collecting: 0, unclear: 1, early: 2, consistent: 3 };

/** How far to trust a line, as signal bars and in words. */
export default function EvidenceMeter({ line, color }) {
	return (
		<View className="shrink flex-row items-center gap-1.5">
			<View aria-hidden className="flex-row items-end gap-0.5">
				{[1, 2, 3].map((step) => (
					<View
						key={step}
						className="w-[3px] rounded-full"
						style={{
							height: 3 + 3 * step,
							backgroundColor: color,
							opacity: step <= STRENGTH[line.evidence] ? 1 : 0.3,
						}}
					/>
				))}
			</View>
			<Text className="shrink text-sm" style={{ color }}>
				{evidenceLabel(line)}
			</Text>
		</View>
	);
}
