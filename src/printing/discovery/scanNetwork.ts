import type { TcpEndpoint } from '../../device/tcpConnector';
import type { UdpSocketFactory } from '../../device/udpSocketFactory';
import { DEFAULT_PORTS } from '../../models/printer';
import { sleep } from '../sleep';
import { classifyPrinter, type PrinterGuess } from './classifyPrinter';
import type { HostIdentity } from './identity';
import { IdentityQuerier } from './identityQuerier';
import { parseIpv4, type ScanRange } from './ipv4';
import { probePort, type ProbeConnector } from './probePort';

/** Below N_THREADS in patches/react-native-tcp-socket, so threads remain for closing sockets. */
export const PROBE_CONCURRENCY = 64;
const PRINT_PORTS = Object.values(DEFAULT_PORTS);
const LATE_REPLY_TIMEOUT_MS = 600;

export type DiscoveredHost = {
  ip: string;
  identity: HostIdentity;
  openPorts: number[];
  guess: PrinterGuess;
};

export type ScanOptions = {
  tcpConnector: ProbeConnector;
  udpSocketFactory: UdpSocketFactory;
  signal: AbortSignal;
  /** Receives all printers and hosts with an open print port found so far, in address order. */
  onHosts: (hosts: DiscoveredHost[]) => void;
  /** Reports the fraction of probes that have finished, from 0 to 1. */
  onProgress?: (fraction: number) => void;
};

export type ScanOutcome = 'completed' | 'stopped' | 'permissionDenied';

/** Identifies the hosts in `range` over UDP, and probes their print ports without sending data. */
export function scanNetwork(
  range: ScanRange,
  options: ScanOptions,
): Promise<ScanOutcome> {
  return new Scan(options).run(range.hosts, querier =>
    querier.queryRange(range),
  );
}

/** Scans the single address `ip`, which can be outside the phone's subnet. */
export async function inspectHost(
  ip: string,
  options: Omit<ScanOptions, 'onHosts'>,
): Promise<DiscoveredHost> {
  const scan = new Scan({ ...options, onHosts: () => {} });
  await scan.run([ip], querier => querier.queryHosts([ip]));
  return scan.getHost(ip);
}

class Scan {
  private readonly options: ScanOptions;
  private readonly querier: IdentityQuerier;
  private readonly hosts = new Map<string, DiscoveredHost>();
  private pendingProbes: TcpEndpoint[] = [];
  private probeCount = 0;
  private finishedProbeCount = 0;
  private noRouteCount = 0;

  constructor(options: ScanOptions) {
    this.options = options;
    this.querier = new IdentityQuerier(
      options.udpSocketFactory,
      (ip, identity) => this.handleIdentity(ip, identity),
    );
  }

  async run(
    addresses: string[],
    sendQueries: (querier: IdentityQuerier) => Promise<void>,
  ): Promise<ScanOutcome> {
    const { signal } = this.options;
    this.pendingProbes = addresses.flatMap(host =>
      PRINT_PORTS.map(port => ({ host, port })),
    );
    this.probeCount = this.pendingProbes.length;
    const closeQuerier = () => this.querier.close();
    signal.addEventListener('abort', closeQuerier);
    try {
      await sendQueries(this.querier);
      await Promise.all(
        Array.from({ length: PROBE_CONCURRENCY }, () => this.runProbes()),
      );
      await sleep(LATE_REPLY_TIMEOUT_MS, signal);
    } finally {
      signal.removeEventListener('abort', closeQuerier);
      closeQuerier();
    }
    if (signal.aborted) {
      return 'stopped';
    }
    // Neither platform can be asked for the permission's state. When it is denied, no probe has a route.
    return this.probeCount > 0 && this.noRouteCount === this.probeCount
      ? 'permissionDenied'
      : 'completed';
  }

  getHost(ip: string): DiscoveredHost {
    return (
      this.hosts.get(ip) ?? {
        ip,
        identity: {},
        openPorts: [],
        guess: classifyPrinter({}),
      }
    );
  }

  private async runProbes(): Promise<void> {
    const { tcpConnector, signal, onProgress } = this.options;
    for (
      let probe = this.pendingProbes.shift();
      probe && !signal.aborted;
      probe = this.pendingProbes.shift()
    ) {
      const result = await probePort(tcpConnector, probe);
      if (signal.aborted) {
        return;
      }
      if (result === 'open') {
        await this.handleOpenPort(probe);
      } else if (result === 'noRoute') {
        this.noRouteCount++;
      }
      onProgress?.(++this.finishedProbeCount / this.probeCount);
    }
  }

  private async handleOpenPort({ host: ip, port }: TcpEndpoint): Promise<void> {
    const host = this.getHost(ip);
    this.updateHost({
      ...host,
      openPorts: [...host.openPorts, port].sort(
        (first, second) => first - second,
      ),
    });
    if (host.openPorts.length === 0 && !host.identity.macAddresses?.length) {
      // The first queries or their replies may have been lost.
      await this.querier.queryHosts([ip]);
    }
  }

  private handleIdentity(ip: string, identity: HostIdentity): void {
    if (!this.hosts.has(ip)) {
      // A host that answers is probed next, so its ports are known when the user selects it.
      this.pendingProbes = [
        ...this.pendingProbes.filter(probe => probe.host === ip),
        ...this.pendingProbes.filter(probe => probe.host !== ip),
      ];
    }
    this.updateHost({
      ...this.getHost(ip),
      identity,
      guess: classifyPrinter(identity),
    });
  }

  private updateHost(host: DiscoveredHost): void {
    this.hosts.set(host.ip, host);
    this.options.onHosts(
      [...this.hosts.values()]
        .filter(
          ({ openPorts, guess }) => openPorts.length > 0 || guess.type !== null,
        )
        .sort((first, second) => parseIpv4(first.ip) - parseIpv4(second.ip)),
    );
  }
}
