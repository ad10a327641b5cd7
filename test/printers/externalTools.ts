/** Starts independent tools on 127.0.0.1, each with a private configuration in `directory`. */
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import {
  chmodSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { bindUdpSocket, LOOPBACK_ADDRESS } from './loopbackNetwork';

export const CUPS_QUEUE = 'shiftline';
const START_ATTEMPT_COUNT = 200;

export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'shiftline-interop-'));
  // Started as root, cupsd runs its helpers as the user "lp".
  chmodSync(directory, 0o755);
  return directory;
}

/** Starts cupsd with one stopped queue, which keeps each document and prints nothing. */
export async function startCups(directory: string) {
  const port = await findFreeTcpPort();
  const spoolDirectory = path.join(directory, 'spool');
  mkdirSync(spoolDirectory);
  writeLines(directory, 'cupsd.conf', [
    `Listen ${LOOPBACK_ADDRESS}:${port}`,
    'Browsing No',
    'BrowseLocalProtocols none',
    'WebInterface No',
    'PreserveJobFiles Yes',
  ]);
  writeLines(directory, 'cups-files.conf', [
    `RequestRoot ${spoolDirectory}`,
    ...['ServerRoot', 'CacheDir', 'StateDir'].map(
      name => `${name} ${directory}`,
    ),
    ...['AccessLog', 'ErrorLog', 'PageLog', 'Printcap', 'TempDir'].map(
      name => `${name} ${path.join(directory, name)}`,
    ),
  ]);
  mkdirSync(path.join(directory, 'TempDir'));
  writeLines(directory, 'printers.conf', [
    `<Printer ${CUPS_QUEUE}>`,
    'DeviceURI file:///dev/null',
    'State Stopped',
    'Accepting Yes',
    'Shared Yes',
    '</Printer>',
  ]);
  const child = spawn(
    '/usr/sbin/cupsd',
    [
      '-f',
      '-c',
      path.join(directory, 'cupsd.conf'),
      '-s',
      path.join(directory, 'cups-files.conf'),
    ],
    { stdio: 'ignore' },
  );
  await waitUntilStarted(child, () => acceptsConnection(port));

  function readLastDocument(): Buffer {
    const fileNames = readdirSync(spoolDirectory).filter(name =>
      /^d\d+-\d+$/.test(name),
    );
    return readFileSync(path.join(spoolDirectory, fileNames.sort().at(-1)));
  }
  return { port, readLastDocument, stop: () => stopProcess(child) };
}

/** Serves one LPD connection with cups-lpd, as inetd would. Resolves when it has exited. */
export async function runCupsLpd(
  socket: net.Socket,
  cupsPort: number,
): Promise<void> {
  const child = spawn(
    '/usr/lib/cups/daemon/cups-lpd',
    [
      '-n',
      '-h',
      `${LOOPBACK_ADDRESS}:${cupsPort}`,
      '-o',
      'document-format=application/vnd.cups-raw',
    ],
    { stdio: [socket, socket, 'ignore'] },
  );
  await once(child, 'exit');
}

/** Starts an SNMP agent that serves only `values`, whose keys are OIDs. */
export async function startSnmpd(
  directory: string,
  values: Record<string, string>,
) {
  const probeSocket = await bindUdpSocket();
  const { port } = probeSocket.address();
  await once(probeSocket.close(), 'close');
  writeLines(directory, 'agent.conf', [
    `rocommunity public ${LOOPBACK_ADDRESS}`,
    ...Object.entries(values).map(
      ([oid, value]) => `override .${oid} octet_str ${value}`,
    ),
  ]);
  const child = spawn(
    '/usr/sbin/snmpd',
    [
      '-f',
      '-Lo',
      '-C',
      '-c',
      path.join(directory, 'agent.conf'),
      '-I',
      'override,vacm_conf',
      `udp:${LOOPBACK_ADDRESS}:${port}`,
    ],
    { env: { ...process.env, MIBS: '', SNMP_PERSISTENT_DIR: directory } },
  );
  let output = '';
  child.stdout.on('data', data => (output += data));
  await waitUntilStarted(child, async () =>
    output.includes('NET-SNMP version'),
  );
  return { port, stop: () => stopProcess(child) };
}

function writeLines(
  directory: string,
  fileName: string,
  lines: string[],
): void {
  writeFileSync(path.join(directory, fileName), `${lines.join('\n')}\n`);
}

async function findFreeTcpPort(): Promise<number> {
  const server = net.createServer().listen(0, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const { port } = server.address() as net.AddressInfo;
  await once(server.close(), 'close');
  return port;
}

function acceptsConnection(port: number): Promise<boolean> {
  const socket = net.connect(port, LOOPBACK_ADDRESS);
  return once(socket, 'connect')
    .then(
      () => true,
      () => false,
    )
    .finally(() => socket.destroy());
}

async function waitUntilStarted(
  child: ChildProcess,
  isStarted: () => Promise<boolean>,
): Promise<void> {
  await once(child, 'spawn');
  for (
    let attempt = 0;
    attempt < START_ATTEMPT_COUNT && child.exitCode === null;
    attempt++
  ) {
    if (await isStarted()) {
      return;
    }
    await sleep(100);
  }
  child.kill();
  throw new Error(
    `${child.spawnfile} did not start; exitCode=${child.exitCode}`,
  );
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.kill()) {
    await once(child, 'exit');
  }
}
