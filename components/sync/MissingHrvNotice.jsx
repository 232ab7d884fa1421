import { router } from 'expo-router';
import Banner from '@/components/ui/banner';

const KIND_NAMES = { sleep: 'sleep', hr: 'heart rate' };

export default function MissingHrvNotice({ originName, sends, hidesDenial }) {
	const kinds = sends.map((id) => KIND_NAMES[id]).join(' and ');
	const check = hidesDenial ? ' If yours does, check that HRV is allowed in the Health app.' : '';
	return (
		<Banner
			tone="warning"
			title={`${originName} sends ${kinds}, but no HRV`}
			message={`Garmin, Samsung, WHOOP and Polar usually do not share it.${check} A one-minute camera reading each morning gives you a Recovery Score, and the synced data still counts.`}
			action={{ label: 'Measure with the camera', onPress: () => router.navigate('/measure') }}
		/>
	);
}
