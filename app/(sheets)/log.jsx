import { useLocalSearchParams } from 'expo-router';
import LogSheet from '@/components/context/LogSheet';

export default function LogRoute() {
	const { date } = useLocalSearchParams();
	return <LogSheet key={date} initialDate={date} />;
}
