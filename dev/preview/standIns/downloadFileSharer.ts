import type { FileSharer } from '../../../src/device/fileSharer';

/** Stands in for the share sheet by downloading the file. */
export const downloadFileSharer: FileSharer = {
  async sharePdf({ baseName, bytes }) {
    const blob = new Blob([new Uint8Array(bytes)], { type: 'application/pdf' });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = `${baseName}.pdf`;
    link.click();
  },
};
