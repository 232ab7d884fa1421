/** `column IN ${LIST}` takes one parameter, made by `list(values)`. */
export const LIST = '(SELECT value FROM json_each(?))';

export const list = (values) => JSON.stringify([...values]);

/**
 * Inserts any number of rows in one statement. Arrays and objects are stored as JSON, booleans as
 * 0 or 1, and a missing field as NULL. `tail` is an optional ON CONFLICT clause.
 */
export async function insertRows(sql, table, columns, rows, tail = '') {
	if (rows.length === 0) return { changes: 0 };
	const values = columns.map((_, index) => `value ->> ${index}`);
	return sql.run(
		`INSERT INTO ${table} (${columns}) SELECT ${values} FROM json_each(?) WHERE true ${tail}`,
		[JSON.stringify(rows.map((row) => columns.map((column) => row[column])))]
	);
}

/** The ON CONFLICT clause that overwrites `columns` of the row with the same `key`. */
export function overwrite(key, columns) {
	const changes = columns.map((column) => `${column} = excluded.${column}`);
	return `ON CONFLICT (${key}) DO UPDATE SET ${changes}`;
}

/** A function that turns a stored row back into an object, and passes null through. */
export function decoder({ json = [], flags = [] }) {
	return (row) => {
		if (row === null) return null;
		for (const column of json) if (row[column] != null) row[column] = JSON.parse(row[column]);
		for (const column of flags) if (column in row) row[column] = Boolean(row[column]);
		return row;
	};
}
