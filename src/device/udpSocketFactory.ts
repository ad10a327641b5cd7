export type Datagram = {
  /** The destination of a sent datagram, or the source of a received one. */
  host: string;
  port: number;
  data: Uint8Array;
};

export interface UdpSocket {
  /** Sends without confirmation. A failed send is equivalent to a lost datagram. */
  send(datagram: Datagram): void;
  close(): void;
}

export interface UdpSocketFactory {
  /** Opens a socket that is bound to an ephemeral port and may send broadcasts. */
  open(onDatagram: (datagram: Datagram) => void): Promise<UdpSocket>;
}
