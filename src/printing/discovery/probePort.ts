import {
  TcpConnectError,
  type TcpConnectFailure,
  type TcpConnectOptions,
  type TcpEndpoint,
} from '../../device/tcpConnector';

const PROBE_TIMEOUT_MS = 1000;

/** A TCP connector whose sockets have no write method, so a probe cannot print stray text. */
export interface ProbeConnector {
  connect(options: TcpConnectOptions): Promise<{ close(): void }>;
}

export type ProbeResult = 'open' | TcpConnectFailure;

export async function probePort(
  connector: ProbeConnector,
  endpoint: TcpEndpoint,
): Promise<ProbeResult> {
  try {
    const socket = await connector.connect({
      ...endpoint,
      timeoutMs: PROBE_TIMEOUT_MS,
    });
    socket.close();
    return 'open';
  } catch (error) {
    if (error instanceof TcpConnectError) {
      return error.failure;
    }
    throw error;
  }
}
