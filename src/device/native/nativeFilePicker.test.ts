import { pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { nativeFilePicker } from './nativeFilePicker';

jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: { images: 'image/*', pdf: 'application/pdf' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

test('returns a photo as a multipart file part', async () => {
  const uri = 'file:///tmp/a.jpg';
  jest.mocked(launchCamera).mockResolvedValue({
    assets: [{ uri, fileName: 'a.jpg', type: 'image/jpeg', fileSize: 12 }],
  });

  expect(await nativeFilePicker.pickFiles('camera', 5)).toEqual({
    files: [
      {
        name: 'a.jpg',
        byteCount: 12,
        content: { uri, name: 'a.jpg', type: 'image/jpeg' },
      },
    ],
  });
});

test('limits the photo selection to maxCount', async () => {
  jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

  await nativeFilePicker.pickFiles('photos', 3);

  expect(launchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 3 }),
  );
});

test.each([
  [{ didCancel: true }, { files: [] }],
  [{ errorCode: 'permission' }, { failure: 'permissionDenied' }],
  [{ errorCode: 'camera_unavailable' }, { failure: 'cameraUnavailable' }],
])('maps the camera response %j', async (response, expectedResult) => {
  jest.mocked(launchCamera).mockResolvedValue(response);

  expect(await nativeFilePicker.pickFiles('camera', 5)).toEqual(expectedResult);
});

test.each([
  ['OPERATION_CANCELED', { files: [] }],
  ['NULL_PRESENTER', { failure: 'failed' }],
])('maps the document picker error %s', async (code, expectedResult) => {
  jest.mocked(pick).mockRejectedValue({ code });

  expect(await nativeFilePicker.pickFiles('files', 5)).toEqual(expectedResult);
});

test('gives a document without metadata a name and a type', async () => {
  const uri = 'content://documents/1';
  jest
    .mocked(pick)
    .mockResolvedValue([{ uri, name: null, type: null, size: null }]);

  const { files } = await nativeFilePicker.pickFiles('files', 5);

  expect(files[0].content).toEqual({
    uri,
    name: 'file',
    type: 'application/octet-stream',
  });
});
