import type { en } from '../en';
import { common } from './common';
import { components } from './components';
import { errors } from './errors';
import { formats } from './formats';
import { session } from './session';
import { settings } from './settings';
import { tabs } from './tabs';

export const zhHant: typeof en = {
  common,
  components,
  errors,
  formats,
  session,
  settings,
  tabs,
};
