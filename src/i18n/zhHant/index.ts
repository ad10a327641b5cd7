import type { en } from '../en';
import { apps } from './apps';
import { assistant } from './assistant';
import { attendance } from './attendance';
import { clock } from './clock';
import { common } from './common';
import { components } from './components';
import { errors } from './errors';
import { formats } from './formats';
import { notifications } from './notifications';
import { orders } from './orders';
import { passwordReset } from './passwordReset';
import { print } from './print';
import { printers } from './printers';
import { requests } from './requests';
import { schedule } from './schedule';
import { session } from './session';
import { settings } from './settings';
import { tabs } from './tabs';
import { team } from './team';
import { today } from './today';

export const zhHant: typeof en = {
  apps,
  assistant,
  attendance,
  clock,
  common,
  components,
  errors,
  formats,
  print,
  printers,
  notifications,
  passwordReset,
  requests,
  orders,
  schedule,
  session,
  settings,
  tabs,
  team,
  today,
};
