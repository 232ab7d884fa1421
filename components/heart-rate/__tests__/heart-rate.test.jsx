import { fireEvent, screen } from '@testing-library/react-native';
import { TODAY } from '@/test/app';
import { addReading, addSamples, daysAgo, sampleAt } from '@/test/data';
import { createScreenApp, press, settle, show } from '@/test/screens';

const see = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const rows = () => screen.getAllByRole('button', { name: /\d+ bpm/ });

test('a day shows the camera over the wearable, and a touch names the point', async () => {
	const app = await createScreenApp();
	await addReading(app, { time: '07:00', heartRateBpm: 90, situation: 'standing' });
	await addSamples(app, [
		sampleAt(app, 'hr', TODAY, '03:10', 50),
		sampleAt(app, 'hr', TODAY, '03:40', 58),
		sampleAt(app, 'resting_hr', TODAY, '06:00', 52),
	]);
	await show(app, '/heart-rate');

	['50', '66', '90', 'Resting 52', 'From 1 camera reading and 2 wearable samples'].forEach(see);
	const chart = screen.getByLabelText(/^Heart rate by time of day: 50–90 bpm/);
	fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 306 } } });
	fireEvent(chart, 'responderGrant', { nativeEvent: { locationX: 80 } });
	await settle();
	see(/3:00.* to .*4:00.*: 50–58 bpm/);
});

test('steps through days, stops at today, and locks the eighth day for a free user', async () => {
	const app = await createScreenApp();
	await addReading(app, { date: daysAgo(6), heartRateBpm: 71 });
	await addReading(app, { date: daysAgo(7), heartRateBpm: 83 });
	await show(app, `/heart-rate?date=${daysAgo(5)}`);
	see('Nothing to chart on this day');

	await press('Previous day');
	see('71 bpm');
	await press('Previous day');
	see(/The free plan shows the last 7 days/);
	expect(screen.queryByText(/(71|83) bpm/)).toBeNull();
	await press('Next day');
	see('71 bpm');

	await press('Go to today');
	see('Nothing to chart yet today');
	expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test.each(['2026-02-30', 'soon', '2099-01-01'])('a link to %s opens today', async (date) => {
	await show(await createScreenApp(), `/heart-rate?date=${date}`);
	see('Nothing to chart yet today');
});

test('a day that a flight west has left in the future shows its own readings', async () => {
	const app = await createScreenApp({ zone: 'Pacific/Auckland' });
	await addReading(app, { heartRateBpm: 71 });
	app.clock.setZone('Pacific/Honolulu');
	await show(app, `/heart-rate?date=${TODAY}`);
	see('71 bpm');
});

test('the button opens a heart-rate reading', async () => {
	const view = await show(await createScreenApp(), `/heart-rate?date=${daysAgo(2)}`);
	await press('Measure heart rate');
	expect(view.getPathnameWithParams()).toBe('/measure?kind=hr_only');
});

test('200 readings are listed a few at a time, latest first', async () => {
	const app = await createScreenApp({ premium: true });
	let latestId;
	for (let index = 0; index < 200; index += 1) {
		const time = new Date(index * 120_000).toISOString().slice(11, 16);
		latestId = await addReading(app, { time, heartRateBpm: 60 + (index % 30) });
	}
	const view = await show(app, '/heart-rate');

	see('From 200 camera readings');
	expect(rows()).toHaveLength(3);
	await press('Show 20 earlier');
	see('23 of 200');
	fireEvent.press(rows()[0]);
	await settle();
	expect(view.getPathnameWithParams()).toBe(`/reading?id=${latestId}`);
});

test('premium picks longer trends', async () => {
	const app = await createScreenApp({ premium: true });
	await addReading(app, { date: daysAgo(1), heartRateBpm: 60, situation: 'resting' });
	await addReading(app, { date: daysAgo(60), heartRateBpm: 70, situation: 'resting' });
	await show(app, '/heart-rate');
	see('60 bpm from 1 reading');
	see(/No readings in this period for: standing, after exercise, stressed/);

	await press('90 days', 'radio');
	see('Mean 65 bpm from 2 readings (60–70 bpm)');
});

test('a longer trend takes a free user to the paywall', async () => {
	const view = await show(await createScreenApp(), '/heart-rate');
	await press('30 days, premium', 'radio');
	expect(view.getPathname()).toBe('/paywall');
});
