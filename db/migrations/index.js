import { DAY_TABLES } from './001/days';
import { READING_TABLES } from './001/readings';
import { SYNC_TABLES } from './001/sync';

/** Entry n takes the database from format n to n + 1. A released entry is never edited. */
export const MIGRATIONS = [READING_TABLES + DAY_TABLES + SYNC_TABLES];
