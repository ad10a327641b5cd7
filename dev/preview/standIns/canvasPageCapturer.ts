import type { PageCapturer } from '../../../src/device/pageCapturer';

const MIME_TYPES = { png: 'image/png', jpg: 'image/jpeg' };

/** Stands in for view-shot by drawing the view's SVG element on a canvas. */
export const canvasPageCapturer: PageCapturer = {
  async captureView(view, { widthPx, heightPx, format }) {
    const svg = (view as unknown as HTMLElement).querySelector('svg')!;
    const markup = new XMLSerializer().serializeToString(svg);
    const image = new Image();
    image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
    await image.decode();

    const canvas = new OffscreenCanvas(widthPx, heightPx);
    canvas.getContext('2d')!.drawImage(image, 0, 0, widthPx, heightPx);
    const blob = await canvas.convertToBlob({ type: MIME_TYPES[format] });
    return new Uint8Array(await blob.arrayBuffer());
  },
};
