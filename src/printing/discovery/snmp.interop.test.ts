import { rmSync } from 'node:fs';
import {
  createTemporaryDirectory,
  startSnmpd,
} from '../../../test/printers/externalTools';
import { LoopbackNetwork } from '../../../test/printers/loopbackNetwork';
import { inspectHost } from './scanNetwork';

const IP = '192.0.2.31';
// Over 127 bytes, so the reply uses the long form of a BER length.
const IEEE_1284_ID = `MFG:EPSON;MDL:LQ-690;CMD:ESCPL2,PRPXL24,BDC;CLS:PRINTER;DES:${'x'.repeat(120)};`;

let directory;
let agent;

beforeAll(async () => {
  directory = createTemporaryDirectory();
  agent = await startSnmpd(directory, {
    '1.3.6.1.2.1.1.1.0': '"EPSON Built-in"',
    '1.3.6.1.2.1.2.2.1.6.2': '0x00005e00531f',
    '1.3.6.1.4.1.2699.1.2.1.2.1.1.3.1': `"${IEEE_1284_ID}"`,
  });
});

afterAll(async () => {
  await agent?.stop();
  rmSync(directory, { recursive: true });
});

test('the identity is read from Net-SNMP, although most queried OIDs are missing', async () => {
  const network = new LoopbackNetwork();
  network.addRoute({
    protocol: 'udp',
    host: IP,
    port: 161,
    localPort: agent.port,
  });

  const host = await inspectHost(IP, {
    tcpConnector: network,
    udpSocketFactory: network,
    signal: new AbortController().signal,
  });

  expect(host.identity).toEqual({
    sysDescr: 'EPSON Built-in',
    macAddresses: ['00:00:5E:00:53:1F'],
    ieee1284Id: IEEE_1284_ID,
  });
});
