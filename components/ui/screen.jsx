import { createContext, useEffect, useRef } from 'react';
import { Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export const ScreenPadding = createContext(0);

/**
 * The scrolling body of a screen or sheet. Its children are 16 apart. A flow names its current step
 * in `page`, so that each step opens at its top.
 */
export default function Screen({ padding = 16, page, children, ...props }) {
	const { bottom } = useSafeAreaInsets();
	const scroller = useRef(null);
	useEffect(() => {
		if (page !== undefined) scroller.current.scrollTo({ y: 0, animated: false });
	}, [page]);

	return (
		<ScrollView
			ref={scroller}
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
			<ScreenPadding value={padding}>{children}</ScreenPadding>
		</ScrollView>
	);
}
