/** The client's end of a connection, as a simulated service sees it. */
export type TcpPeer = {
  send(data: Uint8Array): void;
  close(): void;
  reset(): void;
};

export type TcpSession = {
  /** A returned promise keeps the client's write pending, like a full receive buffer. */
  receive(data: Uint8Array): void | Promise<void>;
  /** Called when the client closes the connection. */
  end?(): void;
};

export type TcpService = (peer: TcpPeer) => TcpSession;

/** Returns the reply to `query`, or null to stay silent. */
export type UdpService = (query: Uint8Array) => Uint8Array | null;

/** Services are keyed by port. */
export interface SimulatedHost {
  ip: string;
  isPoweredOn: boolean;
  tcpServices: Partial<Record<number, TcpService>>;
  udpServices: Partial<Record<number, UdpService>>;
}
