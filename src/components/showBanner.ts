import { AccessibilityInfo } from 'react-native';
import type { Tone } from '../ui/tokens';

export type Banner = {
  tone: Tone;
  title: string;
  message?: string;
  onPress?: () => void;
};

const listeners = new Set<() => void>();
let activeBanner: Banner | null = null;

function setActiveBanner(banner: Banner | null): void {
  activeBanner = banner;
  listeners.forEach(listener => listener());
}

export function getActiveBanner(): Banner | null {
  return activeBanner;
}

export function subscribeToBanner(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows a temporary banner above the current screen and announces it to screen readers. */
export function showBanner(banner: Banner): void {
  const { title, message } = banner;
  setActiveBanner(banner);
  AccessibilityInfo.announceForAccessibility(
    message ? `${title}. ${message}` : title,
  );
}

export function removeBanner(): void {
  setActiveBanner(null);
}
