import fc from 'fast-check';
import { createLpdService } from '../../../dev/printerSimulator/services/streamServices';
import {
  createTransferOptions,
  runUntilSettled,
} from '../../../test/printers/jobs';
import { decodeLatin1, toBytes } from '../bytes';
import { PrintError } from '../printError';
import { submitIppJob } from './ipp';
import { encodeIppMessage } from './ippMessage';
import { sendLpd } from './lpd';
import { sendRaw } from './raw';

const TEN_MINUTES_MS = 600_000;
const CHUNKS = [new Uint8Array(64 * 1024)];

const createStalledService = () => ({ receive: () => new Promise(() => {}) });

/** Returns the options of a transfer that stalls, and is cancelled after 5 seconds. */
function createCancelledTransferOptions() {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 5000);
  return createTransferOptions(createStalledService, {
    signal: controller.signal,
  });
}

jest.useFakeTimers({ now: 42 });

describe.each([
  [
    'raw',
    options => sendRaw({ chunks: CHUNKS, drainBytesPerSecond: 1000 }, options),
  ],
  ['LPD', options => sendLpd({ chunks: CHUNKS, queue: 'lp' }, options)],
  [
    'IPP',
    options =>
      submitIppJob(
        { chunks: CHUNKS, documentFormat: 'application/pdf', copyCount: 1 },
        { ...options, path: '/' },
      ),
  ],
])('%s', (_name, sendJob) => {
  test('a peer that never reads times out after 10 minutes', async () => {
    const startTime = Date.now();
    await expect(
      runUntilSettled(sendJob(createTransferOptions(createStalledService))),
    ).rejects.toMatchObject({ reason: 'timedOut' });
    expect(Date.now() - startTime).toBe(TEN_MINUTES_MS);
  });

  test('cancelling ends a blocked transfer', async () => {
    await expect(
      runUntilSettled(sendJob(createCancelledTransferOptions())),
    ).rejects.toMatchObject({ reason: 'cancelled' });
  });

  test('cancelling closes the socket', async () => {
    const options = createCancelledTransferOptions();

    await runUntilSettled(sendJob(options).catch(() => undefined));

    expect(options.tcpConnector.openSocketCount).toBe(0);
  });

  test('a reset fails the job without a second connection', async () => {
    const service = jest.fn(peer => ({ receive: () => peer.reset() }));

    await expect(
      runUntilSettled(sendJob(createTransferOptions(service))),
    ).rejects.toMatchObject({ reason: 'connectionLost' });
    expect(service).toHaveBeenCalledTimes(1);
  });

  test('a closed port is not reachable', async () => {
    await expect(
      runUntilSettled(sendJob(createTransferOptions(undefined))),
    ).rejects.toMatchObject({ reason: 'notReachable' });
  });

  test('an oversized reply fails the job', async () => {
    const options = createTransferOptions(peer => ({
      receive: () => peer.send(new Uint8Array(2 ** 21)),
    }));
    await expect(runUntilSettled(sendJob(options))).rejects.toMatchObject({
      reason: 'invalidReply',
    });
  });

  test('random replies end in a result or a PrintError, with the socket closed', async () => {
    await fc.assert(
      fc.asyncProperty(fc.infiniteStream(fc.uint8Array()), async replies => {
        const options = createTransferOptions(peer => ({
          receive: () => peer.send(replies.next().value),
        }));
        await runUntilSettled(sendJob(options)).catch(error =>
          expect(error).toBeInstanceOf(PrintError),
        );
        expect(options.tcpConnector.openSocketCount).toBe(0);
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});

test('a raw job reports progress after each slice', async () => {
  const onProgress = jest.fn();
  const options = createTransferOptions(() => ({ receive: () => {} }), {
    onProgress,
  });

  await runUntilSettled(
    sendRaw({ chunks: CHUNKS, drainBytesPerSecond: 1e6 }, options),
  );

  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('a raw job without status keeps the socket open until the printer can have read it', async () => {
  const startTime = Date.now();
  await runUntilSettled(
    sendRaw(
      { chunks: CHUNKS, drainBytesPerSecond: 1024 },
      createTransferOptions(() => ({ receive: () => {} })),
    ),
  );
  expect(Date.now() - startTime).toBeGreaterThanOrEqual(64_000);
});

test('an LPD job has the bytes of RFC 1179', async () => {
  jest.setSystemTime(42);
  const options = createTransferOptions(createLpdService(() => {}));
  let sentText = '';
  options.tcpConnector.onPacket = ({ data }) =>
    (sentText += decodeLatin1(data));

  await runUntilSettled(
    sendLpd({ chunks: [toBytes('page')], queue: 'lp' }, options),
  );

  expect(sentText).toBe(
    '\x02lp\n' +
      '\x0256 cfA042shiftline\n' +
      'Hshiftline\nPshiftline\nldfA042shiftline\nUdfA042shiftline\n\x00' +
      '\x034 dfA042shiftline\n' +
      'page\x00',
  );
});

test('an unknown LPD queue is rejected', async () => {
  const options = createTransferOptions(createLpdService(() => {}));
  await expect(
    runUntilSettled(sendLpd({ chunks: CHUNKS, queue: 'missing' }, options)),
  ).rejects.toMatchObject({ reason: 'rejected' });
});

test.each([
  [0x040a, 'unsupportedFormat'],
  [0x0507, 'busy'],
  [0x0000, 'connectionLost'],
])(
  'IPP status %d before the document was read fails as %s',
  async (statusCode, reason) => {
    const options = createTransferOptions(peer => ({
      receive() {
        peer.send(
          toBytes('HTTP/1.1 200 OK\r\n\r\n', encodeIppMessage(statusCode, [])),
        );
        peer.close();
      },
    }));
    const job = {
      chunks: CHUNKS,
      documentFormat: 'application/pdf',
      copyCount: 1,
    };

    await expect(
      runUntilSettled(submitIppJob(job, { ...options, path: '/' })),
    ).rejects.toMatchObject({ reason });
  },
);
