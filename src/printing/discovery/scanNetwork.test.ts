import { InMemoryNetwork } from '../../../dev/printerSimulator/inMemoryNetwork';
import {
  createFactoryPrinters,
  createStarReceiptPrinter,
  createUnknownHost,
} from '../../../dev/printerSimulator/printers';
import { LOCAL_NETWORK, runUntilSettled } from '../../../test/printers/jobs';
import { getScanRange } from './ipv4';
import { inspectHost, PROBE_CONCURRENCY, scanNetwork } from './scanNetwork';

const EXPECTED_HOSTS = [
  ['192.0.2.21', '00:00:5E:00:53:15', 'receipt', [9100]],
  ['192.0.2.22', '00:00:5E:00:53:16', 'receipt', [9100]],
  ['192.0.2.31', '00:00:5E:00:53:1F', 'dotMatrix', [515, 9100]],
  ['192.0.2.40', '00:00:5E:00:53:28', 'label', [515, 9100]],
  ['192.0.2.45', '00:00:5E:00:53:2D', 'a4', [515, 631, 9100]],
  ['192.0.2.57', '00:00:5E:00:53:39', null, [9100]],
];

jest.useFakeTimers();

function createNetwork(
  hosts = [
    ...Object.values(createFactoryPrinters()),
    createStarReceiptPrinter(),
  ],
) {
  return new InMemoryNetwork(hosts);
}

function getSocketOptions(network) {
  return {
    tcpConnector: network,
    udpSocketFactory: network,
    signal: new AbortController().signal,
  };
}

async function runScan(network, overrides = {}) {
  const onHosts = jest.fn();
  const options = { ...getSocketOptions(network), onHosts, ...overrides };
  const outcome = await runUntilSettled(
    scanNetwork(getScanRange(LOCAL_NETWORK), options),
  );
  const hosts = (onHosts.mock.lastCall?.[0] ?? []).map(
    ({ ip, identity, guess, openPorts }) => [
      ip,
      identity.macAddresses?.[0],
      guess.type,
      openPorts,
    ],
  );
  return { outcome, hosts };
}

test('finds each printer with its MAC address, type and ports', async () => {
  expect(await runScan(createNetwork())).toEqual({
    outcome: 'completed',
    hosts: EXPECTED_HOSTS,
  });
});

test('finds the same printers without broadcasts', async () => {
  const network = createNetwork();
  network.allowsBroadcast = false;
  expect((await runScan(network)).hosts).toEqual(EXPECTED_HOSTS);
});

test('sends bytes only to the UDP ports of the discovery protocols', async () => {
  const network = createNetwork();
  const destinations = new Set();
  network.onPacket = ({ protocol, port }) =>
    destinations.add(`${protocol}:${port}`);

  await runScan(network);

  expect(destinations).toEqual(new Set(['udp:161', 'udp:3289', 'udp:22222']));
});

test('reports a printer before the first probe has finished', async () => {
  const events = [];
  await runScan(createNetwork(), {
    onHosts: hosts => hosts.length > 0 && events.push('host'),
    onProgress: () => events.push('probe'),
  });
  expect(events[0]).toBe('host');
});

test('lists a host that answers no discovery protocol, without a MAC address or type', async () => {
  const host = createUnknownHost();
  delete host.udpServices[161];
  expect((await runScan(createNetwork([host]))).hosts).toEqual([
    ['192.0.2.57', undefined, null, [9100]],
  ]);
});

test('omits an SNMP device that has no print port', async () => {
  const host = createUnknownHost();
  delete host.tcpServices[9100];
  expect((await runScan(createNetwork([host]))).hosts).toEqual([]);
});

test('keeps the number of simultaneous probes within the limit', async () => {
  const network = createNetwork();
  let activeCount = 0;
  let maxActiveCount = 0;
  function connect(options) {
    maxActiveCount = Math.max(maxActiveCount, ++activeCount);
    return network.connect(options).finally(() => activeCount--);
  }

  await runScan(network, { tcpConnector: { connect } });

  expect(maxActiveCount).toBe(PROBE_CONCURRENCY);
});

function runStoppedScan(onProgress = () => {}) {
  const controller = new AbortController();
  return runScan(createNetwork(), {
    signal: controller.signal,
    onProgress() {
      onProgress();
      controller.abort();
    },
  });
}

test('an aborted scan ends as stopped', async () => {
  expect((await runStoppedScan()).outcome).toBe('stopped');
});

test('reports no progress after it is stopped', async () => {
  const onProgress = jest.fn();
  await runStoppedScan(onProgress);
  expect(onProgress).toHaveBeenCalledTimes(1);
});

test('closes every socket', async () => {
  const network = createNetwork();
  await runScan(network);
  expect(network.openSocketCount).toBe(0);
});

test('reports a denied permission', async () => {
  const network = createNetwork();
  network.isPermissionDenied = true;
  expect((await runScan(network)).outcome).toBe('permissionDenied');
});

test('an empty network is not a denied permission', async () => {
  expect((await runScan(createNetwork([]))).outcome).toBe('completed');
});

test('inspectHost identifies one address', async () => {
  const host = await runUntilSettled(
    inspectHost('192.0.2.40', getSocketOptions(createNetwork())),
  );
  expect(host).toMatchObject({
    openPorts: [515, 9100],
    guess: { modelName: 'GoDEX G500' },
  });
});
