import type { Schemas } from './schemas';

export type AppEntry = Schemas['AppEntry'];

export type AppRoute = NonNullable<AppEntry['route']>;
