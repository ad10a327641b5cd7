/** Keeps the phone from locking itself, which would suspend the app. */
export interface ScreenWakeLock {
  acquire(): void;
  release(): void;
}
