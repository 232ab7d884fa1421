import { QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { todayOf } from '@/lib/clock';
import { useTodayStore } from '@/stores/today';

const DAY_CHECK_MS = 1000;

/** A cache of `app`'s reads that goes stale on every write, change of day and change of settings. */
export function watchApp(app) {
	const local = { networkMode: 'always', retry: false };
	const queryClient = new QueryClient({
		defaultOptions: {
			queries: { ...local, staleTime: Infinity, gcTime: 60_000 },
			mutations: { ...local, gcTime: 0 },
		},
	});
	async function refresh() {
		// A read that is still under way would otherwise be kept, though it may predate the write.
		await queryClient.cancelQueries();
		await queryClient.invalidateQueries();
	}

	// A timer aimed at midnight would miss a change of zone or of the clock.
	function checkDay() {
		const today = todayOf(app.clock);
		if (today === useTodayStore.getState().today) return;
		useTodayStore.setState({ today });
		refresh();
	}
	checkDay();
	const timer = setInterval(checkDay, DAY_CHECK_MS);
	const foreground = AppState.addEventListener('change', checkDay);
	const unsubscribe = [
		app.db.subscribe(refresh),
		app.settings.store.subscribe((now, before) => {
			const shownBy = ['isPremium', 'clockFormat', 'sleepFormat', 'reminderTime'];
			if (shownBy.some((name) => now[name] !== before[name])) refresh();
		}),
	];

	function stop() {
		clearInterval(timer);
		foreground?.remove();
		unsubscribe.forEach((call) => call());
		queryClient.clear();
	}
	return { queryClient, stop };
}
