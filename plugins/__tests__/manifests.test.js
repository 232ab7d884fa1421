import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { IOSConfig, XML } from 'expo/config-plugins';

const ROOT = path.resolve(__dirname, '../..');
const HEALTH = 'android.permission.health.';
let copy;

const run = (script, args, cwd) =>
	execFileSync(process.execPath, [path.join(ROOT, script), ...args], {
		cwd,
		encoding: 'utf8',
		env: { ...process.env, CI: '1' },
		stdio: 'pipe',
	});

const readXml = (file) => XML.readXMLAsync({ path: file });
const androidXml = (file) => readXml(path.join(copy, 'android/app/src', file));
const nameOf = (element) => element.$['android:name'];
const actionsOf = (activity) =>
	activity['intent-filter'].flatMap(({ action }) => action.map(nameOf));

async function plistKeys(file) {
	const { plist } = await readXml(file);
	return plist.dict[0].key;
}

function autolinked(platform) {
	const args = ['resolve', '--platform', platform, '--json'];
	return JSON.parse(run('node_modules/expo/bin/autolinking', args, ROOT)).modules;
}

/** Manifests of the installed packages. Those of Maven libraries appear only in a real build. */
function libraryManifests() {
	const { packages } = JSON.parse(fs.readFileSync(path.join(ROOT, 'package-lock.json'), 'utf8'));
	return Object.keys(packages)
		.filter((folder) => folder !== '')
		.map((folder) => path.join(ROOT, folder, 'android/src/main/AndroidManifest.xml'))
		.filter((file) => fs.existsSync(file));
}

/** What Gradle's merge keeps: everything asked for, less everything marked for removal. */
async function mergedPermissions(variant) {
	const manifests = await Promise.all([
		androidXml('main/AndroidManifest.xml'),
		androidXml(`${variant}/AndroidManifest.xml`),
		...libraryManifests().map(readXml),
	]);
	const entries = manifests.flatMap(({ manifest }) => manifest['uses-permission'] ?? []);
	const removed = entries.filter((entry) => entry.$['tools:node'] === 'remove').map(nameOf);
	return [...new Set(entries.map(nameOf))].filter((name) => !removed.includes(name)).sort();
}

beforeAll(() => {
	copy = fs.mkdtempSync(path.join(os.tmpdir(), 'hrv-prebuild-'));
	for (const name of ['app.json', 'package.json', 'assets', 'plugins', 'modules']) {
		fs.cpSync(path.join(ROOT, name), path.join(copy, name), { recursive: true });
	}
	fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
	const template = path.join(ROOT, 'node_modules/expo/template.tgz');
	run('scripts/expo.mjs', ['prebuild', '--no-install', '--template', template], copy);
});

afterAll(() => fs.rmSync(copy, { recursive: true, force: true }));

describe('Android', () => {
	test('a release asks for these permissions and no others', async () => {
		expect(await mergedPermissions('release')).toEqual([
			'android.permission.ACCESS_NETWORK_STATE',
			'android.permission.CAMERA',
			'android.permission.POST_NOTIFICATIONS',
			'android.permission.RECEIVE_BOOT_COMPLETED',
			'android.permission.SCHEDULE_EXACT_ALARM',
			'android.permission.VIBRATE',
			`${HEALTH}READ_HEALTH_DATA_HISTORY`,
			`${HEALTH}READ_HEART_RATE`,
			`${HEALTH}READ_HEART_RATE_VARIABILITY`,
			`${HEALTH}READ_RESTING_HEART_RATE`,
			`${HEALTH}READ_SLEEP`,
			'com.android.vending.BILLING',
		]);
	});

	test('a debug build can still reach Metro', async () => {
		expect(await mergedPermissions('debug')).toContain('android.permission.INTERNET');
	});

	// https://github.com/matinzd/react-native-health-connect/issues/250
	test('report 12: Health Connect finds the four full permission names and the alias', async () => {
		const { manifest } = await androidXml('main/AndroidManifest.xml');
		const [application] = manifest.application;
		const types = ['HEART_RATE_VARIABILITY', 'HEART_RATE', 'RESTING_HEART_RATE', 'SLEEP'];
		expect(manifest['uses-permission'].map(nameOf)).toEqual(
			expect.arrayContaining(types.map((type) => `${HEALTH}READ_${type}`))
		);
		expect(application['activity-alias'].flatMap(actionsOf)).toEqual([
			'android.intent.action.VIEW_PERMISSION_USAGE',
		]);
		expect(application.activity.flatMap(actionsOf)).toContain(
			'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE'
		);
	});

	test('the minimum version is the one Health Connect needs', () => {
		const properties = fs.readFileSync(path.join(copy, 'android/gradle.properties'), 'utf8');
		expect(properties).toMatch(/^android\.minSdkVersion=26$/m);
	});

	test('nothing is backed up or moved to a new phone', async () => {
		const { manifest } = await androidXml('main/AndroidManifest.xml');
		expect(manifest.application[0].$).toMatchObject({
			'android:allowBackup': 'false',
			'android:dataExtractionRules': '@xml/data_extraction_rules',
		});
		const rules = (await androidXml('main/res/xml/data_extraction_rules.xml'))[
			'data-extraction-rules'
		];
		for (const route of ['cloud-backup', 'device-transfer']) {
			const domains = rules[route][0].exclude.map((rule) => rule.$.domain);
			expect(domains).toEqual(['root', 'file', 'database', 'sharedpref', 'external']);
		}
	});

	test('autolinking finds the native module', () => {
		const linked = autolinked('android').find((entry) => entry.packageName === 'phone-services');
		const [{ sourceDir, modules }] = linked.projects;
		const source = `${modules[0].classifier.replaceAll('.', '/')}.kt`;
		expect(fs.existsSync(path.join(sourceDir, 'src/main/java', source))).toBe(true);
	});
});

describe('iOS', () => {
	test('HealthKit is the only entitlement: no push, iCloud or background delivery', async () => {
		const file = IOSConfig.Entitlements.getEntitlementsPath(copy);
		expect(await plistKeys(file)).toEqual(['com.apple.developer.healthkit']);
	});

	test('only the camera and Health are asked for, and nothing runs in the background', async () => {
		const keys = await plistKeys(IOSConfig.Paths.getInfoPlistPath(copy));
		expect(keys.filter((key) => key.endsWith('UsageDescription'))).toEqual([
			'NSCameraUsageDescription',
			'NSHealthShareUsageDescription',
			'NSHealthUpdateUsageDescription',
		]);
		expect(keys).not.toContain('UIBackgroundModes');
		expect(keys).not.toContain('UIFileSharingEnabled');
	});

	// https://github.com/expo/expo/issues/46664
	test('a scene starts the app, without which iOS 27 stops it at launch', async () => {
		const keys = await plistKeys(IOSConfig.Paths.getInfoPlistPath(copy));
		expect(keys).toContain('UIApplicationSceneManifest');
		const { contents } = IOSConfig.Paths.getAppDelegate(copy);
		expect(contents).toContain('ExpoReactNativeFactoryProvider');
		expect(contents).not.toContain('startReactNative');
	});

	test('autolinking finds the native module', () => {
		const linked = autolinked('apple').find((entry) => entry.packageName === 'phone-services');
		const source = `${linked.modules[0].class}.swift`;
		expect(fs.existsSync(path.join(linked.pods[0].podspecDir, source))).toBe(true);
	});
});
