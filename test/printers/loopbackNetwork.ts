import dgram from 'node:dgram';
import { once } from 'node:events';
import net from 'node:net';
import type {
  SimulatedHost,
  TcpService,
  UdpService,
} from '../../dev/printerSimulator/simulatedHost';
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

export const LOOPBACK_ADDRESS = '127.0.0.1';

type Route = {
  protocol: 'tcp' | 'udp';
  host: string;
  port: number;
  localPort: number;
};

/**
 * The app's socket interfaces on Node's real sockets. Each simulated address and port is
 * routed to a port of 127.0.0.1 that the test opened. Nothing is sent to any other address.
 */
export class LoopbackNetwork implements TcpConnector, UdpSocketFactory {
  private readonly routes: Route[] = [];
  private readonly cleanups: (() => void)[] = [];

  addRoute(route: Route): void {
    this.routes.push(route);
  }

  async listen(
    host: string,
    port: number,
    onConnection: (socket: net.Socket) => void,
    options: net.ServerOpts = {},
  ) {
    const server = net.createServer(options, socket => {
      this.cleanups.push(() => socket.destroy());
      socket.on('error', () => socket.destroy());
      onConnection(socket);
    });
    await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
    this.cleanups.push(() => server.close());
    this.addRoute({
      protocol: 'tcp',
      host,
      port,
      localPort: (server.address() as net.AddressInfo).port,
    });
  }

  async serveHost({
    ip,
    tcpServices,
    udpServices,
  }: SimulatedHost): Promise<void> {
    for (const [port, service] of Object.entries(tcpServices)) {
      await this.listen(ip, Number(port), socket =>
        serveConnection(socket, service),
      );
    }
    for (const [port, service] of Object.entries(udpServices)) {
      await this.serveDatagrams(ip, Number(port), service);
    }
  }

  async connect(options: TcpConnectOptions): Promise<TcpSocket> {
    const route = this.findRoute('tcp', options);
    if (!route) {
      throw new TcpConnectError(
        'refusedOrTimedOut',
        options,
        'no loopback route',
      );
    }
    const socket = net.connect(route.localPort, LOOPBACK_ADDRESS);
    await once(socket, 'connect');
    let socketError;
    socket.on('data', data => options.onData?.(new Uint8Array(data)));
    socket.on('error', error => (socketError = error));
    socket.on('close', () => options.onClose?.(socketError));
    return {
      write: data =>
        new Promise((resolve, reject) =>
          socket.write(data, error => (error ? reject(error) : resolve())),
        ),
      // Like the phone library, this has no half-close.
      close: () => socket.removeAllListeners('close').destroy(),
    };
  }

  async open(onDatagram: (datagram: Datagram) => void): Promise<UdpSocket> {
    const socket = await bindUdpSocket();
    socket.on('message', (data, source) => {
      const route = this.routes.find(
        ({ protocol, localPort }) =>
          protocol === 'udp' && localPort === source.port,
      );
      if (route) {
        onDatagram({
          host: route.host,
          port: route.port,
          data: new Uint8Array(data),
        });
      }
    });
    return {
      send: datagram => {
        const route = this.findRoute('udp', datagram);
        if (route) {
          socket.send(datagram.data, route.localPort, LOOPBACK_ADDRESS);
        }
      },
      close: () => socket.close(),
    };
  }

  close(): void {
    this.cleanups.splice(0).forEach(cleanup => cleanup());
  }

  private findRoute(
    protocol: Route['protocol'],
    { host, port }: { host: string; port: number },
  ) {
    return this.routes.find(
      route =>
        route.protocol === protocol &&
        route.host === host &&
        route.port === port,
    );
  }

  private async serveDatagrams(
    host: string,
    port: number,
    service: UdpService,
  ): Promise<void> {
    const socket = await bindUdpSocket();
    socket.on('message', (query, source) => {
      const reply = service(new Uint8Array(query));
      if (reply) {
        socket.send(reply, source.port, LOOPBACK_ADDRESS);
      }
    });
    this.cleanups.push(() => socket.close());
    this.addRoute({
      protocol: 'udp',
      host,
      port,
      localPort: socket.address().port,
    });
  }
}

export async function bindUdpSocket(): Promise<dgram.Socket> {
  const socket = dgram.createSocket('udp4');
  await once(socket.bind(0, LOOPBACK_ADDRESS), 'listening');
  return socket;
}

/** Connects `socket` to a simulated service. */
function serveConnection(socket: net.Socket, service: TcpService): void {
  const session = service({
    send: data => {
      socket.write(data);
    },
    close: () => socket.end(),
    reset: () => socket.resetAndDestroy(),
  });
  socket.on('data', async data => {
    socket.pause();
    await session.receive(new Uint8Array(data));
    socket.resume();
  });
  socket.on('end', () => session.end?.());
}
