import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';
import { getButton } from './buttons';
import { API_URL, E2E_DATABASE_URL } from './environment';

export const ADMIN_URL = `${API_URL}/admin`;
export const DESKTOP_VIEWPORT = { width: 1440, height: 900 };

const NEW_PASSWORD = 'a password of my own';

/** Runs `flask create-company` and returns the login that it prints. */
export function runCreateCompany() {
  const companyCode = `C${randomBytes(4).toString('hex').toUpperCase()}`;
  const output = execFileSync(
    'uv',
    [
      ...['run', '--project', 'server', 'flask'],
      ...['--app', 'dev/server/cli.py', 'create-company'],
      ...['--code', companyCode, '--name', 'Harbour Metalworks'],
      ...['--timezone', 'Asia/Taipei'],
      ...['--admin-account', 'hr', '--admin-name', 'Shu-fen Kao'],
    ],
    {
      encoding: 'utf8',
      env: {
        ...process.env,
        DATABASE_URL: E2E_DATABASE_URL,
      },
    },
  );
  const password = output.match(/Temporary password: (\S+)/)[1];
  return { companyCode, account: 'hr', password };
}

export function followLink(scope, name) {
  return scope.getByRole('link', { name, exact: true }).first().click();
}

export async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
}

export async function signInToBackOffice(
  page,
  { companyCode, account, password },
) {
  await page.goto(ADMIN_URL);
  await fillFields(page, {
    'Company code': companyCode,
    Account: account,
    Password: password,
  });
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Sign out')).toBeVisible();
}

export async function replaceTemporaryPassword(page, password) {
  await fillFields(page, {
    'Current password': password,
    'New password': NEW_PASSWORD,
    'Repeat the new password': NEW_PASSWORD,
  });
  await getButton(page, 'Change password').click();
  await expect(page.getByRole('heading', { name: 'Overview' })).toBeVisible();
}

export async function previewImport(page, rows) {
  await page.goto(`${ADMIN_URL}/imports`);
  await page.getByLabel('Spreadsheet').setInputFiles({
    name: 'staff.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\n')),
  });
  await getButton(page, 'Preview').click();
  await expect(
    page.getByRole('heading', { name: 'Check the import' }),
  ).toBeVisible();
}

export function getRosterCell(page, name, dayOfMonth) {
  return page
    .getByRole('row', { name })
    .getByRole('gridcell')
    .nth(dayOfMonth - 1);
}
