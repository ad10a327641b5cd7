import { signIn } from '../support/phone';
import { createTeam, OVERTIME } from '../support/requests';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  LONG_NAME,
  test,
} from '../support/screenshots';
import { getSeedLogin } from '../support/server';

const SUPERVISOR = { account: 'mei', name: 'Mei Lin', role: 'supervisor' };

function openNotifications(page) {
  return page.getByRole('button', { name: /^Notifications/ }).click();
}

test('loading, error, loaded and offline', async ({ page }) => {
  await signIn(page, getSeedLogin('supervisor'));
  await captureLoadingAndError(
    page,
    'notifications/list',
    '/notifications*',
    () => openNotifications(page),
  );
  await captureScreen(page, 'notifications/list-loaded');
  await captureOffline(page, 'notifications/list');
});

test('empty', async ({ page }) => {
  const team = await createTeam({ employees: [SUPERVISOR], shifts: [] });
  await signIn(page, team.getLogin('mei'));
  await openNotifications(page);
  await captureScreen(page, 'notifications/list-empty');
});

test('long names', async ({ page }) => {
  const team = await createTeam({
    employees: [
      SUPERVISOR,
      { account: 'ana', name: LONG_NAME, supervisor: 'mei' },
    ],
  });
  await team.submitAs('ana', OVERTIME);
  await signIn(page, team.getLogin('mei'));
  await openNotifications(page);
  await captureScreen(page, 'notifications/list-long-names');
});
