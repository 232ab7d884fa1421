const expoPreset = require('jest-expo/jest-preset');

const LOGIC = '{lib,schemas,constants,db,services,plugins,scripts}';
const alias = {
	'^expo-sqlite$': '<rootDir>/scripts/node/sqlite.js',
	'^@/(.*)$': '<rootDir>/$1',
};

const logic = {
	displayName: 'logic',
	testMatch: [`<rootDir>/${LOGIC}/**/*.test.js`],
	moduleNameMapper: alias,
	setupFiles: ['<rootDir>/test/setup-properties.js'],
	// A global look-up inside Jest's sandbox is slow enough to dominate the maths.
	sandboxInjectedGlobals: ['Math', 'Number'],
	transform: { '\\.m?js$': '<rootDir>/test/esbuild-transform.js' },
};

const app = {
	displayName: 'app',
	preset: 'jest-expo',
	testMatch: ['<rootDir>/{components,hooks,stores,devices,modules,test}/**/*.test.{js,jsx}'],
	resolver: 'react-native-worklets/jest/resolver.js',
	moduleNameMapper: {
		'\\.css$': '<rootDir>/test/empty.js',
		'^lucide-react-native/icons/(.*)$':
			'<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
		...alias,
	},
	setupFiles: ['<rootDir>/test/setup-properties.js', '<rootDir>/test/setup-screens.js'],
	transformIgnorePatterns: [
		expoPreset.transformIgnorePatterns[0].replace(
			'(?!(',
			'(?!(@rn-primitives|@shopify/flash-list|nativewind|'
		),
		...expoPreset.transformIgnorePatterns.slice(1),
	],
};

module.exports = { watchman: false, testTimeout: 300_000, projects: [logic, app] };
