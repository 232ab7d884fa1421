import Papa from 'papaparse';
import { fourBadDays, makeDays } from '@/lib/impact/__tests__/make-days';
import { openStockedApp } from '@/services/settings/__tests__/open-stocked-app';
import { exportData } from '../export-data';

const NOTE = '=SUM(A1), "quoted"\n<img src=x onerror=alert(1)> & 😴';

async function exported(app, kind, days, via = 'share') {
	await exportData(app, { kind, days, via });
	return app.sharing.sent.at(-1);
}

const rowsOf = ({ content }) => Papa.parse(content, { header: true }).data;

test('a free user is refused, and no file is made', async () => {
	const app = await openStockedApp(makeDays(5), { isPremium: false });
	await expect(exported(app, 'readings', 7)).rejects.toMatchObject({ code: 'premium_required' });
	expect(app.sharing.sent).toEqual([]);
});

test.each(['summary', 'readings', 'context', 'days'])('an empty %s is not sent', async (kind) => {
	await expect(exported(await openStockedApp([]), kind, 30)).rejects.toThrow(
		'nothing of this kind'
	);
});

test.each(['readings', 'context'])(
	'the %s CSV covers its period and keeps a note',
	async (kind) => {
		const app = await openStockedApp(makeDays(40), { note: NOTE });
		expect(rowsOf(await exported(app, kind, 30))).toHaveLength(30);
		const rows = rowsOf(await exported(app, kind, null));
		expect(rows).toHaveLength(40);
		expect(rows.at(-1).note).toBe(`'${NOTE}`);
	}
);

test('the daily CSV is attached to a draft', async () => {
	const file = await exported(await openStockedApp(makeDays(5)), 'days', 7, 'mail');
	expect(file).toMatchObject({ via: 'mail', name: 'hrv-days-2026-11-01.csv' });
	expect(file.body).toContain('Oct 26, 2026 to Nov 1, 2026');
	expect(rowsOf(file).map((row) => row.recovery_score)).toEqual(['', '', '', '60', '60']);
});

test('the summary has its charts, habits and disclaimer, and notes stay text', async () => {
	const days = fourBadDays(['alcohol'], ['<b>tea</b>']);
	const { content } = await exported(await openStockedApp(days, { note: NOTE }), 'summary', 30);
	expect(content.match(/<svg/g)).toHaveLength(3);
	expect(content).toMatch(/Alcohol<\/td><td>4 \/ \d+<\/td><td>−20%/);
	expect(content).toContain('not a medical device');
	expect(content).toContain('&quot;quoted&quot;\n&lt;img src=x onerror=alert(1)&gt; &amp; 😴');
	expect(content).not.toMatch(/<img|<b>|NaN|undefined|null|false/);
});

test('the summary marks an out-of-range reading and leaves it out of the figures', async () => {
	const days = makeDays(5, (i) => (i === 4 ? { hrvMs: 400 } : {}));
	const { content } = await exported(await openStockedApp(days), 'summary', 7);
	expect(content).toContain('07:00 Check reading');
	expect(content).toContain('Average 50 ms on 4 days');
});
