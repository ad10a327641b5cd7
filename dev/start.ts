/** `npm run dev`: starts the server and the preview, and stops both on Ctrl-C. */
import { spawnSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import concurrently from 'concurrently';
import accounts from './accounts.json';
import { API_PORT, HOST, PREVIEW_PORT } from './settings';

const apiUrl = `http://${HOST}:${API_PORT}`;

async function waitForServer(): Promise<void> {
  while (!(await fetch(`${apiUrl}/health`).catch(() => null))?.ok) {
    await sleep(300, undefined, { ref: false });
  }
}

function printInstructions(): void {
  console.log(`
  App preview   http://${HOST}:${PREVIEW_PORT}
  Back office   ${apiUrl}/admin
  API           ${apiUrl}
`);
  for (const { companyCode, account, password, role } of accounts) {
    const columns = [role, companyCode, account, password];
    console.log(`  ${columns.map(column => column.padEnd(14)).join('')}`);
  }
}

if (spawnSync('uv', ['--version']).error) {
  console.error('uv is not on PATH: see https://docs.astral.sh/uv/');
  process.exit(1);
}

concurrently(
  [
    {
      name: 'server',
      command: 'uv run --project server python dev/server/main.py',
    },
    { name: 'preview', command: 'tsx dev/servePreview.ts' },
  ],
  { killOthersOn: ['failure', 'success'], raw: true },
).result.catch(() => {
  process.exitCode = 1;
});

waitForServer().then(printInstructions);
