import { Buffer } from 'buffer';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { FileSharer } from '../fileSharer';

export const nativeFileSharer: FileSharer = {
  async sharePdf({ baseName, bytes }) {
    await Share.open({
      url: `data:application/pdf;base64,${Buffer.from(bytes).toString('base64')}`,
      type: 'application/pdf',
      // react-native-share appends the extension on Android only.
      filename: Platform.OS === 'android' ? baseName : `${baseName}.pdf`,
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
