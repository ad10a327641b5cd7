import { common } from './common';
import { errors } from './errors';
import { formats } from './formats';
import { session } from './session';
import { settings } from './settings';
import { tabs } from './tabs';

export const en = {
  common,
  errors,
  formats,
  session,
  settings,
  tabs,
};
