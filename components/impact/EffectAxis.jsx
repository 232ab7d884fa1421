import { View } from 'react-native';
import Text from '@/components/ui/text';
import { percentOf } from '@/lib/impact/wording';

/** The labels of the axis that the EffectBars near it share. */
export default function EffectAxis({ reach }) {
	return (
		<View aria-hidden className="flex-row gap-1.5">
			<Text variant="caption" capped className="flex-1">
				{percentOf(reach)} lower
			</Text>
			<Text variant="caption" capped>
				no change
			</Text>
			<Text variant="caption" capped className="flex-1 text-right">
				{percentOf(reach)} higher
			</Text>
		</View>
	);
}
