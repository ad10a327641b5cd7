import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { DATABASE_URL, HOST } from '../../dev/settings';

/** The server's time when it is seeded and when each test starts: a Wednesday. */
export const START_TIME = '2026-06-10T11:15:00+08:00';

export const WORKER_COUNT = Number(
  process.env.E2E_WORKERS ?? Math.min(availableParallelism(), 3),
);

export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8082);
export const PREVIEW_URL = `http://${HOST}:${PREVIEW_PORT}`;

/** Tests set the server's clock, so each worker has its own server and database. */
export const WORKER_SERVERS = Array.from(
  { length: WORKER_COUNT },
  (_, workerIndex) => {
    const port = Number(process.env.E2E_API_PORT ?? 8002) + workerIndex;
    return {
      port,
      apiUrl: `http://${HOST}:${port}`,
      databaseUrl: DATABASE_URL.replace(/(\?|$)/, `_e2e_${workerIndex}$1`),
    };
  },
);

export const { apiUrl: API_URL, databaseUrl: E2E_DATABASE_URL } =
  WORKER_SERVERS[Number(process.env.TEST_PARALLEL_INDEX ?? 0)];

/** The app's page in the preview, connected to this worker's server. */
export const APP_PATH = `/app?apiUrl=${API_URL}`;

export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(directory =>
        ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
          path.join(directory, name),
        ),
      )
      .find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  }
  return executablePath;
}
