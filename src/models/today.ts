import type { Schemas } from './schemas';

export type Today = Schemas['TodayResponse'];
