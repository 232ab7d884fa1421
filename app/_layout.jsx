import '@/global.css';
import { PortalHost } from '@rn-primitives/portal';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import AppProvider from '@/components/shell/AppProvider';
import FailureScreen from '@/components/shell/FailureScreen';
import RootListeners from '@/components/shell/RootListeners';
import RootStack from '@/components/shell/RootStack';
import ToastHost from '@/components/shell/ToastHost';

export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }) {
	return (
		<FailureScreen
			title="This screen stopped working"
			error={error}
			advice="Your saved data is safe."
			action={{ label: 'Try again', onPress: retry }}
		/>
	);
}

export default function RootLayout() {
	return (
		<GestureHandlerRootView>
			<StatusBar style="light" />
			<View className="w-full flex-1 self-center bg-background web:max-w-[560px]">
				<AppProvider>
					<RootStack />
					<RootListeners />
					<PortalHost />
					<ToastHost />
				</AppProvider>
			</View>
		</GestureHandlerRootView>
	);
}
