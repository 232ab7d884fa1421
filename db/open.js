import { openDatabaseAsync } from 'expo-sqlite';
import { createDatabase } from './connection';
import { explain } from './transactions';

/** Opens or creates the database file `name`, in `directory` where one is given. */
export async function openDatabase(name, directory) {
	const opening = openDatabaseAsync(name, {}, directory);
	return createDatabase(await opening.catch((error) => Promise.reject(explain(error))));
}
