import 'react-native-gesture-handler/jestSetup';

jest.mock('@/hooks/open-app', () => ({ openApp: jest.fn(), repairSettings: jest.fn() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));

// Jest has no layout, so lists are told fixed sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
	const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
	return {
		...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
		measureParentSize: box(5000),
		measureFirstChildLayout: box(5000),
		measureItemLayout: box(60),
	};
});
