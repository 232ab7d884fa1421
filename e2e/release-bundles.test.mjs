import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT } from '../scripts/node/load.mjs';
import {
	BUNDLE_LIMIT_MB,
	megabytesOf,
	PHONES,
	readPhoneBundle,
} from '../scripts/node/phone-bundles.mjs';

/** A string from each stand-in. Bytecode keeps strings as they are, so a bundle can be searched. */
const STAND_INS = {
	'devices/billing/local.js': 'sandbox-store-purchases',
	'devices/health/local.js': 'Demo health store',
};

/** Strings from the real adapters, which show that the search works. */
const REAL = {
	ios: ['https://apps.apple.com/account/subscriptions', 'HKQuantityTypeIdentifierRestingHeartRate'],
	android: ['https://play.google.com/store/account/subscriptions', 'HeartRateVariabilityRmssd'],
};

for (const platform of PHONES) {
	test(`the ${platform} release cannot reach the local Billing or HealthSource`, () => {
		const bundle = readPhoneBundle(platform);
		for (const text of REAL[platform]) assert.ok(bundle.includes(text), `"${text}" is missing`);
		for (const [file, text] of Object.entries(STAND_INS)) {
			assert.ok(readFileSync(path.join(ROOT, file)).includes(text), `${file} needs a new marker`);
			assert.ok(!bundle.includes(text), `${file} is in the bundle`);
		}
	});

	test(`the ${platform} release is under ${BUNDLE_LIMIT_MB} MB`, () => {
		const megabytes = megabytesOf(readPhoneBundle(platform));
		assert.ok(megabytes < BUNDLE_LIMIT_MB, `it is ${megabytes.toFixed(2)} MB`);
	});
}
