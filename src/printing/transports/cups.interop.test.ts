import { rmSync } from 'node:fs';
import {
  LPD_SETTINGS,
  PRINTER_SETTINGS,
} from '../../../test/printers/builders';
import {
  createTemporaryDirectory,
  CUPS_QUEUE,
  runCupsLpd,
  startCups,
} from '../../../test/printers/externalTools';
import { buildJob, createPrintContext } from '../../../test/printers/jobs';
import {
  LOOPBACK_ADDRESS,
  LoopbackNetwork,
} from '../../../test/printers/loopbackNetwork';
import { renderPdfJob, renderRasterJob } from '../jobs/renderJob';
import { runPrintJob } from '../jobs/runPrintJob';
import { escP } from '../languages/escP';
import { getIppCapabilities, submitIppJob, waitForIppJob } from './ipp';

const IPP_PATH = `/printers/${CUPS_QUEUE}`;

const network = new LoopbackNetwork();
const context = createPrintContext(network);
// On loopback, cupsd accepts only a loopback address in the Host header.
const ippOptions = {
  ...context,
  host: LOOPBACK_ADDRESS,
  port: 631,
  path: IPP_PATH,
};

let directory;
let cups;
let lpdExit;

beforeAll(async () => {
  directory = createTemporaryDirectory();
  cups = await startCups(directory);
  network.addRoute({
    protocol: 'tcp',
    host: ippOptions.host,
    port: 631,
    localPort: cups.port,
  });
  await network.listen(
    PRINTER_SETTINGS.dotMatrix.ip,
    515,
    socket => (lpdExit = runCupsLpd(socket, cups.port)),
    {
      pauseOnConnect: true,
    },
  );
});

afterAll(async () => {
  network.close();
  await cups?.stop();
  rmSync(directory, { recursive: true });
});

async function submitPdf() {
  const pdf = await renderPdfJob(
    buildJob(PRINTER_SETTINGS.a4),
    'vector',
    context,
  );
  const jobId = await submitIppJob(
    { chunks: [pdf], documentFormat: 'application/pdf', copyCount: 2 },
    ippOptions,
  );
  return { pdf, jobId };
}

test('the capabilities of a CUPS queue are read', async () => {
  expect(await getIppCapabilities(ippOptions)).toMatchObject({
    documentFormats: expect.arrayContaining(['application/pdf']),
    maxCopyCount: 9999,
    isPaused: true,
    fault: null,
  });
});

test('CUPS spools an IPP document unchanged', async () => {
  const { pdf } = await submitPdf();
  expect(cups.readLastDocument().equals(pdf)).toBe(true);
});

test('a job in a stopped CUPS queue is sent, not printed', async () => {
  expect(
    await runPrintJob(
      buildJob({
        ...PRINTER_SETTINGS.a4,
        ip: LOOPBACK_ADDRESS,
        ippPath: IPP_PATH,
      }),
      context,
    ),
  ).toBe('sent');
});

test('CUPS cancels a job when the user cancels', async () => {
  const { jobId } = await submitPdf();
  const controller = new AbortController();
  controller.abort();
  await waitForIppJob(jobId, {
    ...ippOptions,
    signal: controller.signal,
  }).catch(() => null);

  await expect(waitForIppJob(jobId, ippOptions)).rejects.toThrow('job-state=7');
});

test('a format that CUPS refuses is reported as unsupported', async () => {
  const job = {
    chunks: [Uint8Array.of(1)],
    documentFormat: 'application/x-unknown',
    copyCount: 1,
  };
  await expect(submitIppJob(job, ippOptions)).rejects.toMatchObject({
    reason: 'unsupportedFormat',
  });
});

test('cups-lpd spools an ESC/P job unchanged', async () => {
  const job = buildJob({
    ...PRINTER_SETTINGS.dotMatrix,
    ...LPD_SETTINGS,
    lpdQueue: CUPS_QUEUE,
  });

  await runPrintJob(job, context);
  await lpdExit;

  expect(
    cups
      .readLastDocument()
      .equals(Buffer.concat(await renderRasterJob(job, escP, context))),
  ).toBe(true);
});

test('a queue that cups-lpd lacks is rejected', async () => {
  const job = buildJob({
    ...PRINTER_SETTINGS.dotMatrix,
    ...LPD_SETTINGS,
    lpdQueue: 'missing',
  });
  await expect(runPrintJob(job, context)).rejects.toMatchObject({
    reason: 'rejected',
  });
});
