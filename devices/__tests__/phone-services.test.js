import { phoneServices } from '@/modules/phone-services';
import { canScheduleExactAlarms } from '../exact-alarms.android';
import { policyLink } from '../policy-link.android';
import { databaseDirectory } from '../private-storage.native';

jest.mock('@/modules/phone-services', () => ({ phoneServices: jest.fn() }));

/** Like the Kotlin module, it gives each intent's action once. */
function launchWith(launchAction) {
	const listeners = new Set();
	let action = launchAction;
	phoneServices.mockReturnValue({
		takeIntentAction() {
			const taken = action;
			action = null;
			return taken;
		},
		addListener(_event, listener) {
			listeners.add(listener);
			return { remove: () => listeners.delete(listener) };
		},
	});
	return function reopenWith(nextAction) {
		action = nextAction;
		listeners.forEach((listener) => listener());
	};
}

describe("Health Connect's privacy link", () => {
	test('is reported once when it launched the app', () => {
		const listener = jest.fn();
		launchWith('androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE');
		policyLink.subscribe(listener)();
		policyLink.subscribe(listener)();
		expect(listener).toHaveBeenCalledTimes(1);
	});

	test('is reported when it reopens a running app, and other intents are not', () => {
		const listener = jest.fn();
		const reopenWith = launchWith('android.intent.action.MAIN');
		const unsubscribe = policyLink.subscribe(listener);
		reopenWith('android.intent.action.VIEW');
		expect(listener).not.toHaveBeenCalled();
		reopenWith('android.intent.action.VIEW_PERMISSION_USAGE');
		unsubscribe();
		reopenWith('android.intent.action.VIEW_PERMISSION_USAGE');
		expect(listener).toHaveBeenCalledTimes(1);
	});
});

test('the database goes in the no-backup folder, and nowhere else when there is none', () => {
	phoneServices.mockReturnValue({ getNoBackupDirectory: () => '/app/Library/NoBackup' });
	expect(databaseDirectory()).toBe('/app/Library/NoBackup');
	phoneServices.mockImplementation(() => {
		throw new Error('Cannot find native module');
	});
	expect(databaseDirectory).toThrow(expect.objectContaining({ code: 'no_private_storage' }));
});

test('a withheld exact-alarm permission is reported', () => {
	phoneServices.mockReturnValue({ canScheduleExactAlarms: () => false });
	expect(canScheduleExactAlarms()).toBe(false);
});
