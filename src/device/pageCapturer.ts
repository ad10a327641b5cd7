import type { View } from 'react-native';

export type CaptureFormat = 'png' | 'jpg';

export type CaptureOptions = {
  widthPx: number;
  heightPx: number;
  format: CaptureFormat;
};

export interface PageCapturer {
  /** Returns an encoded image of a mounted view, of exactly widthPx × heightPx pixels. */
  captureView(view: View, options: CaptureOptions): Promise<Uint8Array>;
}
