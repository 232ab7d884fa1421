import { useEffect, useEffectEvent, useState } from 'react';
import { beginReading, finishReading } from '@/services/readings/take-reading';
import { useApp } from './useApp';
import { usePaywall } from './usePaywall';

async function prepare(app, kind) {
	await beginReading(app, kind);
	return { name: 'live', lens: await app.camera.requestAccess() };
}

async function analyse(app, kind, frames) {
	const { valid, draft, reason } = await finishReading(app, { kind, frames });
	return valid ? { name: 'done', draft } : { name: 'discarded', reason };
}

/**
 * Takes one camera reading, starting on mount, and calls `onReading(draft)` with a valid one.
 * `step.name` runs preparing, live, analysing, then done, discarded (with `reason`) or failed (with
 * `error`). The camera may run only in the live step, which the tier and the permission both guard.
 */
export function useCapture(kind, onReading) {
	const app = useApp();
	const openPaywall = usePaywall();
	const [step, setStep] = useState({ name: 'preparing' });
	const restart = () => setStep({ name: 'preparing' });

	const arriveAt = useEffectEvent((next) => {
		setStep(next);
		if (next.error?.code === 'premium_required') {
			openPaywall({ reason: next.error.message, onUnlocked: restart });
		}
		if (next.name === 'discarded') app.haptics.warning();
		if (next.name === 'done') {
			app.haptics.success();
			onReading(next.draft);
		}
	});

	useEffect(() => {
		if (step.name !== 'preparing' && step.name !== 'analysing') return undefined;
		let isCurrent = true;
		(step.name === 'preparing' ? prepare(app, kind) : analyse(app, kind, step.frames))
			.catch((error) => ({ name: 'failed', error }))
			.then((next) => isCurrent && arriveAt(next));
		return () => {
			isCurrent = false;
		};
	}, [app, kind, step]);

	function endRun({ frames, error }) {
		const next = error ? { name: 'failed', error } : { name: 'analysing', frames };
		// A camera that has been given up may still report from its own thread.
		setStep((current) => (current === step ? next : current));
	}

	return { step, restart, endRun };
}
