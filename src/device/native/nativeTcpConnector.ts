import TcpSockets from 'react-native-tcp-socket';
import {
  TcpConnectError,
  type TcpConnectOptions,
  type TcpConnector,
  type TcpSocket,
} from '../tcpConnector';

// The library passes on only the platform's message: errno names on Android, strerror text on iOS.
const NO_ROUTE_MESSAGE =
  /EHOSTUNREACH|EPERM|EACCES|No route to host|not permitted/i;

export const nativeTcpConnector: TcpConnector = { connect };

function connect(options: TcpConnectOptions): Promise<TcpSocket> {
  const { host, port, timeoutMs, onData, onClose } = options;
  return new Promise((resolve, reject) => {
    let state: 'connecting' | 'open' | 'closed' = 'connecting';
    const socket = new TcpSockets.Socket();

    function write(data: Uint8Array): Promise<void> {
      return new Promise((resolveWrite, rejectWrite) => {
        // On Android, writing to a socket that the peer has ended throws in native code.
        if (state !== 'open') {
          rejectWrite(new Error(`The socket to ${host}:${port} is closed`));
          return;
        }
        socket.write(data, undefined, error =>
          error ? rejectWrite(error) : resolveWrite(),
        );
      });
    }

    function close() {
      state = 'closed';
      socket.destroy();
    }

    function handleDisconnect(error?: Error) {
      const previousState = state;
      state = 'closed';
      if (previousState === 'open') {
        onClose?.(error);
      } else if (previousState === 'connecting') {
        const detail = error?.message ?? 'closed by the peer';
        const failure = NO_ROUTE_MESSAGE.test(detail)
          ? 'noRoute'
          : 'refusedOrTimedOut';
        reject(new TcpConnectError(failure, options, detail));
      }
    }

    socket.on('data', data => {
      if (typeof data !== 'string') {
        onData?.(new Uint8Array(data));
      }
    });
    socket.on('error', handleDisconnect);
    socket.on('end', () => handleDisconnect());
    socket.on('close', () => handleDisconnect());
    // The `interface: 'wifi'` option is not used: it leaks a network callback per socket on Android.
    socket.connect({ host, port, connectTimeout: timeoutMs }, () => {
      // Android starts reading before it reports the connection, so the peer's close can come first.
      if (state === 'closed') {
        socket.destroy();
        return;
      }
      state = 'open';
      resolve({ write, close });
    });
  });
}
