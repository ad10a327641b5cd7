import type { FileViewer } from '../../../src/device/fileViewer';

/** Stands in for the system's viewer by opening the file in a new tab. */
export const browserFileViewer: FileViewer = {
  async viewFile({ contentType, bytes }) {
    const blob = new Blob([new Uint8Array(bytes)], { type: contentType });
    window.open(URL.createObjectURL(blob));
  },
};
