import { z } from 'zod';
import { RANGES } from '@/lib/tiers';

export const rangeDaysSchema = z.literal(RANGES, `Choose one of ${RANGES.join(', ')} days.`);
