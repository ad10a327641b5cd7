import { Buffer } from 'buffer';
import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import type { FileViewer } from '../fileViewer';

export const nativeFileViewer: FileViewer = {
  async viewFile({ name, contentType, bytes }) {
    // iOS picks its viewer by extension. The fixed name keeps the uploader's
    // text out of the path, and each file replaces the last one of its type.
    const [, extension] = contentType.split('/');
    const path = `${CachesDirectoryPath}/attachment.${extension}`;
    await writeFile(path, Buffer.from(bytes).toString('base64'), 'base64');
    await viewDocument({
      uri: `file://${path}`,
      mimeType: contentType,
      headerTitle: name,
    });
  },
};
