import { z } from 'zod';
import { RANGES } from '@/lib/tiers';

export const shownDaySchema = z.iso.date('That is not a day of the calendar.');

export const rangeDaysSchema = z.literal(RANGES, `Choose one of ${RANGES.join(', ')} days.`);
