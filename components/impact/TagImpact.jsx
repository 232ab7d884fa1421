import QueryView from '@/components/ui/query-view';
import Screen from '@/components/ui/screen';
import Segmented from '@/components/ui/segmented';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { INTENSITY_LABELS } from '@/constants/context-log';
import { SHORT_DISCLAIMER } from '@/constants/disclaimer';
import { useImpactDetail } from '@/hooks/useImpact';
import { useRange } from '@/hooks/useRange';
import { useIsPremium } from '@/hooks/useSettings';
import { formatSigned } from '@/lib/format';
import { FULL_RANGE_DAYS, IMPACT_RANGES } from '@/lib/impact';
import { describeSides } from '@/lib/impact/wording';
import Breakdown from './Breakdown';
import Companions from './Companions';
import MorningDots from './MorningDots';
import NothingLogged from './NothingLogged';
import ScopeNote from './ScopeNote';
import TagProgress from './TagProgress';
import UnlockButton from './UnlockButton';
import Verdict from './Verdict';

const RANGE_OPTIONS = IMPACT_RANGES.map((days) => ({ value: days, label: `${days} days` }));
const MORNING_LABELS = ['Next morning', 'Second morning', 'Third morning'];
const OUTCOMES = {
	restingHrBpm: {
		label: 'Resting heart rate',
		format: (bpm) => `${formatSigned(bpm, 1)} bpm`,
		higherIsBetter: false,
		step: 5,
	},
	sleepHours: {
		label: 'Sleep that night',
		format: (hours) => `${formatSigned(hours * 60)} min`,
		step: 1,
	},
	recoveryScore: { label: 'Recovery Score', format: formatSigned, step: 20 },
};

const withLabels = (lines, labels) => lines.map((line, i) => ({ ...line, label: labels[i] }));

function Details({ detail }) {
	const { row, isLocked } = detail;
	if (!row) return <NothingLogged title="Not logged in this period" />;
	if (row.effect == null) {
		return (
			<>
				<Widget
					title={row.nextStep ? 'Still collecting' : 'Result ready'}
					aside={describeSides(row)}
				>
					<TagProgress row={row} />
					{isLocked && <UnlockButton />}
				</Widget>
				<ScopeNote scope={detail} />
			</>
		);
	}
	return (
		<>
			<Verdict row={row} together={detail.together} />
			<MorningDots row={row} dots={detail.dots} />
			<Breakdown title="By intensity" lines={withLabels(detail.intensities, INTENSITY_LABELS)} />
			<Breakdown title="How long it lasts" lines={withLabels(detail.duration, MORNING_LABELS)} />
			<Breakdown
				title="Beyond HRV"
				lines={detail.outcomes.map((line) => ({ ...line, ...OUTCOMES[line.outcome] }))}
			/>
			<Companions companions={detail.companions} rangeDays={detail.rangeDays} />
			<ScopeNote scope={detail} />
		</>
	);
}

/** The body of one tag's screen. */
export default function TagImpact({ tag }) {
	const [rangeDays, setRangeDays] = useRange(FULL_RANGE_DAYS);
	const query = useImpactDetail(tag, rangeDays);
	return (
		<Screen>
			{useIsPremium() && (
				<Segmented
					label="Range"
					options={RANGE_OPTIONS}
					value={query.data?.rangeDays ?? rangeDays}
					onChange={setRangeDays}
				/>
			)}
			<QueryView query={query}>{(detail) => <Details detail={detail} />}</QueryView>
			<Text variant="caption">{SHORT_DISCLAIMER}</Text>
		</Screen>
	);
}
