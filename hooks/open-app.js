import { openDatabase } from '@/db/open';
import { billing } from '@/devices/billing';
import { camera } from '@/devices/camera';
import { clock } from '@/devices/clock';
import { createDemoDevices } from '@/devices/demo';
import { files } from '@/devices/files';
import { haptics } from '@/devices/haptics';
import { health } from '@/devices/health';
import { newId } from '@/devices/ids';
import { keepAwake } from '@/devices/keep-awake';
import { keyValueStorage } from '@/devices/key-value';
import { links } from '@/devices/links';
import { network } from '@/devices/network';
import { policyLink } from '@/devices/policy-link';
import { databaseDirectory } from '@/devices/private-storage';
import { reminders } from '@/devices/reminders';
import { sharing } from '@/devices/sharing';
import { claimStorage } from '@/devices/storage-lock';
import { createApp } from '@/services/create-app';
import { seedDemo } from '@/services/demo/seed-demo';
import { openSettings, resetSettings } from '@/stores/settings';

const DEVICES = {
	billing,
	camera,
	clock,
	files,
	haptics,
	health,
	keepAwake,
	links,
	network,
	newId,
	policyLink,
	reminders,
	sharing,
};

/** Puts the real devices, the settings and a database together: the user's own, or the demo's. */
export async function openApp() {
	await claimStorage();
	const settings = await openSettings(keyValueStorage);
	const { demoDays } = settings.get();
	const hasDemo = createDemoDevices !== null;
	const isDemo = hasDemo && demoDays !== null;
	const db = await openDatabase(isDemo ? 'demo.db' : 'hrv.db', databaseDirectory());
	const app = createApp({
		...DEVICES,
		...(isDemo && createDemoDevices({ clock, days: demoDays })),
		db,
		settings,
		hasDemo,
		isDemo,
	});
	if (isDemo) await seedDemo(app, demoDays);
	return app;
}

export const repairSettings = () => resetSettings(keyValueStorage);
