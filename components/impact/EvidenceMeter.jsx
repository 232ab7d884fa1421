import { View } from 'react-native';
import SignalBars from '@/components/ui/signal-bars';
import Text from '@/components/ui/text';
import { evidenceLabel } from '@/lib/impact/wording';

const STRENGTH = { collecting: 0, unclear: 1, early: 2, consistent: 3 };

/** How far to trust a line, as signal bars and in words. */
export default function EvidenceMeter({ line, color }) {
	return (
		<View className="shrink flex-row items-center gap-1.5">
			<SignalBars count={STRENGTH[line.evidence]} color={color} />
			<Text className="shrink text-sm" style={{ color }}>
				{evidenceLabel(line)}
			</Text>
		</View>
	);
}
