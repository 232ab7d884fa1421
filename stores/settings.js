import { createStore } from 'zustand/vanilla';
import { AppError } from '@/lib/errors';
import { createQueue } from '@/lib/queue';
import { settingsSchema } from '@/schemas/settings';

const KEY = 'settings';

function parseStored(text) {
	try {
		return settingsSchema.parse(JSON.parse(text ?? '{}'));
	} catch (cause) {
		throw new AppError('damaged_settings', 'Your settings are damaged and could not be read.', {
			cause,
		});
	}
}

/**
 * The settings and cached entitlement kept in `storage` (AsyncStorage's interface). `update` shows
 * a change only once it is stored, and rejects when it could not be.
 */
export async function openSettings(storage) {
	const stored = parseStored(await storage.getItem(KEY));
	const store = createStore(() => stored);
	const queue = createQueue();

	function update(changes) {
		return queue(async () => {
			const next = settingsSchema.parse({ ...store.getState(), ...changes });
			await storage.setItem(KEY, JSON.stringify(next));
			store.setState(next);
		});
	}

	return { store, get: store.getState, update };
}

export const resetSettings = (storage) => storage.removeItem(KEY);
