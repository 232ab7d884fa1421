import { act, screen } from 'expo-router/testing-library';
import { createLocalCamera } from '@/devices/camera/local';
import { MINUTE_MS } from '@/lib/days';
import { allReadings } from '../data';
import { createScreenApp, goTo, press, settle, show } from '../screens';

const pulseOf = (heartRateBpm) => ({ pulse: { heartRateBpm, rmssdMs: 10 } });
const see = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

/** Opens a series whose camera plays a whole reading in under a second. */
async function openSeries(kind, { premium = true, bpm = 60 } = {}) {
	const camera = createLocalCamera({ speed: 100, ...pulseOf(bpm) });
	const app = await createScreenApp({ premium, camera });
	await show(app, `/series?kind=${kind}`);
	return app;
}

async function finishStep() {
	await settle(1000);
	await settle();
}

/** Moves the app's clock with no timer firing, as in the background. */
async function leaveFor(app, ms) {
	app.clock.set(app.clock.now() + ms);
	await settle(300);
}

/** Waits in view until the timer, `ms` from the end of the first reading, has run out. */
async function waitOut(app, ms) {
	const [first] = await allReadings(app);
	app.clock.set(first.endedAt + ms - 200);
	await settle(500);
}

it('guides a breathing break by its timer, to a summary and a trend', async () => {
	const app = await openSeries('breathing', { bpm: 80 });
	await press('Start');
	await finishStep();
	see('Step 2 of 2: After');
	see('3:00');
	expect(app.camera.sessions.open).toBe(0);

	app.camera.set(pulseOf(66));
	await waitOut(app, 3 * MINUTE_MS);
	await finishStep();
	see(/^Your heart rate was 1[345] bpm lower 3 min/);
	const [first, second] = await allReadings(app);
	expect(first).toMatchObject({ kind: 'hr_only', seriesKind: 'breathing', seriesStep: 0 });
	expect(second).toMatchObject({ kind: 'hr_only', seriesId: first.seriesId, seriesStep: 1 });

	await press('See your trend');
	expect(screen).toHavePathnameWithParams('/series-trend?kind=breathing');
	see('Median of 1 series');
});

it('counts time in the background, and then waits for a tap', async () => {
	const app = await openSeries('stand_up');
	await press('Start');
	await leaveFor(app, MINUTE_MS);
	see('1:00');
	await leaveFor(app, 5 * MINUTE_MS);
	see('Time for your reading');
	expect(app.camera.sessions.opened).toBe(0);
	await press('Start reading');
	await finishStep();
	see('Step 2 of 2: Standing');
});

it('retakes a discarded step, and holds one that could not be saved', async () => {
	const app = await openSeries('coffee');
	app.camera.set({ pulse: { movingFinger: true } });
	await press('Start');
	await finishStep();
	see('Reading discarded');

	app.camera.set(pulseOf(60));

	await press('Try again');
	// Counting the reading takes two statements, and storing it comes next.
	app.faults.failWrite({ skip: 2 });
	await finishStep();
	see(/disk I\/O error/);
	expect(await allReadings(app)).toEqual([]);
	await press('Save again');
	see('Step 2 of 2: After');
	expect(await allReadings(app)).toHaveLength(1);
});

it('keeps the readings of a series that is left, and continues it', async () => {
	const app = await openSeries('coffee');
	await press('Start');
	await finishStep();
	await press('Close');
	await leaveFor(app, 20 * MINUTE_MS);
	await goTo('/series?kind=coffee');
	await press('Continue with step 2');
	see(/^(10:00|9:5\d)$/);
	await press('Measure early');
	await finishStep();
	const [first, second] = await allReadings(app);
	expect(second).toMatchObject({ seriesId: first.seriesId, seriesStep: 1 });
});

it('saves the step under way at a lapse, and asks for Premium before the next', async () => {
	const app = await openSeries('exercise');
	await press('Start');
	expect(app.camera.sessions.open).toBe(1);
	await act(() => app.settings.update({ isPremium: false }));
	await finishStep();
	expect(await allReadings(app)).toHaveLength(1);
	await press(/^(Measure early|Start reading)$/);
	expect(screen).toHavePathname('/paywall');
	expect(app.camera.sessions.opened).toBe(1);
});

it('locks the series, their pages and their list for a free user', async () => {
	const app = await openSeries('exercise', { premium: false });
	see('Guided series are part of Premium.');
	await goTo('/series-trend?kind=exercise');
	see('Guided series are part of Premium.');
	await goTo('/series?kind=unknown');
	await press(/^Stand-up test.*, premium$/);
	expect(screen).toHavePathname('/paywall');
	expect(app.camera.sessions.opened).toBe(0);
});
