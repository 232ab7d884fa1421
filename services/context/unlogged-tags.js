import { listContextEntries } from '@/db/context-entries';

/** Those of `tags` that the context log of `date` does not hold. */
export async function readUnloggedTags(app, { date, tags }) {
	const [entry] = await app.db.read((sql) => listContextEntries(sql, date, date));
	return tags.filter((tag) => !entry?.activities.some((activity) => activity.tag === tag));
}
