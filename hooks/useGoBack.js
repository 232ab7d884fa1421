import { router } from 'expo-router';

const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

/** Leaves the screen, for the Dashboard when a link opened it with nothing beneath. */
export const useGoBack = () => goBack;
