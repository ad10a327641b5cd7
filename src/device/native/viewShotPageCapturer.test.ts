import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { viewShotPageCapturer } from './viewShotPageCapturer';

jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'AQID'),
}));

const view = {} as View;
const options = { widthPx: 576, heightPx: 900, format: 'png' } as const;

test('asks for the size in pixels on both platforms', async () => {
  await viewShotPageCapturer.captureView(view, options);

  expect(captureRef).toHaveBeenCalledWith(
    view,
    expect.objectContaining({ width: 576, height: 900, sizeUnit: 'px' }),
  );
});

test('returns the decoded base64 result', async () => {
  const bytes = await viewShotPageCapturer.captureView(view, options);

  expect([...bytes]).toEqual([1, 2, 3]);
});
