import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import { Pressable, View } from 'react-native';
import Text from '@/components/ui/text';
import { palette } from '@/constants/palette';
import { useIsCramped } from '@/hooks/useIsCramped';
import { formatSigned } from '@/lib/format';
import { factorLabel } from '@/lib/impact/factors';
import { describeSides, signedPercent } from '@/lib/impact/wording';
import EffectBar from './EffectBar';
import EvidenceMeter from './EvidenceMeter';
import TagProgress from './TagProgress';
import { toneOf } from './tone';

function Result({ row, reach }) {
	const color = toneOf(row);
	return (
		<>
			<EffectBar line={row} reach={reach} color={color} />
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<EvidenceMeter line={row} color={color} />
				<Text variant="secondary">{signedPercent(row.effect)} adjusted</Text>
			</View>
		</>
	);
}

function PlainChange({ row, className }) {
	return (
		<View className={className}>
			<Text className="font-semibold text-lg leading-6" style={{ color: toneOf(row) }}>
				{signedPercent(row.meanChange)}
			</Text>
			<Text variant="caption">{formatSigned(row.meanChangeMs)} ms</Text>
		</View>
	);
}

/** One factor of the table: its result, or its progress when it has none or it is locked. */
export default function ImpactRow({ row, reach, isLocked, onPress }) {
	const hasResult = row.effect != null;
	const isCramped = useIsCramped();
	const End = isLocked ? Lock : ChevronRight;
	return (
		<Pressable
			role="button"
			onPress={onPress}
			className="gap-2 border-t border-border px-4 py-3 active:bg-border"
		>
			<View className="flex-row items-center gap-2">
				<View className="min-w-0 flex-1">
					<Text variant="strong">{factorLabel(row.tag)}</Text>
					<Text variant="caption">{describeSides(row)}</Text>
					{hasResult && isCramped && (
						<PlainChange row={row} className="flex-row flex-wrap items-baseline gap-x-2" />
					)}
				</View>
				{hasResult && !isCramped && <PlainChange row={row} className="items-end" />}
				<End size={18} color={palette.muted} />
			</View>
			{hasResult ? <Result row={row} reach={reach} /> : <TagProgress row={row} />}
		</Pressable>
	);
}
