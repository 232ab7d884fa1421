import { router } from 'expo-router';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Watch from 'lucide-react-native/icons/watch';
import Banner from '@/components/ui/banner';
import { useDemo } from '@/hooks/useDemo';
import { useConnection } from '@/hooks/useSync';

export default function Notices() {
	const demo = useDemo();
	const connection = useConnection().data;
	return (
		<>
			{connection?.isConnected === false && (
				<Banner
					icon={Watch}
					title="Health data is not connected"
					message="Camera readings and your log work without it."
					action={{ label: 'Open Settings', onPress: () => router.navigate('/settings') }}
				/>
			)}
			{demo.isDemo && (
				<Banner
					icon={FlaskConical}
					title="This is the demo"
					message="Its history and pulse are simulated, and kept apart from your own data."
					action={{ label: 'Leave the demo', onPress: demo.leave }}
				/>
			)}
		</>
	);
}
