import type { en } from '../en';
import { apps } from './apps';
import { attendance } from './attendance';
import { clock } from './clock';
import { common } from './common';
import { components } from './components';
import { errors } from './errors';
import { formats } from './formats';
import { printers } from './printers';
import { session } from './session';
import { settings } from './settings';
import { tabs } from './tabs';
import { today } from './today';

export const zhHant: typeof en = {
  apps,
  attendance,
  clock,
  common,
  components,
  errors,
  formats,
  printers,
  session,
  settings,
  tabs,
  today,
};
