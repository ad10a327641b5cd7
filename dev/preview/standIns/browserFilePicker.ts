import type { FilePicker } from '../../../src/device/filePicker';

/** Stands in for the camera, the photo library and the document picker with a file input. */
export const browserFilePicker: FilePicker = {
  pickFiles(source, maxCount) {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = source === 'files' ? 'image/*,application/pdf' : 'image/*';
    input.multiple = source !== 'camera' && maxCount > 1;
    return new Promise(resolve => {
      input.oncancel = () => resolve({ files: [] });
      input.onchange = () =>
        resolve({
          files: Array.from(input.files ?? [], file => ({
            name: file.name,
            byteCount: file.size,
            content: file,
          })),
        });
      input.click();
    });
  },
};
