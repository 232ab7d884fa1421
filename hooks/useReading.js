import { deleteReading, editReading, readReading } from '@/services/readings/stored-reading';
import { useRead } from './useRead';
import { useWrite } from './useWrite';

export const useReading = (id = null) => useRead(readReading, id, { gcTime: 0 });

export const useEditReading = () =>
	useWrite(editReading, { success: 'Reading updated', inlineError: true });

export const useDeleteReading = (onSuccess) =>
	useWrite(deleteReading, { success: 'Reading deleted', onSuccess });
