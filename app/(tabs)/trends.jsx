import ImpactTable from '@/components/impact/ImpactTable';
import RangePicker from '@/components/RangePicker';
import TrendCharts from '@/components/trends/TrendCharts';
import Screen from '@/components/ui/screen';
import { useRange } from '@/hooks/useRange';

export default function TrendsRoute() {
	const [days, setDays] = useRange();
	return (
		<Screen>
			<RangePicker value={days} onChange={setDays} />
			<TrendCharts days={days} />
			<ImpactTable rangeDays={days} />
		</Screen>
	);
}
