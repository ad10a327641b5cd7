import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeTokenStore } from './fakes/createFakeTokenStore';
import { createMemoryKeyValueStore } from './fakes/createMemoryKeyValueStore';
import { renderApp } from './renderApp';

jest.useFakeTimers({ now: new Date('2026-06-01T09:00:00+08:00') });

afterEach(() => act(() => focusManager.setFocused(undefined)));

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
      storedSessionExpiresAt: '2026-06-02T00:00:00Z',
    }),
  });

  expect(await screen.findByText('Use fingerprint')).toBeVisible();
});

test('offers a fingerprint that was enrolled while the app was in the background', async () => {
  const { secureTokenStore } = await renderApp({
    keyValueStore: createStoreWithPreferences({
      storedSessionExpiresAt: '2026-06-02T00:00:00Z',
    }),
  });

  act(() => focusManager.setFocused(false));
  secureTokenStore.getBiometryKind = async () => 'fingerprint';
  act(() => focusManager.setFocused(true));

  expect(await screen.findByText('Use fingerprint')).toBeVisible();
});

test('asks for the password when the stored session has expired', async () => {
  await renderApp({
    secureTokenStore: createFakeTokenStore({ biometryKind: 'faceId' }),
    keyValueStore: createStoreWithPreferences({
      storedSessionExpiresAt: '2026-05-31T00:00:00Z',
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

  fireEvent.press(screen.getByRole('button', { name: /shiftline\.example/ }));

  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});
