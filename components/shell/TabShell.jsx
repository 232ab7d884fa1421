import { Tabs } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import History from 'lucide-react-native/icons/history';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Settings from 'lucide-react-native/icons/settings';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fonts, palette } from '@/constants/palette';
import { useExportCleanup } from '@/hooks/useExport';
import { useReminderLifecycle } from '@/hooks/useReminderLifecycle';
import { useAutoSync } from '@/hooks/useSync';
import ScreenHeader from './ScreenHeader';

const TAB_BAR_HEIGHT = 58;
const TABS = [
	{ name: 'index', title: 'Dashboard', icon: HeartPulse },
	{ name: 'history', title: 'History', icon: History },
	{ name: 'trends', title: 'Trends', icon: ChartLine },
	{ name: 'insights', title: 'Insights', icon: Lightbulb },
	{ name: 'settings', title: 'Settings', icon: Settings },
];

/** The five tabs, and the work that runs for as long as the user is past the disclaimer. */
export default function TabShell() {
	const { bottom } = useSafeAreaInsets();
	useAutoSync();
	useReminderLifecycle();
	useExportCleanup();

	return (
		<Tabs
			screenOptions={{
				header: ({ options }) => <ScreenHeader options={options} />,
				tabBarActiveTintColor: palette.link,
				tabBarInactiveTintColor: palette.muted,
				tabBarLabelPosition: 'below-icon',
				tabBarLabelStyle: {
					fontFamily: fonts.medium,
					fontWeight: 'normal',
					fontSize: 10,
					lineHeight: 14,
				},
				tabBarStyle: { height: TAB_BAR_HEIGHT + bottom, paddingTop: 2 },
			}}
		>
			{TABS.map(({ name, title, icon: Icon }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						title,
						tabBarAccessibilityLabel: title,
						tabBarIcon: ({ color }) => <Icon size={26} strokeWidth={1.5} color={color} />,
					}}
				/>
			))}
		</Tabs>
	);
}
