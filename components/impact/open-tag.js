import { router } from 'expo-router';

export const openTag = (tag, rangeDays) =>
	router.push({ pathname: '/impact/[tag]', params: { tag, range: rangeDays } });
