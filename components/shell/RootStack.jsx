import { DarkTheme, Redirect, Stack, ThemeProvider } from 'expo-router';
import { palette } from '@/constants/palette';
import { useSettings } from '@/hooks/useSettings';
import './hidden-screens.css';
import ScreenHeader from './ScreenHeader';

/** The only routes that open before the disclaimer is accepted. They show none of the user's data. */
const PUBLIC_ROUTES = ['onboarding', 'privacy', 'terms'];

const THEME = {
	...DarkTheme,
	colors: {
		...DarkTheme.colors,
		primary: palette.accent,
		background: palette.background,
		card: palette.background,
		border: palette.border,
	},
};

function optionsFor({ route }) {
	if (route.name.startsWith('(sheets)')) return { presentation: 'modal', headerShown: false };
	if (['(tabs)', 'onboarding'].includes(route.name)) return { headerShown: false };
	return {
		header: ({ options }) => (
			<ScreenHeader title={options.title} right={options.headerRight} back />
		),
	};
}

function Gate({ routeName, children }) {
	const { disclaimerAccepted, onboarded } = useSettings();
	const isOpen = (disclaimerAccepted && onboarded) || PUBLIC_ROUTES.includes(routeName);
	return isOpen ? children : <Redirect href="/onboarding" />;
}

export default function RootStack() {
	return (
		<ThemeProvider value={THEME}>
			<Stack
				screenOptions={optionsFor}
				screenLayout={({ route, children }) => <Gate routeName={route.name}>{children}</Gate>}
			/>
		</ThemeProvider>
	);
}
