import { readFileSync } from 'node:fs';
import { listAccessibilityViolations } from './support/accessibility';
import { submitPunch } from './support/attendance';
import {
  ADMIN_URL,
  DESKTOP_VIEWPORT,
  fillFields,
  followLink,
  getRosterCell,
  previewImport,
  replaceTemporaryPassword,
  runCreateCompany,
  signInToBackOffice,
} from './support/backOffice';
import { tourNewCompany, tourSeededCompany } from './support/backOfficeTour';
import { getButton } from './support/buttons';
import { API_URL } from './support/environment';
import { openApp, submitSignIn } from './support/phone';
import { createCompany, setServerTime } from './support/server';
import { submitNewPassword } from './support/session';
import { expect, test } from './support/test';

const TOUR_TIMEOUT_MS = 300_000;

test.use({ viewport: DESKTOP_VIEWPORT });

async function signInToSmallCompany(page) {
  await setServerTime('2026-06-10T08:00:00+08:00');
  const company = await createCompany({
    employees: [
      { account: 'ana', name: 'Ana Reyes' },
      { account: 'ben', name: 'Ben Ito' },
      { account: 'hr', name: 'Shu-fen Kao', role: 'admin' },
    ],
    shifts: [
      { account: 'hr', date: '2026-06-01', start: '09:00', end: '18:00' },
    ],
  });
  await signInToBackOffice(page, company.getLogin('hr'));
  return company;
}

test('a new company goes from a spreadsheet to a punch in the payroll export', async ({
  page,
  context,
}) => {
  await setServerTime('2026-06-10T09:07:00+08:00');
  const adminLogin = runCreateCompany();
  await signInToBackOffice(page, adminLogin);
  await replaceTemporaryPassword(page, adminLogin.password);

  await previewImport(page, [
    'Account,Name,Role,Supervisor,Employee number',
    'ana,Ana Reyes,employee,lee,00417',
    'lee,Chih-hao Lee,supervisor,,00102',
  ]);
  await getButton(page, 'Import').click();
  await getButton(page, 'Open password sheet').click();
  const password = await page
    .locator('.slip', { hasText: 'Ana Reyes' })
    .locator('code')
    .innerText();

  await followLink(page, 'Done');
  await followLink(page, 'New shift');
  await fillFields(page, { Name: 'Day', Starts: '09:00', Ends: '18:00' });
  await getButton(page, 'Save').click();
  await followLink(page, 'Roster');
  await followLink(page, 'Apply a pattern');
  await getButton(page, 'Apply').click();
  await expect(getRosterCell(page, 'Ana Reyes', 10)).toHaveAccessibleName(
    'Day',
  );

  const phone = await context.newPage();
  await phone.setViewportSize({ width: 390, height: 844 });
  await openApp(phone);
  await submitSignIn(phone, { ...adminLogin, account: 'ana', password });
  await submitNewPassword(phone, 'my own password');
  await setServerTime('2026-06-10T09:07:00+08:00');
  await submitPunch(phone);
  await expect(phone.getByText('In 09:07, late').first()).toBeVisible();

  await followLink(page, 'Payroll export');
  await fillFields(page, { From: '2026-06-01', To: '2026-06-30' });
  await page.getByLabel('CSV per day').check();
  await getButton(page, 'Export').click();
  const download = page.waitForEvent('download');
  await followLink(page, 'Download');
  expect(readFileSync(await (await download).path(), 'utf8')).toContain(
    'ana,Ana Reyes,00417,,2026-06-10,Day,,2026-06-10 09:07,',
  );
});

test('dragging across roster cells assigns the whole rectangle', async ({
  page,
}) => {
  await signInToSmallCompany(page);
  await followLink(page, 'Roster');

  await getRosterCell(page, 'Ana Reyes', 15).hover();
  await page.mouse.down();
  await getRosterCell(page, 'Ben Ito', 17).hover();
  await page.mouse.up();
  await getButton(page, 'Day shift').click();

  await expect(page.getByText('People: 2. Days: 6.')).toBeVisible();
  await expect(getRosterCell(page, 'Ben Ito', 15)).toHaveAccessibleName(
    'Day shift',
  );
});

test('the roster can be edited with the keyboard', async ({ page }) => {
  await signInToSmallCompany(page);
  await page.goto(`${ADMIN_URL}/roster`);

  await getRosterCell(page, 'Ana Reyes', 1).focus();
  for (const key of ['ArrowDown', 'Shift+ArrowRight', 'Enter', 'Enter']) {
    await page.keyboard.press(key);
  }

  await expect(getRosterCell(page, 'Ben Ito', 2)).toHaveAccessibleName(
    'Day shift',
  );
});

for (const [choice, status] of [
  ['Cancel', 'Active'],
  ['Deactivate', 'Deactivated'],
]) {
  test(`${choice} in the confirmation leaves the employee ${status}`, async ({
    page,
  }) => {
    const { employeeIds } = await signInToSmallCompany(page);
    await page.goto(`${ADMIN_URL}/employees/${employeeIds.ana}`);

    await getButton(page, 'Deactivate').click();
    await getButton(page.getByRole('dialog'), choice).click();

    await expect(page.locator('.card-header .badge')).toHaveText(status);
  });
}

test('the supervisor field suggests accounts by name', async ({ page }) => {
  await signInToSmallCompany(page);
  await page.goto(`${ADMIN_URL}/employees/new`);

  await page.getByLabel('Supervisor').fill('Reyes');

  await expect(page.locator('datalist option')).toHaveText(['Ana Reyes']);
});

test('leaving an edited form needs confirmation', async ({ page }) => {
  await signInToSmallCompany(page);
  await page.goto(`${ADMIN_URL}/shifts/new`);
  await page.getByLabel('Name').click();
  await page.keyboard.type('Night');
  const dialogTypes = [];
  page.on('dialog', dialog => {
    dialogTypes.push(dialog.type());
    return dialog.accept();
  });

  await followLink(page, 'Cancel');

  await expect.poll(() => dialogTypes).toEqual(['beforeunload']);
});

test('a field is inserted at the cursor of the layout editor', async ({
  page,
}) => {
  await signInToSmallCompany(page);
  await page.goto(`${ADMIN_URL}/templates/new`);
  await page.getByLabel('Layout').fill('Due ');

  await getButton(page, '{dueDate}').click();

  await expect(page.getByLabel('Layout')).toHaveValue('Due {dueDate}');
});

test('a narrow window has its pages in a menu', async ({ page }) => {
  await signInToSmallCompany(page);
  await page.setViewportSize({ width: 390, height: 844 });

  await getButton(page, 'Menu').click();
  await followLink(page, 'Holidays');

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Holidays');
});

for (const tour of [tourNewCompany, tourSeededCompany]) {
  test(`${tour.name}: no accessibility violation, CSP violation or cross-origin request`, async ({
    page,
  }) => {
    test.setTimeout(TOUR_TIMEOUT_MS);
    const errors = [];
    page.on('dialog', dialog => dialog.accept());
    page.on('console', message => {
      if (message.text().includes('Content Security Policy')) {
        errors.push(message.text());
      }
    });
    page.on('request', request => {
      if (!request.url().startsWith(API_URL)) {
        errors.push(request.url());
      }
    });

    await tour(page, async name => {
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
        const violations = await listAccessibilityViolations(page);
        errors.push(
          ...violations.map(text => `${name}, ${colorScheme}: ${text}`),
        );
      }
    });

    expect(errors).toEqual([]);
  });
}
