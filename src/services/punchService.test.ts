import { ApiError } from '../models/apiError';
import type { ApiClient } from './apiClient';
import { createPunch } from './punchService';

const INPUT = { kind: 'in', deviceTime: '2026-06-10T01:00:00Z' } as const;
const SERVER_TIME = '2026-06-10T09:00:15+08:00';

function createFailingApi(errorCode: string, lastPunch: object | null = null) {
  return {
    post: jest.fn().mockRejectedValue(new ApiError(errorCode)),
    get: jest
      .fn()
      .mockResolvedValue({ data: { serverTime: SERVER_TIME, lastPunch } }),
  };
}

const submitPunch = (api: object) =>
  createPunch(api as ApiClient, INPUT, 'key');

test.each(['timeout', 'unreachable', 'serviceUnavailable'])(
  'after %s, returns the punch that Today shows',
  async errorCode => {
    const storedPunch = { kind: 'in', serverTime: '2026-06-10T09:00:00+08:00' };

    expect(await submitPunch(createFailingApi(errorCode, storedPunch))).toBe(
      storedPunch,
    );
  },
);

test.each([
  ['no punch', null],
  ['a punch of the other kind', { kind: 'out', serverTime: SERVER_TIME }],
  [
    "the previous day's punch",
    { kind: 'in', serverTime: '2026-06-09T09:00:00+08:00' },
  ],
])(
  'after a timeout, rejects with punchNotStored when Today shows %s',
  async (_name, lastPunch) => {
    await expect(
      submitPunch(createFailingApi('timeout', lastPunch)),
    ).rejects.toMatchObject({ code: 'punchNotStored' });
  },
);

test('after a timeout, rejects with punchUnconfirmed when the phone has gone offline', async () => {
  const api = createFailingApi('timeout');
  api.get.mockRejectedValue(new ApiError('offline'));

  await expect(submitPunch(api)).rejects.toMatchObject({
    code: 'punchUnconfirmed',
  });
});

test.each(['offline', 'duplicatePunch'])(
  'rethrows %s unchanged',
  async code => {
    await expect(submitPunch(createFailingApi(code))).rejects.toMatchObject({
      code,
    });
  },
);
