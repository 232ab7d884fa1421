import { listContextEntries } from '@/db/context-entries';
import { hasTag } from '@/lib/context-log';

/** Those of `tags` that the context log of `date` does not hold. */
export async function readUnloggedTags(app, { date, tags }) {
	const [entry] = await app.db.read((sql) => listContextEntries(sql, date, date));
	return tags.filter((tag) => !hasTag(entry?.activities ?? [], tag));
}
