// The part of expo-sqlite that the app uses, over sql.js, so that Node runs the real SQL.
import initSqlJs from 'sql.js';

let loading;

/** A connection to a new in-memory database, or to a copy of the database file in `bytes`. */
export async function openMemoryDatabase(bytes) {
	loading ??= initSqlJs();
	const database = new (await loading).Database(bytes);

	function rowsOf(source, params) {
		const statement = database.prepare(source, params);
		try {
			const rows = [];
			while (statement.step()) rows.push(statement.getAsObject());
			return rows;
		} finally {
			statement.free();
		}
	}

	return {
		execAsync: async (source) => void database.exec(source),
		getAllAsync: async (source, params) => rowsOf(source, params),
		runAsync: async (source, params) => {
			database.run(source, params);
			return { changes: database.getRowsModified() };
		},
		serializeAsync: async () => database.export(),
		closeAsync: async () => database.close(),
	};
}

export const openDatabaseAsync = () => openMemoryDatabase();
