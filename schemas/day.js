import { z } from 'zod';
import { FIRST_DAY } from '@/lib/days';

const NO_DAY = 'That is not a date.';

/** A day of the calendar as `yyyy-MM-dd`, from a form or a link. */
export const daySchema = z.iso.date(NO_DAY).refine((day) => day >= FIRST_DAY, NO_DAY);
