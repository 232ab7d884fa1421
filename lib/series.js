import { MINUTE_MS } from './days';

/** A wait that runs from the first reading's `from` instant, kept to within `slackMinutes`. */
const after = (from, minutes, slackMinutes) => ({
	from,
	ms: minutes * MINUTE_MS,
	slackMs: slackMinutes * MINUTE_MS,
});

/**
 * The guided series, by the kind that is stored with their readings. Every later step is compared
 * with the first. `restMs` is a rest before the first reading. In a `brisk` series the screen stays
 * on, and the camera starts by itself when a timer runs out.
 */
export const SERIES = {
	exercise: {
		title: 'Recovery after exercise',
		about: 'How far your heart rate falls in two minutes',
		brisk: true,
		steps: [
			{ label: 'Right after', prompt: 'Measure as soon as you stop, and keep still.' },
			{
				label: '1 minute',
				prompt: 'Stay in the same position and breathe as you like.',
				wait: after('startedAt', 1, 0.5),
			},
			{
				label: '2 minutes',
				prompt: 'Stay as you are for the last reading.',
				wait: after('startedAt', 2, 0.5),
			},
		],
	},
	stand_up: {
		title: 'Stand-up test',
		about: 'Your heart rate lying down, then standing',
		brisk: true,
		restMs: 2 * MINUTE_MS,
		steps: [
			{ label: 'Lying', prompt: 'Lie on your back and rest for 2 minutes.' },
			{
				label: 'Standing',
				prompt: 'Stand up slowly and keep still for a minute. Sit down if you feel dizzy.',
				wait: after('endedAt', 1, 0.75),
			},
		],
	},
	coffee: {
		title: 'Before and after coffee',
		about: 'What a cup changes in half an hour',
		steps: [
			{ label: 'Before', prompt: 'Sit quietly and measure before your first sip.' },
			{
				label: 'After',
				prompt: 'Have your coffee, and measure again in 30 minutes, seated as before.',
				wait: after('endedAt', 30, 15),
			},
		],
	},
	breathing: {
		title: 'Breathing break',
		about: 'Before and after three minutes of slow breathing',
		brisk: true,
		steps: [
			{ label: 'Before', prompt: 'Sit comfortably and breathe as usual.' },
			{
				label: 'After',
				prompt: 'Breathe slowly for 3 minutes: in for a count of four, out for six.',
				wait: after('endedAt', 3, 1),
			},
		],
	},
};

export const SERIES_LOCKED = 'Guided series are part of Premium.';

export const isSeriesKind = (kind) => Object.keys(SERIES).includes(kind);

/** When a step with this `wait` is due, given the series' first reading. */
export const dueAt = (wait, first) => first[wait.from] + wait.ms;

/**
 * One entry for each step of `kind`, from the readings of one series. `elapsedMs` and `changeBpm`
 * are measured from the first step, and are null when either reading is missing. The change is
 * between whole numbers, so that it agrees with the rates shown beside it.
 */
export function summariseSteps(kind, readings) {
	const readingAt = (index) => readings.find(({ seriesStep }) => seriesStep === index);
	const first = readingAt(0);
	return SERIES[kind].steps.map(({ label, wait }, index) => {
		const reading = readingAt(index);
		const isCompared = Boolean(wait && reading && first);
		return {
			label,
			readingId: reading?.id ?? null,
			heartRateBpm: reading?.heartRateBpm ?? null,
			elapsedMs: isCompared ? reading.startedAt - first.startedAt : null,
			changeBpm: isCompared
				? Math.round(reading.heartRateBpm) - Math.round(first.heartRateBpm)
				: null,
			isOffSchedule: isCompared && Math.abs(reading.startedAt - dueAt(wait, first)) > wait.slackMs,
		};
	});
}

/** Whether `readings`, in step order, are the start of a series whose next step can still be on time. */
export function canContinue(kind, readings, nowMs) {
	const wait = SERIES[kind].steps[readings.length]?.wait;
	if (!wait || readings.some(({ seriesStep }, index) => seriesStep !== index)) return false;
	return nowMs <= dueAt(wait, readings[0]) + wait.slackMs;
}
