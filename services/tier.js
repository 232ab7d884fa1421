// Where the limits of lib/tiers.js are enforced. A refusal is an AppError coded `premium_required`.
import { incrementCounter, readCounters } from '@/db/quota';
import { todayOf } from '@/lib/clock';
import { FIRST_DAY, shiftDay } from '@/lib/days';
import { AppError } from '@/lib/errors';
import { limitsOf } from '@/lib/tiers';

const ALLOWANCES = {
	hrv_hr: { counter: 'hrvCount', spent: "You have used today's free HRV readings." },
	hr_only: { counter: 'hrCount', spent: "You have used today's free heart rate readings." },
	manual_sync: { counter: 'syncCount', spent: "You have used today's free sync." },
	auto_sync: { counter: 'autoSyncCount', spent: "Today's automatic sync has run." },
};

const refusal = (message) => new AppError('premium_required', message);

export const isPremium = (app) => app.settings.get().isPremium;

export const limitsFor = (app) => limitsOf(isPremium(app));

export function requirePremium(app, message) {
	if (!isPremium(app)) throw refusal(message);
}

/** How many of each counted action are left today; Infinity for premium. */
export async function readAllowances(app) {
	const counters = await app.db.read((sql) => readCounters(sql, todayOf(app.clock)));
	const limits = limitsFor(app);
	return Object.fromEntries(
		Object.entries(ALLOWANCES).map(([action, { counter }]) => [
			action,
			Math.max(0, limits[action] - (counters[counter] ?? 0)),
		])
	);
}

/** @param {'hrv_hr' | 'hr_only' | 'manual_sync' | 'auto_sync'} action */
export async function requireAllowance(app, action) {
	if ((await readAllowances(app))[action] === 0) throw refusal(ALLOWANCES[action].spent);
}

/** Counts one `action` toward today, inside the caller's transaction. It never refuses. */
export function spendAllowance(sql, app, action) {
	return incrementCounter(sql, todayOf(app.clock), ALLOWANCES[action].counter);
}

/** The earliest day that the user's tier may see. */
export function firstVisibleDay(app) {
	const { historyDays } = limitsFor(app);
	return historyDays === Infinity ? FIRST_DAY : shiftDay(todayOf(app.clock), 1 - historyDays);
}

export function requireVisibleDay(app, date) {
	if (date < firstVisibleDay(app)) {
		throw refusal(
			`The free plan shows the last ${limitsFor(app).historyDays} days. Older days are kept.`
		);
	}
}

/** The `{ from, to }` days of a range that ends today. */
export function requireRange(app, days) {
	const to = todayOf(app.clock);
	const from = shiftDay(to, 1 - days);
	requireVisibleDay(app, from);
	return { from, to };
}
