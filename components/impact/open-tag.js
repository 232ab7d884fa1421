import { router } from 'expo-router';

// One screen for each tag: a second tap stacks nothing, and Back leads from a companion to its habit.
const ONCE_A_TAG = { dangerouslySingular: (_name, { tag }) => tag };

export const openTag = (tag, rangeDays) =>
	router.push({ pathname: '/impact', params: { tag, range: rangeDays } }, ONCE_A_TAG);
