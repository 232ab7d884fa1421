import { createLocalBilling } from '@/devices/billing/local';
import { createLocalHealthSource } from '@/devices/health/local';
import { createLocalReminders } from '@/devices/reminders/local';
import { createLocalSharing } from '@/devices/sharing/local';
import { MINUTE_MS } from '@/lib/days';
import { zoneOffsetMinutes } from '@/lib/time-zone';
import { openMemoryApp } from '@/scripts/node/app';
import { openMemoryDatabase } from '@/scripts/node/sqlite';

/** A Wednesday. */
export const TODAY = '2026-06-17';

/** A clock that starts at `now` in the named `zone`, runs on from there, and can be moved. */
function createTestClock(now = `${TODAY}T08:00:00Z`, zone = 'UTC') {
	let aheadMs, zoneName;
	const clock = {
		now: () => Date.now() + aheadMs,
		offsetMinutesAt: (atMs) => zoneOffsetMinutes(zoneName, atMs),
		set: (time) => void (aheadMs = new Date(time).getTime() - Date.now()),
		setZone: (name) => void (zoneName = name),
		/** The instant at which the zone's clocks show `time` (HH:mm or HH:mm:ss) on `date`. */
		at(date, time) {
			const wallMs = Date.parse(`${date}T${time}Z`);
			const guessMs = wallMs - clock.offsetMinutesAt(wallMs) * MINUTE_MS;
			return wallMs - clock.offsetMinutesAt(guessMs) * MINUTE_MS;
		},
	};
	clock.set(now);
	clock.setZone(zone);
	return clock;
}

/** Lets a test break statements that change the database. */
function withFaults(connection) {
	const faults = {
		/** How many such statements have run. */
		writes: 0,
		failAt: null,
		error: null,
		/** Makes one of them reject: the next, or the one after `skip` more. */
		failWrite({ skip = 0, error = new Error('disk I/O error') } = {}) {
			Object.assign(faults, { failAt: faults.writes + skip + 1, error });
		},
	};
	const faulty = (method) => async (source, params) => {
		if (!/^\s*(SELECT|WITH|BEGIN|ROLLBACK|PRAGMA user_version$)/.test(source)) {
			faults.writes += 1;
			if (faults.writes === faults.failAt) throw faults.error;
		}
		return connection[method](source, params);
	};
	const methods = ['execAsync', 'runAsync', 'getAllAsync'].map((name) => [name, faulty(name)]);
	return { faults, connection: { ...connection, ...Object.fromEntries(methods) } };
}

/**
 * An onboarded app on real SQL with the local devices; any of them can be replaced. It also has
 * `faults`, and `databaseBytes()`, whose result opens again as `bytes`: a restart.
 */
export async function createTestApp({
	now,
	zone,
	premium = false,
	settings,
	bytes,
	...parts
} = {}) {
	const { faults, connection } = withFaults(await openMemoryDatabase(bytes));
	return openMemoryApp({
		connection,
		settings: { disclaimerAccepted: true, onboarded: true, isPremium: premium, ...settings },
		clock: createTestClock(now, zone),
		health: createLocalHealthSource(),
		billing: createLocalBilling({ owned: premium ? ['monthly'] : [] }),
		reminders: createLocalReminders(),
		sharing: createLocalSharing(),
		network: { isOnline: jest.fn(async () => true) },
		links: { open: jest.fn(async () => {}), openAppSettings: jest.fn(async () => {}) },
		haptics: { success: jest.fn(), warning: jest.fn() },
		keepAwake: jest.fn(() => () => {}),
		policyLink: { subscribe: jest.fn(() => () => {}) },
		files: { pickExport: jest.fn(async () => null) },
		hasDemo: false,
		faults,
		databaseBytes: () => connection.serializeAsync(),
		...parts,
	});
}
