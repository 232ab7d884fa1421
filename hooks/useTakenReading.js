import { addActivities } from '@/services/context/add-activities';
import { readUnloggedTags } from '@/services/context/unlogged-tags';
import { compareReading } from '@/services/readings/compare-reading';
import { saveReading } from '@/services/readings/take-reading';
import { useApp } from './useApp';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

/** `run({ draft, labels, series })`. A failure is left in `error`, beside the unsaved reading. */
export function useSaveReading() {
	const { haptics } = useApp();
	return useWrite(saveReading, {
		success: 'Reading saved',
		onSuccess: () => haptics.success(),
		inlineError: true,
	});
}

export const useUsualComparison = ({ heartRateBpm, situation, takenAt }) =>
	useRead(compareReading, { heartRateBpm, situation, takenAt });

export const useUnloggedTags = ({ date, tags }) => useRead(readUnloggedTags, { date, tags });

export const useLogTags = () => useWrite(addActivities, { success: 'Added to your context log' });
