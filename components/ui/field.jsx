import { View } from 'react-native';
import Text from './text';

/** A form control under its label, with its error or else its hint below. */
export default function Field({ label, hint, error, children }) {
	return (
		<View className="gap-1.5">
			{label ? <Text variant="secondary">{label}</Text> : null}
			{children}
			{error ? <Text variant="error">{error}</Text> : null}
			{hint && !error ? <Text variant="caption">{hint}</Text> : null}
		</View>
	);
}
