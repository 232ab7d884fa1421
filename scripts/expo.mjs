// Runs the Expo CLI with no telemetry and no calls to Expo's servers, and completes a web export.
import { createRequire } from 'node:module';
import { parseArgs } from 'node:util';
import { writeRoutePages } from './node/route-pages.mjs';

process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TYPESCRIPT_SETUP = '1';
if (!process.stdout.isTTY) {
	process.env.EXPO_UNSTABLE_HEADLESS ??= '1';
	process.env.BROWSER ??= 'none';
}

const { positionals, values } = parseArgs({
	options: { 'output-dir': { type: 'string', default: 'dist' } },
	strict: false,
});
if (positionals[0] === 'export') {
	process.on('exit', (code) => code === 0 && writeRoutePages(values['output-dir']));
}

createRequire(import.meta.url)('expo/bin/cli');
