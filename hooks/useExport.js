import { useEffect } from 'react';
import { exportData } from '@/services/export/export-data';
import { useApp } from './useApp';
import { useWrite } from './useWrite';

export function useExport() {
	const { hasShareSheet } = useApp().sharing;
	return { ...useWrite(exportData, { inlineError: true }), hasShareSheet };
}

/** Removes the last run's exported file at launch. If that fails, the next export tries again. */
export function useExportCleanup() {
	const { sharing } = useApp();
	useEffect(() => void sharing.clear().catch(() => {}), [sharing]);
}
