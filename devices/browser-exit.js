/**
 * Until the returned function is called, the browser asks before a reload or closing the tab, and
 * its Back button calls `onBack` instead of leaving. Back is held only where the browser has the
 * Navigation API, and never twice without a tap in between.
 */
export function holdBrowserExit(onBack) {
	const holding = new AbortController();
	const { signal } = holding;

	function holdBack(event) {
		if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
		event.preventDefault();
		onBack();
	}

	window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal });
	window.navigation?.addEventListener('navigate', holdBack, { signal });
	return () => holding.abort();
}
