import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { nativeScreenWakeLock } from './nativeScreenWakeLock';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test('acquiring keeps the screen on', () => {
  nativeScreenWakeLock.acquire();

  expect(activateKeepAwake).toHaveBeenCalledTimes(1);
});

test('releasing restores auto-lock', () => {
  nativeScreenWakeLock.release();

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});
