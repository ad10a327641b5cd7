import type { BiometricFailure } from '../../src/device/secureTokenStore';

/** The state of the simulated phone, set from the control panel or by a test. */
export type PhoneSettings = {
  isOffline: boolean;
  fontScale: number;
  biometricResult: 'success' | 'notEnrolled' | BiometricFailure;
  locationPermission: 'granted' | 'denied' | 'noResponse';
};

const STORAGE_KEY = 'phoneSettings';

const listeners = new Set<() => void>();

let settings: PhoneSettings = {
  isOffline: false,
  fontScale: 1,
  biometricResult: 'success',
  locationPermission: 'granted',
  ...JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}'),
};

export function getPhoneSettings(): PhoneSettings {
  return settings;
}

export function updatePhoneSettings(changes: Partial<PhoneSettings>): void {
  settings = { ...settings, ...changes };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
  listeners.forEach(listener => listener());
}

export function subscribeToPhoneSettings(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
