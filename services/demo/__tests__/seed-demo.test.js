import { saveContextEntry } from '@/services/context/entries';
import { disconnectHealth } from '@/services/sync/connection';
import { createTestApp } from '@/test/app';
import { allReadings, daysAgo } from '@/test/data';
import { dumpDatabase } from '@/test/database';
import { seedDemo } from '../seed-demo';

const DAYS = 4;

test('opening the demo again changes nothing, also after its watch was disconnected', async () => {
	const app = await createTestApp();
	await seedDemo(app, DAYS);
	await saveContextEntry(app, { date: daysAgo(1), note: 'Mine' });
	await disconnectHealth(app);
	const before = await dumpDatabase(app);
	await seedDemo(app, DAYS);
	expect(await dumpDatabase(app)).toEqual(before);
});

test('a demo that was cut short is finished with each reading once', async () => {
	const app = await createTestApp();
	app.faults.failWrite({ skip: 5 });
	await expect(seedDemo(app, DAYS)).rejects.toThrow('disk I/O error');
	await seedDemo(app, DAYS);
	expect((await allReadings(app)).map(({ date }) => date)).toEqual([4, 3, 2, 1].map(daysAgo));
});
