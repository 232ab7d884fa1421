import { pickExport } from './pick-export';

export const files = { pickExport };
