import UdpSockets from 'react-native-udp';
import type {
  Datagram,
  UdpSocket,
  UdpSocketFactory,
} from '../udpSocketFactory';

export const nativeUdpSocketFactory: UdpSocketFactory = { open };

function open(onDatagram: (datagram: Datagram) => void): Promise<UdpSocket> {
  return new Promise((resolve, reject) => {
    const socket = UdpSockets.createSocket({ type: 'udp4' });
    let isClosed = false;

    function send({ host, port, data }: Datagram) {
      if (!isClosed) {
        // The library treats `length` as an end index, which is correct only with offset 0.
        socket.send(data, 0, data.length, port, host);
      }
    }

    function close() {
      if (!isClosed) {
        isClosed = true;
        socket.close();
      }
    }

    socket.on(
      'message',
      (data: Uint8Array, source: { address: string; port: number }) =>
        onDatagram({
          host: source.address,
          port: source.port,
          data: new Uint8Array(data),
        }),
    );
    // Rejects a failed bind. The listener stays registered because failed sends are also
    // emitted as errors, and an error without a listener is thrown.
    socket.on('error', reject);
    socket.once('listening', () => {
      socket.setBroadcast(true);
      resolve({ send, close });
    });
    socket.bind(0);
  });
}
