import type { LinkSource } from '../../../src/device/linkSource';

const listeners = new Set<(url: string) => void>();

/** Delivers `url` as the phone's camera does after it scans a QR code. */
export function openLink(url: string): void {
  listeners.forEach(listener => listener(url));
}

/** The `link` query parameter stands for the URL that launched the app. */
export const simulatedLinkSource: LinkSource = {
  getInitialUrl: async () => new URLSearchParams(location.search).get('link'),

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
