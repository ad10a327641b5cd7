import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { subscribeToLiveUpdates } from '../src/services/liveUpdateService';
import { TodayScreen } from '../src/views/today/TodayScreen';
import {
  installSampleApi,
  SAMPLE_DATE,
  SAMPLE_ID,
  SERVER_TIME,
} from './fakes/installSampleApi';
import { renderApp } from './renderApp';

const mockEvaluatedModules = [];
jest.mock('@cantoo/pdf-lib', () => mockEvaluatedModules.push('pdf-lib'));
jest.mock('fontkit/core', () => mockEvaluatedModules.push('fontkit'));
jest.mock('../src/services/liveUpdateService');

const TIMER_STEP_MS = 100;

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

// Timers then fire only while a test waits, inside `act`, and none outlives the file.
jest.useFakeTimers({ now: new Date(SERVER_TIME) });

async function signIn(overrides) {
  await renderApp(overrides);
  for (const fieldName of ['companyCode', 'account', 'password']) {
    fireEvent.changeText(screen.getByTestId(fieldName), 'sample');
  }
  await act(async () =>
    fireEvent.press(screen.getByRole('button', { name: 'Sign in' })),
  );
  await screen.findByRole('heading', { name: 'Apps' });
}

/** Waits until every query has ended and its result is rendered, including the queries that this starts. */
async function waitForQueries() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props;
  do {
    await act(() => jest.advanceTimersByTimeAsync(TIMER_STEP_MS));
  } while (client.isFetching() > 0);
}

/** The native renderer throws on these; the browser and the test renderer do not. */
function listStringsOutsideText(node) {
  return node.type === 'Text'
    ? []
    : node.children.flatMap(child =>
        typeof child === 'string' ? [child] : listStringsOutsideText(child),
      );
}

afterEach(() => act(() => focusManager.setFocused(undefined)));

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
);
