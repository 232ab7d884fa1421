import { shiftDay } from '@/lib/days';

export const FIRST_DAY = '2026-03-02';

/** `count` logged days at 50 ms with nothing to report, each changed by `describe(index)`. */
export const makeDays = (count, describe = () => ({})) =>
	Array.from({ length: count }, (_, i) => ({
		date: shiftDay(FIRST_DAY, i),
		hrvMs: 50,
		tags: [],
		...describe(i),
	}));

/** Four days with `tags`, each followed by a morning at 40 ms where all others are at 50. */
export function fourBadDays(tags = ['alcohol'], otherDays = []) {
	const marked = [3, 9, 15, 21];
	return makeDays(28, (i) => ({
		hrvMs: marked.includes(i - 1) ? 40 : 50,
		tags: marked.includes(i) ? tags : otherDays,
	}));
}

export const rowFor = (rows, tag) => rows.find((row) => row.tag === tag);

/** Every number anywhere inside `value`. */
export function numbersIn(value) {
	if (typeof value === 'number') return [value];
	return value && typeof value === 'object' ? Object.values(value).flatMap(numbersIn) : [];
}
