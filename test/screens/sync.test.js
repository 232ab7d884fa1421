import { screen } from '@testing-library/react-native';
import { readHrvSource } from '@/db/hrv-source';
import { createLocalHealthSource } from '@/devices/health/local';
import { connectHealth } from '@/services/sync/connection';
import { runSync } from '@/services/sync/run-sync';
import { useImportStore } from '@/stores/import';
import { useSyncProgress } from '@/stores/sync';
import { at, rmssd, sdnn, TODAY } from '@/test/health/samples';
import { healthKitStore } from '@/test/health/stores';
import { createScreenApp, goTo, press, settle, show } from '@/test/screens';

const NOW_MS = at(0, 8);
const TWO_SAMPLES = [sdnn('a', at(1, 6), 40), sdnn('b', at(0, 6), 42)];
const TWO_READINGS = [
	{ externalId: 'a', sdnnMs: 40, rmssdMs: null },
	{ externalId: 'b', sdnnMs: 42, rmssdMs: null },
];

beforeEach(() => useSyncProgress.setState(useSyncProgress.getInitialState()));

async function connectedApp({ samples, health = createLocalHealthSource({ samples }), premium }) {
	const app = await createScreenApp({ now: NOW_MS, health, premium });
	await connectHealth(app);
	return app;
}

const wearableReadings = (app) =>
	app.db.read((sql) =>
		sql.all(
			"SELECT externalId, sdnnMs, rmssdMs FROM measurements WHERE source = 'wearable' ORDER BY 1"
		)
	);

// The local store sends its last page again on each sync, so the second sync sees both samples.
describe('acceptance 5: two syncs of two HRV samples leave two readings', () => {
	test('free: one on opening and one by hand, and the next tap opens the paywall', async () => {
		const app = await connectedApp({ samples: TWO_SAMPLES });
		const view = await show(app);
		expect(app.health.calls.readSince).toBe(1);
		expect(await wearableReadings(app)).toEqual(TWO_READINGS);

		await press('Sync now');
		expect(screen.getByText('Already up to date')).toBeOnTheScreen();
		expect(app.health.calls.readSince).toBe(2);
		expect(await wearableReadings(app)).toEqual(TWO_READINGS);

		await press('Sync now');
		expect(view.getPathname()).toBe('/paywall');
		expect(app.health.calls.readSince).toBe(2);
		expect(useSyncProgress.getState()).toEqual({ progress: null, error: null });
	});

	test('premium: twice by hand', async () => {
		const app = await connectedApp({ premium: true });
		const view = await show(app);
		const readsOnOpen = app.health.calls.readSince;
		app.health.add(TWO_SAMPLES);

		await press('Sync now');
		expect(screen.getByText('Synced 2 new samples')).toBeOnTheScreen();
		await press('Sync now');
		expect(screen.getByText('Already up to date')).toBeOnTheScreen();

		expect(app.health.calls.readSince).toBe(readsOnOpen + 2);
		expect(await wearableReadings(app)).toEqual(TWO_READINGS);
		expect(view.getPathname()).toBe('/');
	});
});

test('a failed automatic sync is explained on the sync screen until one succeeds', async () => {
	const app = await connectedApp({ samples: TWO_SAMPLES });
	app.health.failNext();
	await show(app);
	const { error } = useSyncProgress.getState();
	expect(error).toContain(app.health.name);
	expect(screen.queryByText(error)).toBeNull();

	await goTo('/sync');
	expect(screen.getByText(error)).toBeOnTheScreen();
	await press('Sync now');
	expect(screen.queryByText(error)).toBeNull();
	expect(await wearableReadings(app)).toEqual(TWO_READINGS);
});

test('"Sync now" reads an iPhone that has sent nothing so far', async () => {
	const store = healthKitStore({ now: () => NOW_MS });
	const app = await connectedApp({ health: store.source });
	const view = await show(app);
	await press('Sync now');
	expect(view.getPathname()).toBe('/sync');
	expect(screen.getByText(/access is probably off/)).toBeOnTheScreen();

	store.add(TWO_SAMPLES);
	await press('Sync now');
	await settle();
	expect(screen.getByText('Connected')).toBeOnTheScreen();
	expect(await wearableReadings(app)).toEqual(TWO_READINGS);
});

test('Disconnect asks first, keeps what was synced and stops syncing', async () => {
	const app = await connectedApp({ samples: TWO_SAMPLES, premium: true });
	const view = await show(app);
	await goTo('/sync');
	await press(`Disconnect ${app.health.name}`);
	await press('Cancel');
	expect(screen.getByText('Connected')).toBeOnTheScreen();

	await press(`Disconnect ${app.health.name}`);
	await press('Disconnect');
	expect(screen.getByText('Not connected')).toBeOnTheScreen();

	app.health.add([sdnn('c', at(0, 7), 50)]);
	await goTo('/');
	await press('Sync now');
	expect(view.getPathname()).toBe('/sync');
	expect(await wearableReadings(app)).toEqual(TWO_READINGS);
});

test("the chosen HRV source gives the morning's value, until Automatic is chosen again", async () => {
	const ring = { origin: 'ring', originName: 'Ring' };
	const watch = { origin: 'watch', originName: 'Watch' };
	const app = await connectedApp({
		samples: [
			...[0, 1, 2].map((daysAgo) => rmssd(`ring-${daysAgo}`, at(daysAgo, 6), 40, ring)),
			rmssd('watch-0', at(0, 6), 70, watch),
		],
	});
	await runSync(app, { trigger: 'connect' });
	const today = () =>
		app.db.read(async (sql) => ({
			...(await readHrvSource(sql)),
			...(await sql.get('SELECT morningHrvMs FROM daily_summaries WHERE date = ?', [TODAY])),
		}));
	await show(app, '/sync');
	expect(screen.getByRole('radio', { name: /^Automatic/ })).toBeChecked();

	await press(/^Watch/, 'radio');
	expect(screen.getByRole('radio', { name: /^Watch/ })).toBeChecked();
	expect(await today()).toMatchObject({ chosenOrigin: 'watch', morningHrvMs: 70 });

	await press(/^Automatic/, 'radio');
	expect(await today()).toMatchObject({ chosenOrigin: null, morningHrvMs: 40 });
});

test('"Sync now" during an import says so, and does not queue behind it', async () => {
	const app = await connectedApp({ samples: TWO_SAMPLES, premium: true });
	await show(app);
	useImportStore.setState({ running: { phase: 'reading', fraction: 0 } });
	await press('Sync now');
	useImportStore.setState({ running: null });
	expect(screen.getByText('Sync when the import has finished')).toBeOnTheScreen();
	expect(app.health.calls.readSince).toBe(1);
});
