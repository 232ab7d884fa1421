import { useEffect, useState } from 'react';
import { createQueue } from '@/lib/queue';
import { openApp, repairSettings } from './open-app';
import { watchApp } from './query-client';

/** One app closes before the next opens. */
const inTurn = createQueue();

/** Opens the app, and opens it again on the other database when the demo is entered or left. */
export function useStartUp() {
	const [attempt, setAttempt] = useState(0);
	const [state, setState] = useState({});
	const retry = () => setAttempt((count) => count + 1);

	useEffect(() => {
		let close;
		inTurn(async () => {
			const app = await openApp();
			const { queryClient, stop } = watchApp(app);
			const unsubscribe = app.settings.store.subscribe((now, before) => {
				if (now.demoDays !== before.demoDays) retry();
			});
			close = () => {
				unsubscribe();
				stop();
				return app.db.close();
			};
			setState({ attempt, app, queryClient });
		}).catch((error) => setState({ attempt, error }));
		return () => void inTurn(() => close?.());
	}, [attempt]);

	return {
		...(state.attempt === attempt && state),
		retry,
		repairSettings: () => repairSettings().then(retry, (error) => setState({ attempt, error })),
	};
}
