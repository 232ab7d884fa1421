import { Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

/** On iOS a sheet covers the app's root view, so what must show above it goes on the window. */
export default function Overlay({ modal = false, children }) {
	if (Platform.OS !== 'ios') return children;
	return (
		<FullWindowOverlay unstable_accessibilityContainerViewIsModal={modal}>
			{children}
		</FullWindowOverlay>
	);
}
