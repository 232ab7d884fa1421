import { useEffect } from 'react';
import { holdBrowserExit } from '@/devices/browser-exit';
import { useGoBack } from './useGoBack';

/**
 * The router's guards never hear of a browser's Back button or a reload. While `active`, Back goes
 * through the router, where they can ask, and the browser itself asks before a reload.
 */
export function useBrowserExitGuard(active) {
	const goBack = useGoBack();
	useEffect(() => (active ? holdBrowserExit(goBack) : undefined), [active, goBack]);
}
