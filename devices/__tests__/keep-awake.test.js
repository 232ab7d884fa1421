import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { keepAwake } from '../keep-awake';

jest.mock('expo-keep-awake', () => ({
	activateKeepAwakeAsync: jest.fn(async () => {}),
	deactivateKeepAwake: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

it('releases only its own hold', async () => {
	const release = keepAwake();
	keepAwake();
	await release();
	const [first, second] = activateKeepAwakeAsync.mock.calls;
	expect(first).not.toEqual(second);
	expect(deactivateKeepAwake.mock.calls).toEqual([first]);
});

it('has nothing to release when the platform refused', async () => {
	activateKeepAwakeAsync.mockRejectedValueOnce(new Error('Not allowed'));
	await keepAwake()();
	expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
