import { View } from 'react-native';
import Text from './text';

/** A large number with its unit, under a label. Several share a wrapping row. */
export default function Stat({ label, value, unit, detail }) {
	return (
		<View accessible className="max-w-full grow gap-0.5">
			<Text variant="secondary">{label}</Text>
			<Text variant="number">
				{value}
				{unit ? <Text variant="secondary" capped>{` ${unit}`}</Text> : null}
			</Text>
			{detail ? <Text variant="caption">{detail}</Text> : null}
		</View>
	);
}
