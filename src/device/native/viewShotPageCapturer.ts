import { Buffer } from 'buffer';
import { captureRef } from 'react-native-view-shot';
import type { PageCapturer } from '../pageCapturer';

const JPEG_QUALITY = 0.9;

export const viewShotPageCapturer: PageCapturer = {
  async captureView(view, { widthPx, heightPx, format }) {
    const base64 = await captureRef(view, {
      width: widthPx,
      height: heightPx,
      sizeUnit: 'px',
      format,
      quality: JPEG_QUALITY,
      result: 'base64',
      // The default method on iOS returns a blank image for a view larger than the screen.
      useRenderInContext: true,
    });
    return Buffer.from(base64, 'base64');
  },
};
