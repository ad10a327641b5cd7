import * as Keychain from 'react-native-keychain';
import type {
  BiometricFailure,
  BiometryKind,
  SecureTokenStore,
} from '../secureTokenStore';

const { ACCESS_CONTROL, ACCESSIBLE, BIOMETRY_TYPE, ERROR_CODE, STORAGE_TYPE } =
  Keychain;

const SERVICE = 'com.shiftline.app.session';

const BIOMETRY_KINDS: Record<Keychain.BIOMETRY_TYPE, BiometryKind> = {
  [BIOMETRY_TYPE.FACE_ID]: 'faceId',
  [BIOMETRY_TYPE.TOUCH_ID]: 'touchId',
  [BIOMETRY_TYPE.FINGERPRINT]: 'fingerprint',
  [BIOMETRY_TYPE.FACE]: 'face',
  [BIOMETRY_TYPE.IRIS]: 'face',
  [BIOMETRY_TYPE.OPTIC_ID]: 'face',
};

function getErrorCode(error: unknown): string | undefined {
  return (error as { code?: string }).code;
}

function toFailure(error: unknown): BiometricFailure {
  switch (getErrorCode(error)) {
    case ERROR_CODE.AUTH_CANCELED:
      return 'cancelled';
    case ERROR_CODE.BIOMETRIC_LOCKOUT:
    case ERROR_CODE.BIOMETRIC_LOCKOUT_PERMANENT:
      return 'lockedOut';
    default:
      return 'failed';
  }
}

export const keychainTokenStore: SecureTokenStore = {
  async getBiometryKind() {
    const biometryType = await Keychain.getSupportedBiometryType();
    return biometryType && BIOMETRY_KINDS[biometryType];
  },

  async save(secret, authenticationPrompt) {
    try {
      if ((await Keychain.getSupportedBiometryType()) === null) {
        return 'failed';
      }
      const result = await Keychain.setGenericPassword('session', secret, {
        service: SERVICE,
        accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
        // Without `storage`, Android may choose a cipher with no biometric gate.
        // patches/react-native-keychain makes this one need a biometric for every use.
        storage: STORAGE_TYPE.AES_GCM,
        authenticationPrompt,
      });
      return result ? 'saved' : 'failed';
    } catch (error) {
      return toFailure(error);
    }
  },

  async unlock(authenticationPrompt) {
    try {
      const entry = await Keychain.getGenericPassword({
        service: SERVICE,
        accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
        authenticationPrompt,
      });
      return entry
        ? { status: 'unlocked', secret: entry.password }
        : { status: 'missing' };
    } catch (error) {
      return getErrorCode(error) === ERROR_CODE.AUTH_INVALIDATED
        ? { status: 'missing' }
        : { status: toFailure(error) };
    }
  },

  async clear() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
