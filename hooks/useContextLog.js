import { useState } from 'react';
import { readCheckIn, readLogGaps, saveCheckIn } from '@/services/context/check-in';
import { deleteContextEntry, readLogDay, saveContextEntry } from '@/services/context/entries';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

/**
 * A read for filling a form. It waits out a stale cached result, which a save would write back,
 * and then holds still, so that a sync or midnight cannot take the form away.
 */
function useFirstFreshRead(service, input) {
	// Enabled even when out of view, where a result would otherwise never count as stale.
	const { data, error, isSuccess, isStale } = useRead(service, input, { enabled: true });
	const [held, setHeld] = useState(null);
	if (held === null && isSuccess && !isStale) setHeld(data);
	return held ? { data: held } : { error, isPending: true };
}

/** Remount the caller to read another `date`. */
export const useLogDay = (date) => useFirstFreshRead(readLogDay, date);

export const useCheckIn = () => useFirstFreshRead(readCheckIn);

/** Follows a sync that ends while the form is open. */
export const useSyncedSleepHours = (date) =>
	useRead(readLogDay, date).data?.entry.syncedSleepHours ?? null;

export const useLogGaps = () => useRead(readLogGaps);

export const useSaveEntry = () =>
	useWrite(saveContextEntry, { success: 'Entry saved', inlineError: true });

export const useDeleteEntry = () =>
	useWrite(deleteContextEntry, { success: 'Entry deleted', inlineError: true });

export const useSaveCheckIn = () =>
	useWrite(saveCheckIn, { success: 'Check-in saved', inlineError: true });
