// Runs the Expo CLI with no telemetry and no calls to Expo's servers.
import { createRequire } from 'node:module';

process.env.EXPO_NO_TELEMETRY = '1';
process.env.EXPO_OFFLINE ??= '1';
process.env.EXPO_NO_TYPESCRIPT_SETUP = '1';
if (!process.stdout.isTTY) {
	process.env.EXPO_UNSTABLE_HEADLESS ??= '1';
	process.env.BROWSER ??= 'none';
}

createRequire(import.meta.url)('expo/bin/cli');
