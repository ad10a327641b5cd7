import { Linking } from 'react-native';
import { nativeLinkSource } from './nativeLinkSource';

const URL = 'shiftline://orders/1';

test('returns the URL that launched the app', async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(URL);

  expect(await nativeLinkSource.getInitialUrl()).toBe(URL);
});

test('passes the URL of a url event to the listener', () => {
  const listener = jest.fn();
  nativeLinkSource.subscribe(listener);
  const [, handleEvent] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  handleEvent({ url: URL });

  expect(listener).toHaveBeenCalledWith(URL);
});

test('unsubscribing removes the native listener', () => {
  const unsubscribe = nativeLinkSource.subscribe(jest.fn());
  const { results } = jest.mocked(Linking.addEventListener).mock;

  unsubscribe();

  expect(results[results.length - 1].value.remove).toHaveBeenCalledTimes(1);
});
