import { View } from 'react-native';
import Text from './text';

/** A reading's main figure, centred under its label. */
export default function Headline({ label, value, unit }) {
	return (
		<View accessible className="items-center">
			<Text variant="secondary" className="text-center">
				{label}
			</Text>
			<Text variant="display">
				{value}
				<Text capped className="text-xl text-muted">
					{` ${unit}`}
				</Text>
			</Text>
		</View>
	);
}
