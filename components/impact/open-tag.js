import { router } from 'expo-router';

export const openTag = (tag, rangeDays) =>
	router.push({ pathname: '/impact', params: { tag, range: rangeDays } });
