import { insertRows, overwrite } from './rows';

const TEXT = ['title', 'body', 'metric', 'tag', 'premium', 'dismissed'];

/** Insights are worked out when read, so only the dismissed ones are stored. */
export function storeDismissed(sql, insight) {
	const columns = ['id', 'date', 'ruleId', ...TEXT];
	const row = { ...insight, dismissed: true };
	return insertRows(sql, 'insights', columns, [row], overwrite('date, ruleId', TEXT));
}

/** The insights dismissed on `date`, and those about a tag from any day. */
export function listDismissed(sql, date) {
	return sql.all(
		'SELECT date, ruleId, title, tag FROM insights WHERE dismissed AND (date = ? OR tag IS NOT NULL)',
		[date]
	);
}
