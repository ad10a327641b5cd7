import { i18next } from '../../i18n';
import { getAppTitle } from './getAppTitle';

const t = i18next.getFixedT('zh-Hant');

test('translates the default title of a built-in app', () => {
  expect(getAppTitle({ route: 'orders', title: 'Orders' }, t)).toBe('訂單');
});

test('keeps a title that an administrator changed', () => {
  expect(getAppTitle({ route: 'orders', title: 'Work orders' }, t)).toBe(
    'Work orders',
  );
});
