import {
  focusManager,
  notifyManager,
  QueryClientProvider,
} from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subscribeToLiveUpdates } from '../src/services/liveUpdateService';
import { TodayScreen } from '../src/views/today/TodayScreen';
import {
  installSampleApi,
  SAMPLE_DATE,
  SAMPLE_ID,
} from './fakes/installSampleApi';
import { renderApp } from './renderApp';

const mockEvaluatedModules = [];
jest.mock('@cantoo/pdf-lib', () => mockEvaluatedModules.push('pdf-lib'));
jest.mock('fontkit/core', () => mockEvaluatedModules.push('fontkit'));
jest.mock('../src/services/liveUpdateService');

/** Every route ignores the parameters of the others. */
const ROUTE_PARAMS = {
  appId: SAMPLE_ID,
  date: SAMPLE_DATE,
  documentId: SAMPLE_ID,
  documentType: 'order',
  employeeId: SAMPLE_ID,
  orderId: SAMPLE_ID,
  requestId: SAMPLE_ID,
};

notifyManager.setNotifyFunction(notify => act(notify));

let queryClient;

async function signIn(overrides) {
  await renderApp(overrides);
  for (const fieldName of ['companyCode', 'account', 'password']) {
    fireEvent.changeText(screen.getByTestId(fieldName), 'sample');
  }
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' })),
  );
  await screen.findByRole('heading', { name: 'Apps' }, { timeout: 30_000 });
  queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
}

function waitForQueries() {
  return waitFor(() => expect(queryClient.isFetching()).toBe(0), {
    timeout: 30_000,
  });
}

/** The native renderer throws on these; the browser and the test renderer do not. */
function listStringsOutsideText(node) {
  return node.type === 'Text'
    ? []
    : node.children.flatMap(child =>
        typeof child === 'string' ? [child] : listStringsOutsideText(child),
      );
}

afterEach(() => {
  // Cancels the cache's timers, which would keep Jest running.
  queryClient.clear();
  focusManager.setFocused(undefined);
});

test('shows Today without loading a PDF library or a print font', async () => {
  installSampleApi();
  const loadFont = jest.fn();

  await signIn({ fontLoader: { loadFont } });
  await waitForQueries();

  expect(mockEvaluatedModules).toEqual([]);
  expect(loadFont).not.toHaveBeenCalled();
});

test("shows Today's content and app grid from one call", async () => {
  installSampleApi({
    intercept: ({ url }) =>
      ['/auth/login', '/home/today'].includes(url)
        ? null
        : new Promise(() => {}),
  });

  await signIn();

  expect(screen.getByRole('button', { name: /^Clock/ })).toBeVisible();
});

test('closes the live-update socket in the background', async () => {
  installSampleApi();
  const closeSocket = jest.fn();
  subscribeToLiveUpdates.mockReturnValue(closeSocket);
  await signIn();
  await waitForQueries();

  act(() => focusManager.setFocused(false));

  expect(closeSocket).toHaveBeenCalledTimes(1);
});

test.each([false, true])(
  'renders every signed-in screen with no string outside a Text (sparse data: %s)',
  async isSparse => {
    installSampleApi({ isSparse });
    await signIn();
    const tabs = screen.UNSAFE_getByType(TodayScreen).props.navigation;
    const stack = tabs.getParent();
    const routeNames = [tabs, stack].flatMap(
      navigation => navigation.getState().routeNames,
    );

    for (const routeName of routeNames) {
      await act(async () => tabs.navigate(routeName, ROUTE_PARAMS));
      await waitForQueries();

      expect([routeName, listStringsOutsideText(screen.UNSAFE_root)]).toEqual([
        routeName,
        [],
      ]);
      await act(async () => stack.navigate('Tabs', undefined, { pop: true }));
    }
  },
  180_000,
);
