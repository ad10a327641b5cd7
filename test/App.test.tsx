import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeTokenStore } from './fakes/createFakeTokenStore';
import { createMemoryKeyValueStore } from './fakes/createMemoryKeyValueStore';
import { renderApp } from './renderApp';

function createStoreWithPreferences(preferences) {
  return createMemoryKeyValueStore({
    preferences: JSON.stringify(preferences),
  });
}

test('names the missing field when the form is submitted empty', async () => {
  await renderApp();

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Enter your company code.')).toBeVisible();
});

test("follows the phone's language", async () => {
  await renderApp({ getLanguageTags: () => ['zh-Hant-TW'] });

  expect(await screen.findByRole('button', { name: '登入' })).toBeVisible();
});

test('names the biometry that the phone has', async () => {
  await renderApp({
    secureTokenStore: createFakeTokenStore({ biometryKind: 'fingerprint' }),
    keyValueStore: createStoreWithPreferences({
      storedSessionExpiresAt: '2999-01-01T00:00:00Z',
    }),
  });

  expect(await screen.findByText('Use fingerprint')).toBeVisible();
});

test('asks for the password when the stored session has expired', async () => {
  await renderApp({
    secureTokenStore: createFakeTokenStore({ biometryKind: 'faceId' }),
    keyValueStore: createStoreWithPreferences({
      storedSessionExpiresAt: '2020-01-01T00:00:00Z',
    }),
  });

  expect(await screen.findByText(/Your session has ended/)).toBeVisible();
  expect(screen.queryByText('Use Face ID')).toBeNull();
});

test('starts with the default preferences when the stored ones are unreadable', async () => {
  await renderApp({
    keyValueStore: createMemoryKeyValueStore({ preferences: '{' }),
  });

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('hides the screen behind an open sheet from TalkBack', async () => {
  await renderApp();
  // Skips the frame in which the sheet would attach its native scroll view.
  jest.spyOn(global, 'requestAnimationFrame').mockReturnValueOnce(0);

  fireEvent.press(screen.getByRole('button', { name: /shiftline\.example/ }));

  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});
