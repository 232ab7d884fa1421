import { useLocalSearchParams } from 'expo-router';
import MeasureFlow from '@/components/measure/MeasureFlow';

export default function MeasureRoute() {
	return <MeasureFlow askedKind={useLocalSearchParams().kind} />;
}
