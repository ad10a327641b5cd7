import { pressButton } from './buttons';
import { API_URL } from './environment';
import { signIn } from './phone';
import { createApiCaller, createCompany, setServerTime } from './server';

/** A Wednesday. */
export const WORK_DATE = '2026-06-10';

export const toTaipeiTime = (time, date = WORK_DATE) =>
  `${date}T${time}:00+08:00`;

export const buildShift = (date = WORK_DATE, overrides = {}) => ({
  account: 'ana',
  date,
  start: '09:00',
  end: '18:00',
  ...overrides,
});

export const buildPunch = (kind, time, date = WORK_DATE, account = 'ana') => ({
  account,
  kind,
  time: toTaipeiTime(time, date),
});

/** Signs in as Ana in a new company at `time` on `WORK_DATE`. By default she works 09:00 to 18:00. */
export async function signInAt(page, time, description = {}, settings = {}) {
  await setServerTime(toTaipeiTime(time));
  const company = await createCompany({
    employees: [{ account: 'ana', name: 'Ana Reyes' }],
    shifts: [buildShift()],
    ...description,
  });
  const login = company.getLogin('ana');
  await signIn(page, login, settings);

  async function listPunches() {
    const callApi = await createApiCaller(login);
    return (await callApi('GET', '/home/today')).day.punches;
  }
  return { company, listPunches };
}

export function openClockConfirmation(page) {
  return page.getByTestId('clockButton').click();
}

export function confirmPunch(page) {
  return pressButton(page, 'Confirm');
}

export async function submitPunch(page) {
  await openClockConfirmation(page);
  await confirmPunch(page);
}

/** Lets the server store each punch, then passes its route to `handleResponse` instead of answering. */
export function interceptPunchResponse(page, handleResponse) {
  return page.route(`${API_URL}/punches`, async route => {
    await route.fetch();
    await handleResponse(route);
  });
}

/** Replaces fields of the real server's JSON response. */
export function overrideResponseFields(page, pathPattern, fields) {
  return page.route(API_URL + pathPattern, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), ...fields },
    });
  });
}
