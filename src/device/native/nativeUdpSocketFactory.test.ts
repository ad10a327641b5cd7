// The library's JavaScript runs unmocked. Only its native module is replaced.
import { DeviceEventEmitter, NativeModules } from 'react-native';

const nativeModule = {
  createSocket: jest.fn(),
  bind: jest.fn(),
  setBroadcast: jest.fn(),
  send: jest.fn(),
  close: jest.fn(),
};
NativeModules.UdpSockets = nativeModule;
const { nativeUdpSocketFactory } = require('./nativeUdpSocketFactory');

const DATAGRAM = {
  host: '192.0.2.255',
  port: 161,
  data: Uint8Array.of(1, 2, 3, 4).subarray(1),
};

beforeEach(() => {
  jest.clearAllMocks();
  // The library logs every call in development builds.
  jest.spyOn(console, 'log').mockImplementation();
});

function completeBind(error = null) {
  nativeModule.bind.mock.lastCall.at(-1)(error, {
    address: '0.0.0.0',
    port: 50000,
  });
}

function openSocket(onDatagram = jest.fn()) {
  const opening = nativeUdpSocketFactory.open(onDatagram);
  completeBind();
  return opening;
}

test('enables broadcasts once the socket is bound', async () => {
  await openSocket();
  expect(nativeModule.setBroadcast.mock.lastCall[1]).toBe(true);
});

test('a failed bind rejects', async () => {
  const opening = nativeUdpSocketFactory.open(jest.fn());
  completeBind('Too many open files');
  await expect(opening).rejects.toThrow('Too many open files');
});

test('sends exactly the datagram', async () => {
  (await openSocket()).send(DATAGRAM);
  expect(nativeModule.send.mock.lastCall.slice(1, 4)).toEqual([
    'AgME',
    161,
    '192.0.2.255',
  ]);
});

test('a failed send does not throw', async () => {
  (await openSocket()).send(DATAGRAM);
  expect(() =>
    nativeModule.send.mock.lastCall.at(-1)('No route to host'),
  ).not.toThrow();
});

test('a closed socket sends nothing', async () => {
  const socket = await openSocket();
  socket.close();
  socket.send(DATAGRAM);
  expect(nativeModule.send).not.toHaveBeenCalled();
});

test('reports a datagram with its source', async () => {
  const onDatagram = jest.fn();
  await openSocket(onDatagram);

  const [socketId] = nativeModule.createSocket.mock.lastCall;
  DeviceEventEmitter.emit(`udp-${socketId}-data`, {
    data: 'AQI=',
    address: '192.0.2.21',
    port: 161,
  });

  expect(onDatagram).toHaveBeenCalledWith({
    host: '192.0.2.21',
    port: 161,
    data: Uint8Array.of(1, 2),
  });
});
