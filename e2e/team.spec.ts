import {
  buildPunch,
  buildShift,
  toTaipeiTime,
  WORK_DATE,
} from './support/attendance';
import { signIn } from './support/phone';
import { createTeam } from './support/requests';
import { expect, test } from './support/test';

/** Of four members, `ana` is in, `ben` is late, `cai` is not in and `dan` has no shift. */
async function signInAsSupervisor(page) {
  const members = ['ana', 'ben', 'cai', 'dan'];
  const team = await createTeam({
    employees: [
      { account: 'mei', name: 'Mei Lin', role: 'supervisor' },
      ...members.map(account => ({
        account,
        name: account.toUpperCase(),
        supervisor: 'mei',
      })),
    ],
    shifts: ['ana', 'ben', 'cai'].map(account =>
      buildShift(WORK_DATE, { account }),
    ),
    punches: [
      buildPunch('in', '08:55'),
      buildPunch('in', '09:20', WORK_DATE, 'ben'),
    ],
  });
  await signIn(page, team.getLogin('mei'));
  return team;
}

const getTeamCard = page => page.getByRole('button', { name: /Team present/ });

test('acceptance 5: Today counts 2 of the 3 members who have a shift', async ({
  page,
}) => {
  await signInAsSupervisor(page);

  await expect(getTeamCard(page)).toContainText('2/3');
});

test('the count follows a punch with no reload', async ({ page }) => {
  const team = await signInAsSupervisor(page);
  await expect(getTeamCard(page)).toContainText('2/3');

  await team.callAs('cai', 'POST', '/punches', {
    kind: 'in',
    deviceTime: toTaipeiTime('11:15'),
  });

  await expect(getTeamCard(page)).toContainText('3/3');
});

test('Team shows the status of each member', async ({ page }) => {
  await signInAsSupervisor(page);
  await getTeamCard(page).click();

  await expect(page.getByTestId('memberCard')).toHaveText([
    /CAI.*Not in$/,
    /ANA.*In$/,
    /BEN.*Late$/,
    /DAN.*No shift$/,
  ]);
});

test('a member opens their month', async ({ page }) => {
  await signInAsSupervisor(page);
  await getTeamCard(page).click();

  await page.getByTestId('memberCard').filter({ hasText: 'BEN' }).click();

  await expect(page.getByTestId(`day-${WORK_DATE}`)).toContainText(
    'Late 20 min',
  );
});
