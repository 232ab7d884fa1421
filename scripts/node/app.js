import { randomUUID } from 'node:crypto';
import { createDatabase } from '@/db/connection';
import { clock } from '@/devices/clock';
import { createApp } from '@/services/create-app';
import { openSettings } from '@/stores/settings';
import { openMemoryDatabase } from './sqlite';

/** The part of AsyncStorage that the settings use, in memory. */
export function memoryStorage(items = new Map()) {
	return {
		getItem: async (key) => items.get(key) ?? null,
		setItem: async (key, value) => void items.set(key, value),
		removeItem: async (key) => void items.delete(key),
	};
}

/** The app's services on an in-memory database and settings. `parts` add or replace devices. */
export async function openMemoryApp({ connection, settings: initial = {}, ...parts } = {}) {
	const settings = await openSettings(memoryStorage());
	await settings.update(initial);
	const db = await createDatabase(connection ?? (await openMemoryDatabase()));
	return createApp({ db, settings, clock, newId: randomUUID, ...parts });
}
