import { expect } from '@playwright/test';
import { toTaipeiTime } from './attendance';
import { getButton } from './buttons';
import { openLink, signIn } from './phone';
import { createApiCaller, createCompany, setServerTime } from './server';

export const HOUR_HEIGHT = 64;

/** Creates a company at 09:00 on the test day. Its API calls act as a second planner. */
export async function createPlant(lines = ['Line A', 'Line B']) {
  await setServerTime(toTaipeiTime('09:00'));
  const company = await createCompany({
    employees: [
      { account: 'planner', name: 'Jun Huang', role: 'planner' },
      { account: 'colleague', name: 'Ana Reyes', role: 'planner' },
      { account: 'supervisor', name: 'Mei Lin', role: 'supervisor' },
      { account: 'admin', name: 'Grace Wu', role: 'admin' },
      { account: 'employee', name: 'Wei Chen' },
    ],
    lines,
  });
  const callApi = await createApiCaller(company.getLogin('colleague'));

  return {
    getLogin: company.getLogin,
    employeeIds: company.employeeIds,
    callApi,
    createOrder: (overrides = {}) =>
      callApi('POST', '/orders', {
        customer: 'Harbor Fittings',
        product: 'Hinge bracket',
        qty: 100,
        dueDate: '2026-06-20',
        ...overrides,
      }),
    addBatch: (order, qty) =>
      callApi('POST', `/orders/${order.id}/progress`, { qty }),
    createJob: (order, start, end, overrides = {}) =>
      callApi('POST', '/schedule-jobs', {
        orderId: order.id,
        line: 'Line A',
        start: toTaipeiTime(start),
        end: toTaipeiTime(end),
        qty: 40,
        ...overrides,
      }),
    updateJob: (job, changes) =>
      callApi('PATCH', `/schedule-jobs/${job.id}`, changes),
  };
}

/** Signs in and opens the app tile named `title`. */
export async function openTile(page, login, title) {
  await signIn(page, login);
  await getButton(page, title).click();
}

export async function openOrder(page, login, order) {
  await signIn(page, login);
  await openLink(page, `shiftline://orders/${order.id}`);
  await expect(page.getByTestId('orderSummary')).toBeVisible();
}

/** Finds a timeline block by its line and times, such as `08:00 – 12:00`. */
export function getJobBlock(page, line, interval) {
  return page.getByRole('button', {
    name: new RegExp(`, ${line}, .*${interval}`),
  });
}

/** Long-presses `block` and moves the pointer by `x` and `y`, without releasing it. */
export async function dragJobBlock(page, block, { x = 0, y = 0 }) {
  await block.hover({ position: { x: 20, y: 20 } });
  const box = await block.boundingBox();
  await page.mouse.down();
  await expect(page.getByTestId('movePreview')).toBeVisible();
  // In a browser, Gesture Handler drops the one move that leaves the block.
  await page.mouse.move(box.x + 20 + x, box.y + 19 + y);
  await page.mouse.move(box.x + 20 + x, box.y + 20 + y);
}
