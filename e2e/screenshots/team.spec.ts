import { signIn } from '../support/phone';
import { createTeam } from '../support/requests';
import {
  captureLoadingAndError,
  captureOffline,
  captureScreen,
  LONG_NAME,
  expect,
  test,
} from '../support/screenshots';
import { getSeedLogin } from '../support/server';

const SUPERVISOR = { account: 'mei', name: 'Mei Lin', role: 'supervisor' };

function openTeam(page) {
  return page.getByRole('button', { name: /Team present/ }).click();
}

test('loading, error, loaded and offline', async ({ page }) => {
  await signIn(page, getSeedLogin('supervisor'));
  await captureLoadingAndError(page, 'team/list', '/team', () =>
    openTeam(page),
  );
  await captureScreen(page, 'team/list-loaded');
  await captureOffline(page, 'team/list');
});

test('empty', async ({ page }) => {
  const team = await createTeam({ employees: [SUPERVISOR], shifts: [] });
  await signIn(page, team.getLogin('mei'));
  await openTeam(page);
  await captureScreen(page, 'team/list-empty');
});

test('long names', async ({ page }) => {
  const team = await createTeam({
    employees: [
      SUPERVISOR,
      { account: 'ana', name: LONG_NAME, supervisor: 'mei' },
    ],
  });
  await signIn(page, team.getLogin('mei'));
  await openTeam(page);
  await captureScreen(page, 'team/list-long-names');

  await captureLoadingAndError(page, 'team/member', '/attendance*', () =>
    page.getByRole('button', { name: LONG_NAME }).click(),
  );
  await captureScreen(page, 'team/member-long-names');
  await captureOffline(page, 'team/member');
});

test('a team member', async ({ page }) => {
  await signIn(page, getSeedLogin('supervisor'));
  await openTeam(page);
  await page.getByRole('button', { name: 'Wei Chen' }).click();
  await expect(page.getByText('History')).toBeVisible();
  await captureScreen(page, 'team/member-loaded');
});
