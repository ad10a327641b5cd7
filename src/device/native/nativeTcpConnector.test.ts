// The library's JavaScript runs unmocked. Only its native module is replaced.
import { readFileSync } from 'node:fs';
import { DeviceEventEmitter, NativeModules } from 'react-native';
import { PROBE_CONCURRENCY } from '../../printing/discovery/scanNetwork';

const nativeModule = {
  connect: jest.fn(),
  write: jest.fn(),
  end: jest.fn(),
  destroy: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.TcpSockets = nativeModule;
const { nativeTcpConnector } = require('./nativeTcpConnector');

const OPTIONS = { host: '192.0.2.21', port: 9100, timeoutMs: 1000 };

beforeEach(() => jest.clearAllMocks());

function emitNativeEvent(name: string, event = {}) {
  DeviceEventEmitter.emit(name, {
    id: nativeModule.connect.mock.lastCall[0],
    ...event,
  });
}

function connectSocket(overrides = {}) {
  const connecting = nativeTcpConnector.connect({ ...OPTIONS, ...overrides });
  emitNativeEvent('connect', { connection: {} });
  return connecting;
}

test('connects with a timeout and without an interface', async () => {
  await connectSocket();
  expect(nativeModule.connect.mock.lastCall[3]).toEqual({
    host: '192.0.2.21',
    port: 9100,
    connectTimeout: 1000,
  });
});

test.each([
  [
    'isConnected failed: ECONNREFUSED (Connection refused)',
    'refusedOrTimedOut',
  ],
  ['Attempt to connect to host timed out', 'refusedOrTimedOut'],
  ['No route to host', 'noRoute'],
  ['connect failed: EPERM (Operation not permitted)', 'noRoute'],
])('the connect error %j is %s', async (error, failure) => {
  const connecting = nativeTcpConnector.connect(OPTIONS);
  emitNativeEvent('error', { error });
  await expect(connecting).rejects.toMatchObject({ failure });
});

test('writes only the bytes of a subarray', async () => {
  const socket = await connectSocket();
  socket.write(Uint8Array.of(1, 2, 3, 4).subarray(1, 3));
  expect([
    ...Buffer.from(nativeModule.write.mock.lastCall[1], 'base64'),
  ]).toEqual([2, 3]);
});

test('a write resolves when the native module has written it', async () => {
  const writing = (await connectSocket()).write(Uint8Array.of(1));
  emitNativeEvent('written', { msgId: 0 });
  await expect(writing).resolves.toBeUndefined();
});

test('a failed write rejects', async () => {
  const writing = (await connectSocket()).write(Uint8Array.of(1));
  emitNativeEvent('written', { msgId: 0, err: 'Broken pipe' });
  await expect(writing).rejects.toThrow('Broken pipe');
});

test('a write after the peer has ended never reaches the native module', async () => {
  const socket = await connectSocket();
  emitNativeEvent('end');

  await expect(socket.write(Uint8Array.of(1))).rejects.toThrow('is closed');
  expect(nativeModule.write).not.toHaveBeenCalled();
});

test('received data is a plain Uint8Array', async () => {
  const onData = jest.fn();
  await connectSocket({ onData });
  emitNativeEvent('data', { data: 'Eg==' });
  expect(onData.mock.lastCall[0]).toStrictEqual(Uint8Array.of(0x12));
});

test('an error followed by a close is reported once', async () => {
  const onClose = jest.fn();
  await connectSocket({ onClose });

  emitNativeEvent('error', { error: 'Connection reset' });
  emitNativeEvent('close');

  expect(onClose.mock.calls).toEqual([[new Error('Connection reset')]]);
});

test('a socket that the peer ends before it is reported as connected is destroyed', async () => {
  const connecting = nativeTcpConnector.connect(OPTIONS);

  emitNativeEvent('end');
  emitNativeEvent('connect', { connection: {} });
  await connecting.catch(() => undefined);

  expect(nativeModule.destroy).toHaveBeenCalledTimes(1);
});

test('closing destroys the native socket', async () => {
  (await connectSocket()).close();
  expect(nativeModule.destroy).toHaveBeenCalledTimes(1);
});

test('the Android patch provides more threads than a scan uses', () => {
  const patch = readFileSync(
    'patches/react-native-tcp-socket+6.4.7.patch',
    'utf8',
  );
  expect(Number(/^\+.*N_THREADS = (\d+)/m.exec(patch)[1])).toBeGreaterThan(
    PROBE_CONCURRENCY,
  );
});
