import { useFocusEffect } from 'expo-router';
import { describeError } from '@/lib/errors';
import { importExport } from '@/services/import/import-export';
import { requireAllowance } from '@/services/tier';
import { useImportStore } from '@/stores/import';
import { showToast } from '@/stores/toast';
import { useApp } from './useApp';
import { useWrite } from './useWrite';

const percentOf = (fraction) => Math.floor(fraction * 100);

async function trackImport(app, file) {
	const controller = new AbortController();
	const cancel = () => controller.abort();
	// A large file reports a thousand times, and the screen shows whole percents.
	function onProgress({ phase, fraction }) {
		const { running } = useImportStore.getState();
		if (running?.phase === phase && percentOf(running.fraction) === percentOf(fraction)) return;
		useImportStore.setState({
			running: { phase, fraction, fileName: file.name, cancel },
			outcome: null,
		});
	}
	const allowSleep = app.keepAwake();
	try {
		onProgress({ phase: 'reading', fraction: 0 });
		return await importExport(app, file, { signal: controller.signal, onProgress });
	} finally {
		useImportStore.setState({ running: null });
		allowSleep();
		file.close();
	}
}

function finish(outcome) {
	useImportStore.setState({ outcome });
	if (useImportStore.getState().isInView) return;
	if (outcome.error) showToast(describeError(outcome.error), 'error');
	else showToast('Import finished');
}

function markInView() {
	useImportStore.setState({ isInView: true });
	return () => useImportStore.setState({ isInView: false, outcome: null });
}

async function pickAndImport(app) {
	try {
		const file = await app.files.pickExport();
		if (file) finish(await trackImport(app, file));
	} catch (error) {
		if (error.code === 'cancelled') showToast(error.message);
		else finish({ error });
	}
}

const requireManualSync = (app) => requireAllowance(app, 'manual_sync');

/** `start()` opens the file picker, or the paywall when today's manual sync is spent. */
export function useImport() {
	const app = useApp();
	useFocusEffect(markInView);
	// The picker is not awaited: a browser that blocks it never answers, which would lock the button.
	const { run } = useWrite(requireManualSync, { onSuccess: () => void pickAndImport(app) });
	return { ...useImportStore(), start: () => run() };
}

export const useIsImporting = () => useImportStore((state) => state.running !== null);
