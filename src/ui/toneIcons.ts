import type { IconName } from './Icon';
import type { Tone } from './tokens';

export const TONE_ICONS: Record<Tone, IconName> = {
  success: 'check-circle',
  warning: 'alert-triangle',
  danger: 'alert-circle',
  active: 'info',
  planned: 'calendar',
  neutral: 'info',
};
