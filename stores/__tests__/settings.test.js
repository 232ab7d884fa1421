import { memoryStorage } from '@/scripts/node/app';
import { openSettings } from '../settings';

test('changes made at the same time are all there after a restart', async () => {
	const storage = memoryStorage();
	const settings = await openSettings(storage);
	await Promise.all([
		settings.update({ isPremium: true }),
		settings.update({ clockFormat: '12h' }),
	]);
	expect((await openSettings(storage)).get()).toMatchObject({
		isPremium: true,
		clockFormat: '12h',
		sleepFormat: 'decimal',
	});
});

test('a change that is invalid or cannot be stored is not shown, and the next one works', async () => {
	const storage = memoryStorage();
	const settings = await openSettings(storage);
	await expect(settings.update({ reminderTime: '25:00' })).rejects.toThrow(/reminderTime/);
	jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('disk full'));
	await expect(settings.update({ isPremium: true })).rejects.toThrow('disk full');
	await settings.update({ onboarded: true });
	expect(settings.get()).toMatchObject({ reminderTime: null, isPremium: false, onboarded: true });
});
