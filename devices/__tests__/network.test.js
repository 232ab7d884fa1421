import NetInfo from '@react-native-community/netinfo';
import { network } from '../network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));

test('NetInfo is told never to make a request of its own', () => {
	const [[configuration]] = NetInfo.configure.mock.calls;
	expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
	[true, true],
	[null, true],
	[false, false],
])('with isConnected %s, isOnline is %s', async (isConnected, isOnline) => {
	NetInfo.refresh.mockResolvedValue({ isConnected, isInternetReachable: false });
	expect(await network.isOnline()).toBe(isOnline);
});
