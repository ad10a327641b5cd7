import type { TFunction } from 'i18next';
import type { AppEntry } from '../../models/apps';

/** Translates a built-in app's title, unless an administrator has changed it. */
export function getAppTitle(
  { route, title }: Pick<AppEntry, 'route' | 'title'>,
  t: TFunction,
): string {
  const hasDefaultTitle =
    route && title === t(`apps.builtIn.${route}`, { lng: 'en' });
  return hasDefaultTitle ? t(`apps.builtIn.${route}`) : title;
}
