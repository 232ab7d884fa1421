import { readImpactDetail, readImpactTable } from '@/services/impact/read-impact';
import { useRead } from './useRead';

export const useImpactTable = (rangeDays, options) =>
	useRead(readImpactTable, { rangeDays }, options);

export const useImpactDetail = (tag, rangeDays) => useRead(readImpactDetail, { tag, rangeDays });
