import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from './connection';

/** Opens or creates the database file `name`, in `directory` where one is given. */
export async function openDatabase(name, directory) {
	return createDatabase(await openDatabaseAsync(name, {}, directory));
}
