import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { describeError } from '@/lib/errors';
import { showToast } from '@/stores/toast';
import { useApp } from './useApp';
import { usePaywall } from './usePaywall';

/**
 * `run(input)` calls `service(app, input)`, and ignores a second tap while the first is under way.
 * A refusal by the tier opens the paywall, and runs again after a purchase. Any other failure is a
 * toast, or with `inlineError` is left in `error` for the screen to show.
 * @param {{ success?: string, onSuccess?: Function, inlineError?: boolean }} [options]
 */
export function useWrite(service, { success, onSuccess, inlineError = false } = {}) {
	const app = useApp();
	const openPaywall = usePaywall();
	const isRunning = useRef(false);

	const { mutate, data, error, isPending, isSuccess, reset } = useMutation({
		mutationFn: (input) => service(app, input),
		onSuccess: (result, input) => {
			if (success) showToast(success);
			onSuccess?.(result, input);
		},
		onError: (failure, input) => {
			if (failure.code === 'premium_required')
				openPaywall({ reason: failure.message, onUnlocked: () => run(input) });
			else if (!inlineError) showToast(describeError(failure), 'error');
		},
		onSettled: () => {
			isRunning.current = false;
		},
	});

	function run(input) {
		if (isRunning.current) return;
		isRunning.current = true;
		mutate(input);
	}

	return {
		run,
		data,
		error: error?.code === 'premium_required' ? null : error,
		isPending,
		isSuccess,
		reset,
	};
}
