import type {
  Datagram,
  UdpSocket,
  UdpSocketFactory,
} from '../../device/udpSocketFactory';
import { sleep } from '../sleep';
import { epsonEnpc } from './epsonEnpc';
import { mergeIdentities, type HostIdentity } from './identity';
import type { ScanRange } from './ipv4';
import { snmp } from './snmp';
import { starSdp } from './starSdp';

const IDENTITY_PROTOCOLS = [snmp, epsonEnpc, starSdp];
const HOSTS_PER_SOCKET = 32;
const BATCH_INTERVAL_MS = 40;

/** Receives everything known about `host` after each of its replies. */
export type IdentityListener = (host: string, identity: HostIdentity) => void;

/** Sends the queries of all discovery protocols, and merges the replies per host. */
export class IdentityQuerier {
  private readonly udpSocketFactory: UdpSocketFactory;
  private readonly onIdentity: IdentityListener;
  private readonly sockets: UdpSocket[] = [];
  private readonly identities = new Map<string, HostIdentity>();
  private isClosed = false;

  constructor(
    udpSocketFactory: UdpSocketFactory,
    onIdentity: IdentityListener,
  ) {
    this.udpSocketFactory = udpSocketFactory;
    this.onIdentity = onIdentity;
  }

  /**
   * Queries by broadcast, then by unicast because iOS allows broadcasts only with an
   * entitlement. The broadcast and each batch use separate sockets, so a failed send or
   * datagrams that wait for ARP cannot stall the other queries.
   */
  async queryRange({ broadcastAddress, hosts }: ScanRange): Promise<void> {
    await this.queryHosts([broadcastAddress]);
    for (
      let start = 0;
      start < hosts.length && !this.isClosed;
      start += HOSTS_PER_SOCKET
    ) {
      await this.queryHosts(hosts.slice(start, start + HOSTS_PER_SOCKET));
      await sleep(BATCH_INTERVAL_MS);
    }
  }

  /** Resolves when the queries are sent. Replies are reported until `close` is called. */
  async queryHosts(hosts: string[]): Promise<void> {
    const answeredEndpoints = new Set<string>();
    const socket: UdpSocket = await this.udpSocketFactory.open(datagram =>
      this.handleReply(datagram, socket, answeredEndpoints),
    );
    if (this.isClosed) {
      socket.close();
      return;
    }
    this.sockets.push(socket);
    for (const host of hosts) {
      IDENTITY_PROTOCOLS.forEach(({ port, initialQuery }) =>
        socket.send({ host, port, data: initialQuery }),
      );
    }
  }

  close(): void {
    this.isClosed = true;
    this.sockets.splice(0).forEach(socket => socket.close());
  }

  /** The protocol is recognised by content, because some agents reply from another port. */
  private handleReply(
    { host, data }: Datagram,
    socket: UdpSocket,
    answeredEndpoints: Set<string>,
  ): void {
    for (const { port, parseReply, followUpQueries } of IDENTITY_PROTOCOLS) {
      const update = parseReply(data);
      if (!update || this.isClosed) {
        continue;
      }
      if (!answeredEndpoints.has(`${host}:${port}`)) {
        answeredEndpoints.add(`${host}:${port}`);
        followUpQueries.forEach(query =>
          socket.send({ host, port, data: query }),
        );
      }
      const identity = mergeIdentities(this.identities.get(host) ?? {}, update);
      this.identities.set(host, identity);
      this.onIdentity(host, identity);
    }
  }
}
