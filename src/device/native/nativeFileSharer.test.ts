import { Platform } from 'react-native';
import Share from 'react-native-share';
import { nativeFileSharer } from './nativeFileSharer';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

const pdf = { baseName: 'MO-2027-0042', bytes: Uint8Array.of(37, 80, 68, 70) };

async function getShareOptions() {
  await nativeFileSharer.sharePdf(pdf);
  return jest.mocked(Share.open).mock.lastCall![0];
}

afterEach(() => jest.restoreAllMocks());

test('shares the bytes as a PDF data URL from internal storage', async () => {
  expect(await getShareOptions()).toMatchObject({
    url: 'data:application/pdf;base64,JVBERg==',
    type: 'application/pdf',
    useInternalStorage: true,
  });
});

test.each([
  ['android', 'MO-2027-0042'],
  ['ios', 'MO-2027-0042.pdf'],
] as const)('on %s the filename is %s', async (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);

  expect((await getShareOptions()).filename).toBe(expected);
});

test('dismissing the sheet is not a failure', async () => {
  expect((await getShareOptions()).failOnCancel).toBe(false);
});
