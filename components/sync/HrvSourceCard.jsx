import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Pressable, View } from 'react-native';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { palette } from '@/constants/palette';
import { useChooseHrvSource } from '@/hooks/useSyncStatus';
import { formatCount } from '@/lib/format';

function SourceOption({ title, detail, isChosen, onPress }) {
	const Mark = isChosen ? CircleCheck : Circle;
	return (
		<Pressable
			role="radio"
			aria-checked={isChosen}
			onPress={onPress}
			className="min-h-12 flex-row items-center gap-3 border-t border-border px-4 py-3 active:bg-border"
		>
			<View className="min-w-0 flex-1 gap-0.5">
				<Text>{title}</Text>
				<Text variant="secondary">{detail}</Text>
			</View>
			<Mark size={22} color={isChosen ? palette.accent : palette.muted} />
		</Pressable>
	);
}

export default function HrvSourceCard({ chosenOrigin, options }) {
	const choose = useChooseHrvSource();
	const choices = [
		{
			origin: null,
			title: 'Automatic',
			detail: `The one with the most mornings: ${options[0].originName}`,
		},
		...options.map(({ origin, originName, mornings }) => ({
			origin,
			title: originName,
			detail: formatCount(mornings, 'recent morning'),
		})),
	];
	return (
		<Widget title="HRV source" flush>
			<Text variant="secondary" className="px-4 py-3">
				Each app measures HRV in its own way, so your score follows one. Camera readings always
				count.
			</Text>
			<View role="radiogroup" aria-label="HRV source">
				{choices.map(({ origin, ...choice }) => (
					<SourceOption
						key={origin}
						{...choice}
						isChosen={origin === chosenOrigin}
						onPress={() => choose.run(origin)}
					/>
				))}
			</View>
		</Widget>
	);
}
