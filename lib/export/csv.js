import Papa from 'papaparse';

// Without it, Excel reads UTF-8 as a legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';

// Papa's own pattern misses text with a line break. Text that starts with an apostrophe gets a
// second one, so that dropping one leading apostrophe always gives back what was typed.
const READS_AS_FORMULA = /^(\s*[=+\-@]|[\t\r'])/;

/**
 * RFC 4180 text with a header row, also when there are no rows. Null is an empty cell.
 * @param {Record<string, (row: object) => unknown>} columns Each header, and how to read its cell.
 */
export function toCsv(columns, rows) {
	const readers = Object.values(columns);
	const table = [Object.keys(columns), ...rows.map((row) => readers.map((read) => read(row)))];
	return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: READS_AS_FORMULA });
}
