import { insertRows, overwrite } from './rows';

/** The apps that have written samples: `{ id, origin, originName }`. */
export const listOrigins = (sql) => sql.all('SELECT id, origin, originName FROM origins');

/** Records the apps that wrote `samples`, and returns a map from origin to its small integer id. */
export async function registerOrigins(sql, samples) {
	const distinct = [...new Map(samples.map((sample) => [sample.origin, sample])).values()];
	await insertRows(
		sql,
		'origins',
		['origin', 'originName'],
		distinct,
		overwrite('origin', ['originName'])
	);
	return new Map((await listOrigins(sql)).map(({ id, origin }) => [origin, id]));
}
