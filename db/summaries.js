import { decoder, insertRows, LIST, list } from './rows';

const COLUMNS = [
	'date',
	'hrvMeasure',
	'hrvOrigin',
	'morningHrvMs',
	'morningRmssdMs',
	'morningSdnnMs',
	'baselineHrvMs',
	'baselineLowMs',
	'baselineHighMs',
	'baselineRmssdMs',
	'restingHrBpm',
	'restingHrSource',
	'baselineRestingHrBpm',
	'sleepHours',
	'sleepSource',
	'syncedSleepHours',
	'recoveryScore',
	'band',
	'analysisHrv',
];
const decode = decoder({ json: ['analysisHrv'] });

/** The summaries from `from` to `to`, oldest first. A day without data has none. */
export async function listSummaries(sql, from, to) {
	const rows = await sql.all(
		`SELECT ${COLUMNS} FROM daily_summaries WHERE date BETWEEN ? AND ? ORDER BY date`,
		[from, to]
	);
	return rows.map(decode);
}

/** A map from date to the facts that its summary was made from. */
export async function factsByDate(sql, from, to) {
	const rows = await sql.all('SELECT date, facts FROM daily_summaries WHERE date BETWEEN ? AND ?', [
		from,
		to,
	]);
	return new Map(rows.map(({ date, facts }) => [date, JSON.parse(facts)]));
}

/** The facts of the last `count` days that have a morning from a wearable. */
export async function latestWearableFacts(sql, count) {
	const rows = await sql.all(
		'SELECT facts FROM daily_summaries WHERE hasWearableMorning ORDER BY date DESC LIMIT ?',
		[count]
	);
	return rows.map(({ facts }) => JSON.parse(facts));
}

/** Drops the summaries of `dates`, then stores `summaries`, each with its `facts`. */
export async function replaceSummaries(sql, dates, summaries) {
	await sql.run(`DELETE FROM daily_summaries WHERE date IN ${LIST}`, [list(dates)]);
	await insertRows(sql, 'daily_summaries', [...COLUMNS, 'hasWearableMorning', 'facts'], summaries);
}

/** Every date that has a reading, an entry or a summary, and so could need rebuilding. */
export async function listStoredDates(sql) {
	const rows = await sql.all(
		`SELECT date FROM measurements UNION SELECT date FROM context_entries
		UNION SELECT date FROM daily_summaries`
	);
	return rows.map(({ date }) => date);
}
