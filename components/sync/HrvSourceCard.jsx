import { View } from 'react-native';
import RadioRow from '@/components/ui/radio-row';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { useChooseHrvSource } from '@/hooks/useSyncStatus';
import { formatCount } from '@/lib/format';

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
				{choices.map(({ origin, title, detail }) => (
					<RadioRow
						key={origin}
						className="border-t border-border px-4 py-3"
						isChosen={origin === chosenOrigin}
						onPress={() => choose.run(origin)}
					>
						<Text>{title}</Text>
						<Text variant="secondary">{detail}</Text>
					</RadioRow>
				))}
			</View>
		</Widget>
	);
}
