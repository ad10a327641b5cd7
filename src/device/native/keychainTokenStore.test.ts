import * as Keychain from 'react-native-keychain';
import { keychainTokenStore } from './keychainTokenStore';

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual(
    '../../../node_modules/react-native-keychain/src/enums',
  ),
  getSupportedBiometryType: jest.fn(),
  setGenericPassword: jest.fn(),
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const PROMPT = { title: 'Sign in', cancel: 'Cancel' };

beforeEach(() => {
  jest.resetAllMocks();
  Keychain.getSupportedBiometryType.mockResolvedValue('Fingerprint');
});

test('stores the secret behind the currently enrolled biometrics', async () => {
  await keychainTokenStore.save('secret', PROMPT);

  expect(Keychain.setGenericPassword).toHaveBeenCalledWith(
    'session',
    'secret',
    expect.objectContaining({
      accessControl: 'BiometryCurrentSet',
      accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
      storage: 'KeystoreAESGCM',
    }),
  );
});

test('stores nothing on a phone without biometrics', async () => {
  Keychain.getSupportedBiometryType.mockResolvedValue(null);

  expect(await keychainTokenStore.save('secret', PROMPT)).toBe('failed');
  expect(Keychain.setGenericPassword).not.toHaveBeenCalled();
});

test('returns the secret after a successful check', async () => {
  Keychain.getGenericPassword.mockResolvedValue({ password: 'secret' });

  expect(await keychainTokenStore.unlock(PROMPT)).toEqual({
    status: 'unlocked',
    secret: 'secret',
  });
});

test('reports an empty keystore as missing', async () => {
  Keychain.getGenericPassword.mockResolvedValue(false);

  expect(await keychainTokenStore.unlock(PROMPT)).toEqual({
    status: 'missing',
  });
});

test.each([
  ['E_AUTH_CANCELED', 'cancelled'],
  ['E_BIOMETRIC_LOCKOUT', 'lockedOut'],
  ['E_BIOMETRIC_LOCKOUT_PERMANENT', 'lockedOut'],
  ['E_AUTH_INVALIDATED', 'missing'],
  ['E_AUTH_ERROR', 'failed'],
])('maps %s to %s', async (code, status) => {
  Keychain.getGenericPassword.mockRejectedValue({ code });

  expect(await keychainTokenStore.unlock(PROMPT)).toEqual({ status });
});

test('clears the entry that it stored', async () => {
  await keychainTokenStore.save('secret', PROMPT);
  const [, , { service }] = Keychain.setGenericPassword.mock.calls[0];

  await keychainTokenStore.clear();

  expect(Keychain.resetGenericPassword).toHaveBeenCalledWith({ service });
});
