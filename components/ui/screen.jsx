import { Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The scrolling body of a screen or sheet. Its children are 16 apart. */
export default function Screen({ padding = 16, children, ...props }) {
	const { bottom } = useSafeAreaInsets();
	return (
		<ScrollView
			className="flex-1 bg-background"
			contentContainerStyle={{
				flexGrow: 1,
				gap: 16,
				padding,
				paddingTop: 8,
				paddingBottom: padding + bottom,
			}}
			keyboardShouldPersistTaps="handled"
			automaticallyAdjustKeyboardInsets
			// Lets a keyboard scroll a page that has no control to focus.
			tabIndex={Platform.OS === 'web' ? 0 : undefined}
			{...props}
		>
			{children}
		</ScrollView>
	);
}
