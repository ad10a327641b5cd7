import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createNetInfoNetworkMonitor } from './netInfoNetworkMonitor';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

beforeEach(() => jest.clearAllMocks());

test('turns off the reachability check, which contacts Google', () => {
  createNetInfoNetworkMonitor();

  const [configuration] = NetInfo.configure.mock.calls[0];
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createNetInfoNetworkMonitor().subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.calls[0];
  emitState({ isConnected });

  expect(listener).toHaveBeenCalledWith(expected);
});

test('reads the state again when the app returns to the foreground', () => {
  createNetInfoNetworkMonitor();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('returns the Wi-Fi address and subnet mask', async () => {
  NetInfo.refresh.mockResolvedValue({
    type: 'wifi',
    details: { ipAddress: '192.0.2.10', subnet: '255.255.255.0' },
  });

  expect(await createNetInfoNetworkMonitor().getLocalNetwork()).toEqual({
    ipAddress: '192.0.2.10',
    subnetMask: '255.255.255.0',
  });
});

test('has no local network on cellular data', async () => {
  NetInfo.refresh.mockResolvedValue({ type: 'cellular', details: {} });

  expect(await createNetInfoNetworkMonitor().getLocalNetwork()).toBeNull();
});
