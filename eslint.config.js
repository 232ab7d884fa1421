const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const LAYERS = ['app', 'components', 'hooks', 'stores', 'services', 'db', 'devices'];
const UI_LIBRARIES = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*', 'zustand'];
const DEVICE_LIBRARIES = [
	'@kingstinct/*',
	'@react-native-async-storage/*',
	'@react-native-community/netinfo',
	'expo-camera',
	'expo-crypto',
	'expo-document-picker',
	'expo-file-system',
	'expo-haptics',
	'expo-keep-awake',
	'expo-linking',
	'expo-mail-composer',
	'expo-notifications',
	'expo-print',
	'expo-sharing',
	'expo-sqlite',
	'react-native-health-connect',
	'react-native-vision-camera',
];

/** Lets files under `folder` import only the listed layers, and none of `libraries`. */
function layer(folder, mayImport, libraries) {
	const closed = LAYERS.filter((name) => name !== folder && !mayImport.includes(name));
	const patterns = [
		{
			group: closed.map((name) => `@/${name}`),
			message: 'Imports run one way: see ARCHITECTURE.md.',
		},
		{ group: libraries, message: 'This layer may not use that library: see ARCHITECTURE.md.' },
		{
			regex: '^(lucide-react-native|date-fns|react-native-calendars)$',
			message: 'This bundles the whole library. Import the one part by its own path.',
		},
	].filter(({ group, regex }) => regex || group.length > 0);
	return {
		files: [`${folder}/**`],
		ignores: ['**/__tests__/**'],
		rules: { 'no-restricted-imports': ['error', { patterns }] },
	};
}

module.exports = defineConfig([
	expo,
	{ ignores: ['dist', '.expo', 'ios', 'android', 'coverage', 'e2e/output'] },
	{
		rules: {
			eqeqeq: ['error', 'smart'],
			'prefer-const': 'error',
			// These parse every dependency, which is slow; the bundle exports catch the same faults.
			'import/namespace': 'off',
			'import/no-named-as-default': 'off',
			'import/no-named-as-default-member': 'off',
			'import/no-unresolved': 'off',
		},
	},
	layer('app', ['components', 'hooks'], DEVICE_LIBRARIES),
	layer('components', ['hooks', 'stores'], DEVICE_LIBRARIES),
	layer('hooks', ['stores', 'services', 'db', 'devices'], DEVICE_LIBRARIES),
	layer('stores', [], DEVICE_LIBRARIES),
	layer('services', ['db'], [...UI_LIBRARIES, ...DEVICE_LIBRARIES]),
	layer('db', [], ['react', 'react-native']),
	layer('devices', [], []),
	...['lib', 'schemas', 'constants'].map((name) => layer(name, [], UI_LIBRARIES)),
	{
		files: ['lib/**', 'services/**'],
		ignores: ['**/__tests__/**'],
		rules: {
			'no-restricted-properties': [
				'error',
				{ object: 'Date', property: 'now', message: 'Take the time as an argument.' },
				{ object: 'Math', property: 'random', message: 'Use a seeded generator from lib/random.' },
			],
		},
	},
	{
		files: ['**/__tests__/**', 'test/**'],
		languageOptions: { globals: { ...globals.jest, ...globals.node } },
	},
	{
		files: ['*.js', 'scripts/**', 'e2e/**', 'plugins/**'],
		languageOptions: { globals: globals.node },
	},
]);
