import type { TcpSocket } from '../../device/tcpConnector';
import { concatBytes, countBytes } from '../bytes';
import {
  createCancellationError,
  PrintError,
  throwIfCancelled,
} from '../printError';
import type { TransferOptions } from './transfer';

export const SEND_TIMEOUT_MS = 10 * 60 * 1000;
const CONNECT_TIMEOUT_MS = 4000;
const WRITE_SIZE_BYTES = 16 * 1024;
const MAX_REPLY_BYTES = 1024 * 1024;

/** Runs `operation` on a new connection, and closes the connection afterwards. */
export async function withConnection<Result>(
  options: TransferOptions,
  operation: (connection: PrinterConnection) => Promise<Result>,
): Promise<Result> {
  throwIfCancelled(options.signal);
  const connection = new PrinterConnection(options);
  const handleAbort = () => connection.fail(createCancellationError());
  const timer = setTimeout(
    () =>
      connection.fail(
        new PrintError(
          'timedOut',
          `The transfer exceeded ${SEND_TIMEOUT_MS} ms`,
        ),
      ),
    SEND_TIMEOUT_MS,
  );
  options.signal.addEventListener('abort', handleAbort);
  try {
    await connection.open();
    return await operation(connection);
  } finally {
    clearTimeout(timer);
    options.signal.removeEventListener('abort', handleAbort);
    connection.close();
  }
}

/**
 * A TCP connection with awaitable reads, for one operation at a time. After a timeout,
 * a cancellation or a reset, the pending operation and all later ones reject with a PrintError.
 */
export class PrinterConnection {
  private readonly options: TransferOptions;
  private socket: TcpSocket | null = null;
  private receivedBytes: Uint8Array = new Uint8Array(0);
  private failure: PrintError | null = null;
  private isEnded = false;
  private notifyWaiter = () => {};

  constructor(options: TransferOptions) {
    this.options = options;
  }

  async open(): Promise<void> {
    const { tcpConnector, host, port } = this.options;
    tcpConnector
      .connect({
        host,
        port,
        timeoutMs: CONNECT_TIMEOUT_MS,
        onData: data => this.receive(data),
        onClose: error => this.handleClose(error),
      })
      .then(
        socket => {
          this.socket = socket;
          if (this.failure) {
            socket.close();
          }
          this.notifyWaiter();
        },
        (error: Error) =>
          this.fail(new PrintError('notReachable', error.message)),
      );
    await this.waitUntil(() => this.socket !== null);
  }

  async write(data: Uint8Array): Promise<void> {
    this.throwIfFailed();
    let isWritten = false;
    this.socket?.write(data).then(
      () => {
        isWritten = true;
        this.notifyWaiter();
      },
      (error: Error) => this.handleClose(error),
    );
    await this.waitUntil(() => isWritten);
  }

  /** Writes a job's data in slices, and reports progress after each. */
  async writeJob(chunks: Uint8Array[]): Promise<void> {
    const totalByteCount = countBytes(chunks);
    let writtenByteCount = 0;
    for (const chunk of chunks) {
      for (let offset = 0; offset < chunk.length; offset += WRITE_SIZE_BYTES) {
        const slice = chunk.subarray(offset, offset + WRITE_SIZE_BYTES);
        await this.write(slice);
        writtenByteCount += slice.length;
        this.options.onProgress?.(writtenByteCount / totalByteCount);
      }
    }
  }

  /**
   * Passes the received bytes to `parse` until it returns a value, then discards them.
   * Resolves to null after `timeoutMs`, and keeps the bytes.
   */
  async readReply<Reply>(
    parse: (bytes: Uint8Array) => Reply | null,
    timeoutMs = SEND_TIMEOUT_MS,
  ): Promise<Reply | null> {
    let reply: Reply | null = null;
    const isParsed = await this.waitUntil(() => {
      reply = parse(this.receivedBytes);
      return reply !== null;
    }, timeoutMs);
    if (isParsed) {
      this.takeReceivedBytes();
    }
    return reply;
  }

  takeReceivedBytes(): Uint8Array {
    const bytes = this.receivedBytes;
    this.receivedBytes = new Uint8Array(0);
    return bytes;
  }

  /** Resolves when the peer closes the connection normally, or after `timeoutMs`. */
  async waitForEnd(timeoutMs = SEND_TIMEOUT_MS): Promise<void> {
    await this.waitUntil(() => this.isEnded, timeoutMs);
  }

  /** Keeps the connection idle for `durationMs`. */
  async pause(durationMs: number): Promise<void> {
    await this.waitUntil(() => false, durationMs);
  }

  /** True when the peer has closed the connection normally. */
  get hasEnded(): boolean {
    return this.isEnded;
  }

  fail(error: PrintError): void {
    this.failure ??= error;
    this.notifyWaiter();
  }

  close(): void {
    this.socket?.close();
  }

  private receive(data: Uint8Array): void {
    if (this.receivedBytes.length + data.length > MAX_REPLY_BYTES) {
      this.fail(
        new PrintError(
          'invalidReply',
          `The reply exceeded ${MAX_REPLY_BYTES} bytes`,
        ),
      );
      return;
    }
    this.receivedBytes = concatBytes([this.receivedBytes, data]);
    this.notifyWaiter();
  }

  private handleClose(error?: Error): void {
    this.isEnded = !error;
    this.fail(
      new PrintError(
        'connectionLost',
        error?.message ?? 'The peer closed the connection',
      ),
    );
  }

  private throwIfFailed(): void {
    if (this.failure) {
      throw this.failure;
    }
  }

  /** Resolves to false after `timeoutMs`. A reply that precedes a close is still delivered. */
  private async waitUntil(
    isSatisfied: () => boolean,
    timeoutMs = SEND_TIMEOUT_MS,
  ): Promise<boolean> {
    let isTimedOut = false;
    const timer = setTimeout(() => {
      isTimedOut = true;
      this.notifyWaiter();
    }, timeoutMs);
    try {
      while (!isSatisfied()) {
        this.throwIfFailed();
        if (isTimedOut) {
          return false;
        }
        await new Promise<void>(resolve => {
          this.notifyWaiter = resolve;
        });
      }
      return true;
    } finally {
      clearTimeout(timer);
    }
  }
}
