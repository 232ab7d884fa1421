import { useState } from 'react';
import { dueAt, SERIES } from '@/lib/series';
import { saveReading } from '@/services/readings/take-reading';
import { readSeriesTrend } from '@/services/series/read-series-trend';
import { beginStep, readOpenSeries } from '@/services/series/take-series';
import { useApp } from './useApp';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

// The answer changes with time alone, so it is never reused.
export const useOpenSeries = (kind) => useRead(readOpenSeries, kind, { gcTime: 0 });

export const useSeriesTrend = (kind, days) => useRead(readSeriesTrend, { kind, days });

/**
 * One pass through a series. `phase.name` is intro, then for each step waiting (with `dueAtMs` and
 * `waitMs`), measuring and saving, and at last summary. `readings` are the steps saved so far.
 */
export function useSeriesRun(kind) {
	const { clock } = useApp();
	const { steps, restMs } = SERIES[kind];
	const [readings, setReadings] = useState([]);
	const [phase, setPhase] = useState({ name: 'intro' });

	function goOnFrom(saved) {
		const wait = steps[saved.length]?.wait;
		setReadings(saved);
		if (wait) setPhase({ name: 'waiting', dueAtMs: dueAt(wait, saved[0]), waitMs: wait.ms });
		else setPhase({ name: 'summary' });
	}

	const begin = useWrite(beginStep, {
		onSuccess: (series) => setPhase({ name: 'measuring', series }),
	});
	const save = useWrite(saveReading, {
		inlineError: true,
		onSuccess: (_, { draft, series }) => goOnFrom([...readings, { ...draft, ...series }]),
	});
	const measure = () => begin.run({ kind, readings });

	return {
		phase,
		readings,
		saveError: save.error,
		measure,
		resume: goOnFrom,
		start() {
			if (restMs) setPhase({ name: 'waiting', dueAtMs: clock.now() + restMs, waitMs: restMs });
			else measure();
		},
		keep(draft) {
			const step = { draft, series: phase.series };
			setPhase({ name: 'saving', step });
			save.run(step);
		},
		retrySave: () => save.run(phase.step),
	};
}
