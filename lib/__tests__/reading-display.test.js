import { beatsOf, formatRateRange, signalLevel, tracePoints } from '../reading-display';

const reading = { rrIntervalsMs: [1000, 800.4, 750], rrTimesMs: [1200, 2000, 4000] };

it('gives the range of the accepted beats', () => {
	expect(formatRateRange(reading)).toBe('60–80');
});

it('breaks the trace only where a beat was rejected', () => {
	expect(tracePoints(beatsOf(reading), ({ intervalMs }) => intervalMs)).toEqual([
		{ x: 1.2, y: 1000 },
		{ x: 2, y: 800.4 },
		{ x: 3.25, y: null },
		{ x: 4, y: 750 },
	]);
});

it('calls a signal poor exactly when it would be discarded', () => {
	expect([null, 0, 0.59, 0.6, 0.85].map(signalLevel)).toEqual([
		'unknown',
		'poor',
		'poor',
		'fair',
		'good',
	]);
});
