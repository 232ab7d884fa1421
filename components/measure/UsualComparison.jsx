import Gauge from 'lucide-react-native/icons/gauge';
import Banner from '@/components/ui/banner';
import { useRetryReads } from '@/hooks/useRetryReads';
import { useUsualComparison } from '@/hooks/useTakenReading';
import { describeError } from '@/lib/errors';

/** "6 above your usual resting reading". Nothing for a reading with no situation. */
export default function UsualComparison({ reading }) {
	const { data, error } = useUsualComparison(reading);
	const retry = useRetryReads();
	if (error) {
		const action = { label: 'Try again', onPress: retry };
		return <Banner tone="error" message={describeError(error)} action={action} />;
	}
	return data ? <Banner icon={Gauge} title={data} /> : null;
}
