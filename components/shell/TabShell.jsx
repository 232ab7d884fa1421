import { router } from 'expo-router';
import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import History from 'lucide-react-native/icons/history';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import { memo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import IconButton from '@/components/ui/icon-button';
import { fonts, palette } from '@/constants/palette';
import { useExportCleanup } from '@/hooks/useExport';
import { useHistoryReadAhead } from '@/hooks/useHistory';
import { useReminderLifecycle } from '@/hooks/useReminderLifecycle';
import { useAutoSync } from '@/hooks/useSync';
import { useTrendsReadAhead } from '@/hooks/useTrends';
import ScreenHeader from './ScreenHeader';

const TAB_BAR_HEIGHT = 58;
const logButton = () => (
	<IconButton label="Log context" icon={NotebookPen} onPress={() => router.navigate('/log')} />
);
const TABS = [
	{ name: 'index', title: 'Dashboard', icon: HeartPulse },
	{ name: 'history', title: 'History', icon: History, headerRight: logButton },
	{ name: 'trends', title: 'Trends', icon: ChartLine },
	{ name: 'insights', title: 'Insights', icon: Lightbulb },
	{ name: 'settings', title: 'Settings', icon: Settings },
];

// The navigator draws itself three times for each change of tab. These parts change at most once.
const TabIcon = memo(function TabIcon({ icon: Icon, color }) {
	return <Icon size={26} strokeWidth={1.5} color={color} />;
});
const TabBar = memo(function TabBar(props) {
	return <BottomTabBar {...props} insets={useSafeAreaInsets()} />;
});
const tabBar = ({ insets: _insets, ...props }) => <TabBar {...props} />;

/** The five tabs, and the work that runs for as long as the user is past the disclaimer. */
export default function TabShell() {
	const { bottom } = useSafeAreaInsets();
	useAutoSync();
	useReminderLifecycle();
	useExportCleanup();
	useHistoryReadAhead();
	useTrendsReadAhead();

	return (
		<Tabs
			tabBar={tabBar}
			screenOptions={{
				header: ({ options }) => <ScreenHeader title={options.title} right={options.headerRight} />,
				tabBarActiveTintColor: palette.link,
				tabBarInactiveTintColor: palette.muted,
				tabBarAllowFontScaling: false,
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
			{TABS.map(({ name, title, icon, headerRight }) => (
				<Tabs.Screen
					key={name}
					name={name}
					options={{
						title,
						headerRight,
						tabBarAccessibilityLabel: title,
						tabBarIcon: ({ color }) => <TabIcon icon={icon} color={color} />,
					}}
				/>
			))}
		</Tabs>
	);
}
