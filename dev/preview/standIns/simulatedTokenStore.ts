import type { SecureTokenStore } from '../../../src/device/secureTokenStore';
import { getPhoneSettings } from '../phoneSettings';

const STORAGE_KEY = 'keystore';

export const simulatedTokenStore: SecureTokenStore = {
  getBiometryKind: async () =>
    getPhoneSettings().biometricResult === 'notEnrolled' ? null : 'faceId',

  async save(secret) {
    const { biometricResult } = getPhoneSettings();
    if (biometricResult === 'success') {
      localStorage.setItem(STORAGE_KEY, secret);
      return 'saved';
    }
    return biometricResult === 'notEnrolled' ? 'failed' : biometricResult;
  },

  async unlock() {
    const { biometricResult } = getPhoneSettings();
    const secret = localStorage.getItem(STORAGE_KEY);
    if (secret === null || biometricResult === 'notEnrolled') {
      return { status: 'missing' };
    }
    return biometricResult === 'success'
      ? { status: 'unlocked', secret }
      : { status: biometricResult };
  },

  clear: async () => localStorage.removeItem(STORAGE_KEY),
};
