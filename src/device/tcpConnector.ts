export type TcpEndpoint = { host: string; port: number };

export type TcpConnectOptions = TcpEndpoint & {
  /** iOS truncates the value to whole seconds, so pass a multiple of 1000. */
  timeoutMs: number;
  onData?: (data: Uint8Array) => void;
  /** Called at most once, when the peer closes the connection or it fails. */
  onClose?: (error?: Error) => void;
};

export interface TcpSocket {
  /** Resolves when the operating system has buffered `data`, not when the peer has read it. */
  write(data: Uint8Array): Promise<void>;
  /** Closes both directions. Data that the peer has not read yet can be lost. */
  close(): void;
}

export interface TcpConnector {
  /** Rejects with a `TcpConnectError`. */
  connect(options: TcpConnectOptions): Promise<TcpSocket>;
}

/**
 * `noRoute` is how both platforms report a denied local-network permission.
 * A single absent host can also cause it.
 */
export type TcpConnectFailure = 'noRoute' | 'refusedOrTimedOut';

export class TcpConnectError extends Error {
  readonly failure: TcpConnectFailure;

  constructor(
    failure: TcpConnectFailure,
    { host, port }: TcpEndpoint,
    detail: string,
  ) {
    super(`Connecting to ${host}:${port} failed: ${detail}`);
    this.failure = failure;
  }
}
