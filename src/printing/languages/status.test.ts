import fc from 'fast-check';
import {
  createTransferOptions,
  runUntilSettled,
} from '../../../test/printers/jobs';
import { decodeLatin1, toBytes } from '../bytes';
import { PrintError } from '../printError';
import { sendRaw } from '../transports/raw';
import { checkEscPosStatus, parseEscPosReplies } from './escPosStatus';
import { checkEzplStatus, parseEzplStatus } from './ezplStatus';
import { checkStarStatus, parseStarStatus } from './starStatus';

const JOB = 'job';

jest.useFakeTimers();

/** Sends a job to a peer that answers each write with `getReply(write, hasReceivedJob)`. */
function sendJob(checkStatus, getReply) {
  const writes = [];
  const options = createTransferOptions(peer => ({
    receive(data) {
      writes.push(decodeLatin1(data));
      peer.send(toBytes(getReply(writes.at(-1), writes.includes(JOB)) ?? ''));
    },
  }));
  const job = {
    chunks: [toBytes(JOB)],
    checkStatus,
    drainBytesPerSecond: 1000,
  };
  return { writes, result: runUntilSettled(sendRaw(job, options)) };
}

describe('ESC/POS', () => {
  const REAL_TIME_QUERY = '\x10\x04\x02';
  const PAPER_QUERY = '\x1dr\x01';
  const IDLE_REPLIES = { [REAL_TIME_QUERY]: '\x12', [PAPER_QUERY]: '\x00' };

  test('a printer that answers only the real-time query gives "sent"', async () => {
    const { result } = sendJob(checkEscPosStatus, write =>
      write === REAL_TIME_QUERY ? '\x12' : null,
    );
    expect(await result).toBe('sent');
  });

  test('paper that runs out during the job is reported', async () => {
    const { result } = sendJob(checkEscPosStatus, (write, hasReceivedJob) =>
      hasReceivedJob
        ? { [REAL_TIME_QUERY]: '\x32' }[write]
        : IDLE_REPLIES[write],
    );
    await expect(result).rejects.toMatchObject({ reason: 'outOfPaper' });
  });

  test('a status byte that image data triggered is not a fault', async () => {
    const replies = ['\x16', '', '\x12', '\x00'];
    const { result } = sendJob(checkEscPosStatus, (write, hasReceivedJob) =>
      hasReceivedJob ? replies.shift() : IDLE_REPLIES[write],
    );
    expect(await result).toBe('printed');
  });

  test('an automatic status message is not a reply', () => {
    expect(parseEscPosReplies(Uint8Array.of(0x14, 0, 0, 0x0f))).toEqual({
      realTimeStatus: null,
      paperSensorStatus: null,
    });
  });
});

describe('Star', () => {
  const READY_STATUS = toBytes(0x23, 0x06, new Uint8Array(7));

  test('a printer whose counter never changes gives "sent"', async () => {
    expect(await sendJob(checkStarStatus, () => READY_STATUS).result).toBe(
      'sent',
    );
  });

  test('a truncated status is not parsed', () => {
    expect(parseStarStatus(READY_STATUS.subarray(0, 8))).toBeNull();
  });
});

describe('EZPL', () => {
  test('a printer that is never seen printing gives "sent"', async () => {
    expect(
      await sendJob(checkEzplStatus, write =>
        write === '~S,CHECK\r' ? '00\r\n' : null,
      ).result,
    ).toBe('sent');
  });

  test.each([
    ['02\r\n', 'outOfPaper'],
    ['03\r\n', 'outOfRibbon'],
    ['09\r\n', 'printerError'],
    ['0', null],
    ['100\r\n', null],
  ])('the reply %j is %s', (reply, expectedStatus) => {
    expect(parseEzplStatus(toBytes(reply))).toBe(expectedStatus);
  });
});

describe.each([
  ['ESC/POS', checkEscPosStatus],
  ['Star', checkStarStatus],
  ['EZPL', checkEzplStatus],
])('%s', (_name, checkStatus) => {
  test('a silent printer gives "sent"', async () => {
    expect(await sendJob(checkStatus, () => null).result).toBe('sent');
  });

  function checkWithRandomReplies(checkTransfer) {
    return fc.assert(
      fc.asyncProperty(
        fc.infiniteStream(fc.uint8Array({ maxLength: 12 })),
        replies =>
          checkTransfer(sendJob(checkStatus, () => replies.next().value)),
      ),
      { seed: 1, numRuns: 40 },
    );
  }

  test('random replies cause no error other than a PrintError', () =>
    checkWithRandomReplies(({ result }) =>
      result.then(
        () => true,
        error => error instanceof PrintError,
      ),
    ));

  test('random replies never cause the job to be sent twice', () =>
    checkWithRandomReplies(async ({ writes, result }) => {
      await result.catch(() => undefined);

      expect(writes.indexOf(JOB)).toBe(writes.lastIndexOf(JOB));
    }));
});
