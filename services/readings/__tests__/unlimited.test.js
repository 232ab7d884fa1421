import { simulatePulse } from '@/lib/pulse/simulate';
import { readHeartRateDay } from '@/services/heart-rate/read-heart-rate';
import { createTestApp, TODAY } from '@/test/app';
import { beginReading, finishReading, saveReading } from '../take-reading';

test('premium takes and saves 200 heart-rate readings in one day', async () => {
	const app = await createTestApp({ premium: true });
	const { frames } = simulatePulse({ durationMs: 30_000, heartRateBpm: 62 });
	for (let taken = 0; taken < 200; taken += 1) {
		await beginReading(app, 'hr_only');
		const { draft } = await finishReading(app, { kind: 'hr_only', frames });
		await saveReading(app, { draft });
	}

	const { readings, figures } = await readHeartRateDay(app, TODAY);
	expect(readings).toHaveLength(200);
	expect(Math.abs(figures.meanBpm - 62)).toBeLessThan(2);
});
