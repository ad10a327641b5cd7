import { existsSync } from 'node:fs';
import path from 'node:path';
import { DATABASE_URL, HOST } from '../../dev/settings';

export const API_PORT = Number(process.env.E2E_API_PORT ?? 8002);
export const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8082);
export const API_URL = `http://${HOST}:${API_PORT}`;
export const PREVIEW_URL = `http://${HOST}:${PREVIEW_PORT}`;

/** `DATABASE_URL` with `_e2e` appended to the database name. */
export const E2E_DATABASE_URL = DATABASE_URL.replace(/(\?|$)/, '_e2e$1');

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
