/** Every row of every table of an app, by table name. */
export function dumpDatabase({ db }) {
	return db.read(async (sql) => {
		const tables = {};
		for (const { name } of await sql.all("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
			tables[name] = await sql.all(`SELECT * FROM ${name}`);
		}
		return tables;
	});
}
