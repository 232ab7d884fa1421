import SubscriptionSection from '@/components/paywall/SubscriptionSection';
import AboutSection from '@/components/settings/AboutSection';
import DataSection from '@/components/settings/DataSection';
import HealthSection from '@/components/settings/HealthSection';
import ReminderSection from '@/components/settings/ReminderSection';
import UnitsSection from '@/components/settings/UnitsSection';
import Screen from '@/components/ui/screen';

export default function SettingsRoute() {
	return (
		<Screen>
			<HealthSection />
			<ReminderSection />
			<SubscriptionSection />
			<UnitsSection />
			<DataSection />
			<AboutSection />
		</Screen>
	);
}
