import {
  TcpConnectError,
  type TcpConnectOptions,
  type TcpConnector,
  type TcpSocket,
} from '../../src/device/tcpConnector';
import type {
  Datagram,
  UdpSocket,
  UdpSocketFactory,
} from '../../src/device/udpSocketFactory';
import { sleep } from '../../src/printing/sleep';
import type { SimulatedHost, TcpService } from './simulatedHost';

export type Packet = Datagram & { protocol: 'tcp' | 'udp' };

/** A LAN that exists only in memory. It implements the app's socket interfaces and opens no socket. */
export class InMemoryNetwork implements TcpConnector, UdpSocketFactory {
  readonly hosts: SimulatedHost[];
  latencyMs = 2;
  isPermissionDenied = false;
  /** False on an iPhone whose app lacks the multicast entitlement. */
  allowsBroadcast = true;
  openSocketCount = 0;
  /** Receives everything that the app sends, whether or not a host listens. */
  onPacket?: (packet: Packet) => void;

  constructor(hosts: SimulatedHost[]) {
    this.hosts = hosts;
  }

  async connect(options: TcpConnectOptions): Promise<TcpSocket> {
    if (this.isPermissionDenied) {
      throw new TcpConnectError('noRoute', options, 'No route to host');
    }
    const host = this.hosts.find(
      ({ ip, isPoweredOn }) => isPoweredOn && ip === options.host,
    );
    await sleep(host ? this.latencyMs : options.timeoutMs);
    const service = host?.tcpServices[options.port];
    if (!host || !service) {
      throw new TcpConnectError(
        'refusedOrTimedOut',
        options,
        host ? 'Connection refused' : 'Timed out',
      );
    }
    return this.openConnection(host, service, options);
  }

  async open(onDatagram: (datagram: Datagram) => void): Promise<UdpSocket> {
    let isOpen = true;
    this.openSocketCount++;
    return {
      send: query => {
        this.onPacket?.({ ...query, protocol: 'udp' });
        for (const host of this.getRecipients(query.host)) {
          const data = host.udpServices[query.port]?.(query.data);
          if (data) {
            setTimeout(
              () =>
                isOpen && onDatagram({ host: host.ip, port: query.port, data }),
              this.latencyMs,
            );
          }
        }
      },
      close: () => {
        this.openSocketCount -= isOpen ? 1 : 0;
        isOpen = false;
      },
    };
  }

  private getRecipients(address: string): SimulatedHost[] {
    const isBroadcast = this.allowsBroadcast && address.endsWith('.255');
    return this.isPermissionDenied
      ? []
      : this.hosts.filter(
          host => host.isPoweredOn && (isBroadcast || host.ip === address),
        );
  }

  private openConnection(
    host: SimulatedHost,
    service: TcpService,
    options: TcpConnectOptions,
  ): TcpSocket {
    let isOpen = true;
    this.openSocketCount++;
    const close = () => {
      this.openSocketCount -= isOpen ? 1 : 0;
      isOpen = false;
    };
    const deliverEvent = (event: () => void) => {
      setTimeout(() => isOpen && event(), this.latencyMs);
    };
    const closeFromHost = (error?: Error) =>
      deliverEvent(() => {
        close();
        options.onClose?.(error);
      });
    const session = service({
      send: data => deliverEvent(() => options.onData?.(data)),
      close: () => closeFromHost(),
      reset: () => closeFromHost(new Error('Connection reset by peer')),
    });

    return {
      write: async data => {
        this.onPacket?.({
          protocol: 'tcp',
          host: options.host,
          port: options.port,
          data,
        });
        await sleep(this.latencyMs);
        if (!isOpen || !host.isPoweredOn) {
          throw new Error(
            `The connection to ${options.host}:${options.port} is closed`,
          );
        }
        await session.receive(data);
      },
      close: () => {
        if (isOpen) {
          close();
          session.end?.();
        }
      },
    };
  }
}
