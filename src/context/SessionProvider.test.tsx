import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createFakeDependencies } from '../../test/fakes/createFakeDependencies';
import { installSampleApi } from '../../test/fakes/installSampleApi';
import { DependenciesContext } from './DependenciesContext';
import { PreferencesProvider } from './PreferencesProvider';
import { SessionProvider, useSession } from './SessionProvider';

const CREDENTIALS = {
  companyCode: 'sample',
  account: 'sample',
  password: 'sample',
};
const PASSWORD_CHANGE = {
  currentPassword: 'sample',
  newPassword: 'replacement',
};
const UNAUTHENTICATED = { status: 401, data: { code: 'unauthenticated' } };

/** Calls to `delayedUrl` are answered only by `respond`, with a sample or the given failure. */
async function renderSession(delayedUrl?: string) {
  let resolveCall;
  const delayedResponse = new Promise(resolve => (resolveCall = resolve));
  const calls = installSampleApi({
    intercept: ({ url }) => (url === delayedUrl ? delayedResponse : null),
  });
  const dependencies = createFakeDependencies();
  const { result } = renderHook(useSession, {
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>
        <PreferencesProvider fallback={null}>
          <SessionProvider>{children}</SessionProvider>
        </PreferencesProvider>
      </DependenciesContext>
    ),
  });
  await waitFor(() => expect(result.current).not.toBeNull());

  const respond = (pendingAction: Promise<unknown>, failure?: object) =>
    act(async () => {
      resolveCall(failure);
      await pendingAction.catch(() => undefined);
    });
  return { result, calls, respond, dependencies };
}

test('starts no session from a sign-in that ends after a change of server', async () => {
  const { result, respond } = await renderSession('/auth/login');
  const signIn = result.current.signIn(CREDENTIALS);
  await act(() => result.current.changeServer('https://other.example'));

  await respond(signIn);

  expect(result.current.session).toBeNull();
});

test('revokes an unused session on the server that created it', async () => {
  const { result, calls, respond } = await renderSession('/auth/login');
  const { serverUrl } = result.current;
  const signIn = result.current.signIn(CREDENTIALS);
  await act(() => result.current.changeServer('https://other.example'));

  await respond(signIn);

  expect(calls.at(-1)).toMatchObject({
    baseURL: serverUrl,
    url: '/auth/logout',
  });
});

test('stays signed out when a password change ends after sign-out', async () => {
  const { result, respond } = await renderSession('/auth/password');
  await act(() => result.current.signIn(CREDENTIALS));
  const passwordChange = result.current.changePassword(PASSWORD_CHANGE);
  await act(() => result.current.signOut());

  await respond(passwordChange);

  expect(result.current.session).toBeNull();
});

test('ends the session when a password change gets 401', async () => {
  const { result, respond } = await renderSession('/auth/password');
  await act(() => result.current.signIn(CREDENTIALS));

  await respond(
    result.current.changePassword(PASSWORD_CHANGE),
    UNAUTHENTICATED,
  );

  expect(result.current).toMatchObject({ session: null, hasExpired: true });
});

test('signs in with a password when the keystore fails', async () => {
  const { result, dependencies } = await renderSession();
  dependencies.secureTokenStore.clear = () =>
    Promise.reject(new Error('Could not access Keystore'));

  await act(() => result.current.signIn(CREDENTIALS));

  expect(result.current.session).not.toBeNull();
});
