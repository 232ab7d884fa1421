import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { palette } from '@/constants/palette';
import { AppContext } from '@/hooks/useApp';
import { useStartUp } from '@/hooks/useStartUp';
import FailureScreen from './FailureScreen';

SplashScreen.preventAutoHideAsync();

/** Opens the settings and the database, then shows `children`, or why it could not. */
export default function AppProvider({ children }) {
	const [fontsLoaded, fontError] = useFonts({
		Inter_400Regular,
		Inter_500Medium,
		Inter_600SemiBold,
	});
	const { app, queryClient, error, retry, repairSettings } = useStartUp();
	const isWaiting = !(fontsLoaded || fontError) || !(app || error);

	useEffect(() => {
		if (!isWaiting) SplashScreen.hideAsync();
	}, [isWaiting]);

	if (isWaiting) {
		return (
			<View className="flex-1 justify-center">
				<ActivityIndicator aria-label="Opening" color={palette.muted} />
			</View>
		);
	}
	if (error?.code === 'damaged_settings') {
		return (
			<FailureScreen
				title="Settings need resetting"
				error={error}
				advice="Resetting them keeps every reading and log. Premium comes back from the store."
				action={{ label: 'Reset settings', onPress: repairSettings }}
			/>
		);
	}
	if (error) {
		return (
			<FailureScreen
				title="Your data could not be opened"
				error={error}
				advice="Nothing has been deleted."
				action={{ label: 'Try again', onPress: retry }}
			/>
		);
	}
	return (
		<AppContext value={app}>
			<QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
		</AppContext>
	);
}
