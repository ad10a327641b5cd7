export type BiometryKind = 'faceId' | 'touchId' | 'face' | 'fingerprint';

export type BiometricPrompt = { title: string; cancel: string };

export type BiometricFailure = 'cancelled' | 'lockedOut' | 'failed';

export type UnlockResult =
  | { status: 'unlocked'; secret: string }
  /** `missing`: nothing is stored, or the enrolled biometrics changed. */
  | { status: 'missing' | BiometricFailure };

/** Holds one secret in the platform keystore, readable only after a biometric check. */
export interface SecureTokenStore {
  /** Returns null when the phone has no enrolled biometrics. */
  getBiometryKind(): Promise<BiometryKind | null>;
  save(
    secret: string,
    prompt: BiometricPrompt,
  ): Promise<'saved' | BiometricFailure>;
  unlock(prompt: BiometricPrompt): Promise<UnlockResult>;
  clear(): Promise<void>;
}
