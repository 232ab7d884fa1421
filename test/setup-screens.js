import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@/hooks/open-app', () => ({ openApp: jest.fn(), repairSettings: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// Jest has no layout, so views have no width and lists are told fixed sizes.
nativeMethods.getBoundingClientRect = () => ({ width: 0 });
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: box(5000),
		measureFirstChildLayout: box(5000),
		measureItemLayout: box(60),
	};
});

// The router's test library puts in Reanimated's own mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
	...jest.requireActual('react-native-reanimated/mock'),
	useReducedMotion: () => false,
}));
