import { router } from 'expo-router';
import { View } from 'react-native';
import ScoreRing from '@/components/dashboard/ScoreRing';
import Banner from '@/components/ui/banner';
import ListRow from '@/components/ui/list-row';
import QueryView from '@/components/ui/query-view';
import Sheet from '@/components/ui/sheet';
import Text from '@/components/ui/text';
import Widget from '@/components/ui/widget';
import { SHORT_DISCLAIMER } from '@/constants/disclaimer';
import { useScoreExplanation } from '@/hooks/useDashboard';
import { useFormat } from '@/hooks/useFormat';
import { usePaywall } from '@/hooks/usePaywall';
import { formatCount, formatSigned, formatWhole } from '@/lib/format';
import { MEASURE_LABELS, sourceNameOf } from '@/lib/readings';
import { BASE_POINTS } from '@/lib/recovery/score';
import { describeDay } from '@/lib/recovery/words';

/** A tenth of a beat a minute can be worth a point. */
const precise = (value, unit) => `${Number(value.toFixed(1))} ${unit}`;

function comparisonOf({ today, baseline, reading }, unit, whenMissing) {
	if (!today) return whenMissing;
	const value = `${precise(today.value, unit)} (${sourceNameOf(reading)})`;
	return baseline
		? `${value} against your usual ${precise(baseline.usual, unit)}.`
		: `${value}. It counts once there are 3 earlier days like it.`;
}

function Explanation({ day }) {
	const format = useFormat();
	const openPaywall = usePaywall();
	const { score, points, hrv, restingHr, sleep } = day;
	const { title, text, progress } = describeDay(day);
	const signed = (part) => points && <Text variant="strong">{formatSigned(points[part])}</Text>;
	const slept = sleep.hours === null ? 'Not known' : format.sleep(sleep.hours);
	const mornings = [
		hrv.today && { ...hrv.today, date: day.date },
		...[...hrv.prior].reverse(),
	].filter(Boolean);

	return (
		<>
			<View className="items-center">
				<ScoreRing score={score} progress={progress} />
			</View>
			{title && <Banner title={title} message={text} />}
			<Widget title="How it adds up" flush>
				<ListRow title="A usual day" value={<Text variant="strong">{BASE_POINTS}</Text>} />
				<ListRow
					title={`Morning HRV (${MEASURE_LABELS[hrv.measure]})`}
					detail={comparisonOf(hrv, 'ms', 'None today, and a score needs one.')}
					value={signed('hrv')}
				/>
				<ListRow
					title="Resting heart rate"
					detail={comparisonOf(restingHr, 'bpm', 'None today, so it adds nothing.')}
					value={signed('restingHr')}
				/>
				<ListRow
					title="Sleep"
					detail={`${slept} (+5 from 7 h, −10 under 5 h)`}
					value={signed('sleep')}
				/>
			</Widget>
			{mornings.length + day.lockedMornings > 0 && (
				<Widget title="Readings used" flush>
					{mornings.map(({ date, timeOfDayMs, value, readingId }) => (
						<ListRow
							key={date}
							title={`${format.day(date)}, ${format.time(timeOfDayMs)}`}
							value={formatWhole(value, 'ms')}
							onPress={() => router.replace(`/reading?id=${readingId}`)}
						/>
					))}
					{day.lockedMornings > 0 && (
						<ListRow
							locked
							title={formatCount(day.lockedMornings, 'earlier morning')}
							detail="It counts toward your usual. Premium shows it."
							onPress={() => openPaywall({ reason: 'Your complete history is part of Premium.' })}
						/>
					)}
				</Widget>
			)}
			<Text variant="caption">
				Your usual is the last 7 mornings. The total is rounded and kept between 0 and 100.{' '}
				{SHORT_DISCLAIMER}
			</Text>
		</>
	);
}

export default function ScoreSheet() {
	const query = useScoreExplanation();
	return (
		<Sheet title="Your score">
			<QueryView query={query}>{(day) => <Explanation day={day} />}</QueryView>
		</Sheet>
	);
}
