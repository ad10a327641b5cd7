import { writeFile } from '@dr.pogodin/react-native-fs';
import { viewDocument } from '@react-native-documents/viewer';
import { nativeFileViewer } from './nativeFileViewer';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  writeFile: jest.fn(),
}));
jest.mock('@react-native-documents/viewer', () => ({
  viewDocument: jest.fn(),
}));

const FILE = {
  name: '../診斷證明',
  contentType: 'application/pdf',
  bytes: Uint8Array.of(1, 2, 3),
};

test('writes the bytes to a cache path that ignores the file name', async () => {
  await nativeFileViewer.viewFile(FILE);

  expect(writeFile).toHaveBeenCalledWith(
    '/cache/attachment.pdf',
    'AQID',
    'base64',
  );
});

test('opens the cached file with its type and title', async () => {
  await nativeFileViewer.viewFile(FILE);

  expect(viewDocument).toHaveBeenCalledWith({
    uri: 'file:///cache/attachment.pdf',
    mimeType: 'application/pdf',
    headerTitle: FILE.name,
  });
});
