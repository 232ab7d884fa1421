import { View } from 'react-native';
import QueryView from '@/components/ui/query-view';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { useImpactTable } from '@/hooks/useImpact';
import { axisReach } from '@/lib/impact/geometry';
import EffectAxis from './EffectAxis';
import ImpactRow from './ImpactRow';
import NothingLogged from './NothingLogged';
import { openTag } from './open-tag';
import ScopeNote from './ScopeNote';
import UnlockButton from './UnlockButton';

function Rows({ table }) {
	const { rows, isLocked, rangeDays } = table;
	if (rows.length === 0) return <NothingLogged title="No habits logged in this period" />;

	const reach = axisReach(rows);
	const hasResults = rows.some((row) => row.effect != null);
	return (
		<>
			<View className="gap-3 px-4 py-3">
				<Text variant="secondary">
					Your HRV on the morning after each habit, against mornings without it.
				</Text>
				{isLocked && <UnlockButton />}
				{hasResults && <EffectAxis reach={reach} />}
			</View>
			{rows.map((row) => (
				<ImpactRow
					key={row.tag}
					row={row}
					reach={reach}
					isLocked={isLocked}
					onPress={() => openTag(row.tag, rangeDays)}
				/>
			))}
			<View className="gap-2 border-t border-border px-4 py-3">
				{hasResults && (
					<Text variant="caption">
						The large figure is the plain average. The dot is adjusted for your other habits,
						weekends and slow trends, and its band is the likely range. These are associations, not
						causes.
					</Text>
				)}
				<ScopeNote scope={table} />
			</View>
		</>
	);
}

/** The lifestyle card of Trends. It widens a range too short to analyse, and names the one used. */
export default function ImpactTable({ rangeDays }) {
	const query = useImpactTable(rangeDays);
	return (
		<Widget title="Lifestyle impact" aside={query.data && `${query.data.rangeDays} days`} flush>
			<QueryView query={query}>{(table) => <Rows table={table} />}</QueryView>
		</Widget>
	);
}
