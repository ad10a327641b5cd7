import { pressButton } from './support/buttons';
import { openApp, signIn } from './support/phone';
import { callApi, createCompany } from './support/server';
import { expect, test } from './support/test';

test('a mailed link sets a password that signs in', async ({ page }) => {
  const company = await createCompany({
    employees: [
      { account: 'ana', name: 'Ana Reyes', email: 'ana@example.com' },
    ],
  });
  const login = { ...company.getLogin('ana'), password: 'a new password' };
  await openApp(page);
  await page.getByTestId('companyCode').fill(login.companyCode);
  await page.getByTestId('account').fill(login.account);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send link');
  await expect(page.getByText('Check your mail')).toBeVisible();

  const { items } = await callApi('GET', '/dev/mail');
  await page.goto(items.at(-1).body.match(/http\S+/)[0]);
  await page.getByLabel('New password', { exact: true }).fill(login.password);
  await page.getByLabel('Repeat the new password').fill(login.password);
  await pressButton(page, 'Save password');
  await expect(page.getByText('Password changed')).toBeVisible();

  await signIn(page, login);
});
