import type { components } from './api.generated';

export type Schemas = components['schemas'];
