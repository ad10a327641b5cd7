// Opens every page of the back office in each of its states, and calls `visit(name)` on it.

import { expect } from '@playwright/test';
import {
  ADMIN_URL,
  fillFields,
  followLink,
  getRosterCell,
  previewImport,
  replaceTemporaryPassword,
  runCreateCompany,
  signInToBackOffice,
} from './backOffice';
import { getButton } from './buttons';
import { getSeedLogin } from './server';

const LIST_PATHS = {
  overview: '/',
  employees: '/employees',
  import: '/imports',
  roster: '/roster',
  shifts: '/shifts',
  holidays: '/holidays',
  attendance: '/attendance',
  anomalies: '/attendance/anomalies',
  requests: '/requests',
  lines: '/lines',
  audit: '/audit',
};

const FORM_PATHS = {
  company: '/company',
  apps: '/apps',
  leaveKinds: '/leave-kinds',
  templates: '/templates',
  export: '/exports',
  employeeForm: '/employees/new',
  shiftForm: '/shifts/new',
  holidayForm: '/holidays/new',
  appForm: '/apps/new',
  lineForm: '/lines/new',
  leaveKindForm: '/leave-kinds/new',
  noMatches: '/employees?search=nobody',
  notFound: '/nowhere',
};

const HEADER =
  'Account,Name,Role,Supervisor,Employee number,Department,Hire date,Locker';

async function visitPaths(page, visit, paths, suffix = '') {
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(ADMIN_URL + path);
    await visit(name + suffix);
  }
}

export async function tourNewCompany(page, visit) {
  const login = runCreateCompany();
  await page.goto(ADMIN_URL);
  await visit('signIn');
  await signInToBackOffice(page, login);
  await visit('changePassword');
  await replaceTemporaryPassword(page, login.password);
  await visitPaths(page, visit, LIST_PATHS, '-empty');

  await previewImport(page, [
    HEADER,
    'ana,Ana Reyes,boss,,00417,Assembly,03/04/2026,12',
    'ben,Ben Ito,employee,nobody,00418,Assembly,2026-01-05,13',
  ]);
  await visit('importPreview-errors');
  await previewImport(page, [
    HEADER,
    'hr,,,,00001,People,,',
    'ana,Ana Reyes,employee,lee,00417,Assembly,2026-04-03,12',
    'lee,李志豪,supervisor,,00102,Assembly,2019-08-01,13',
    ...Array.from(
      { length: 20 },
      (_, index) => `op${index},Operator ${index},,lee,,Paint,,`,
    ),
  ]);
  await visit('importPreview');
  // Without its polling script, the progress page stays until it is reloaded.
  await page.route('**/polling.js', route => route.abort(), { times: 1 });
  await getButton(page, 'Import').click();
  await visit('importProgress');
  await page.reload();
  await expect(getButton(page, 'Open password sheet')).toBeVisible();
  await visit('importResult');
  const resultUrl = page.url();
  await getButton(page, 'Open password sheet').click();
  await visit('passwordSheet');
  await page.goto(resultUrl);
  await visit('importResult-sheetShown');
  await visitPaths(
    page,
    visit,
    { audit: '/audit', import: '/imports' },
    '-afterImport',
  );

  await page.goto(`${ADMIN_URL}/templates/new`);
  const layout = await page.getByLabel('Layout').inputValue();
  await fillFields(page, {
    Name: 'Packing list',
    Layout: layout.replace('{customer}', '{client}'),
  });
  await getButton(page, 'Save').click();
  await visit('templateEditor-errors');
}

export async function tourSeededCompany(page, visit) {
  await signInToBackOffice(page, getSeedLogin('admin'));
  await visitPaths(page, visit, { ...LIST_PATHS, ...FORM_PATHS });

  await page.goto(`${ADMIN_URL}/employees`);
  await followLink(page, 'Mei Lin');
  await visit('supervisor');
  await page.goto(`${ADMIN_URL}/employees`);
  await followLink(page, 'Wei Chen');
  await visit('employee');
  await getButton(page, 'Deactivate').click();
  await visit('confirmation');
  await getButton(page, 'Cancel').click();
  await followLink(page.getByRole('main'), 'Attendance');
  await page.getByRole('link', { name: 'Earlier' }).click();
  await visit('attendanceMonth');
  await page
    .getByRole('row', { name: 'On time' })
    .last()
    .getByRole('link')
    .click();
  await visit('attendanceDay');

  await page.goto(`${ADMIN_URL}/roster`);
  await getRosterCell(page, 'Mei Lin', 20).click();
  await getRosterCell(page, 'Mei Lin', 24).click({ modifiers: ['Shift'] });
  await visit('roster-selection');
  await followLink(page, 'Apply a pattern');
  await visit('pattern-weekly');
  await page.getByLabel('A department').check();
  await page.getByLabel('Rotation', { exact: true }).check();
  await page.getByLabel('Step 1', { exact: true }).selectOption({ index: 1 });
  await page.getByLabel('Step 2').selectOption('Rest day');
  await visit('pattern-rotation');

  await page.goto(`${ADMIN_URL}/exports`);
  await getButton(page, 'Export').click();
  await expect(page.getByRole('link', { name: 'Download' })).toBeVisible();
  await visit('exportResult');

  await getButton(page, '繁體中文').click();
  await visitPaths(
    page,
    visit,
    { overview: '/', roster: '/roster', attendance: '/attendance' },
    '-chinese',
  );
}
