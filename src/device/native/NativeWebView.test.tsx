import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { NativeWebView } from './NativeWebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const APP_URL = 'https://canteen.example/menu';

function renderWebView() {
  const callbacks = {
    onProgress: jest.fn(),
    onNavigate: jest.fn(),
    onError: jest.fn(),
  };
  render(
    <NativeWebView
      url={APP_URL}
      title="Canteen"
      profileName="employee-1"
      shouldLoadUrl={url => url === APP_URL}
      {...callbacks}
    />,
  );
  const [libraryProps] = (WebView as unknown as jest.Mock).mock.lastCall;
  return { ...callbacks, libraryProps };
}

test('loads the URL with no headers', () => {
  expect(renderWebView().libraryProps.source).toEqual({ uri: APP_URL });
});

test("keeps a site's sign-in from the phone's next user", () => {
  expect(renderWebView().libraryProps).toMatchObject({
    incognito: true,
    profile: 'employee-1',
  });
});

test('sends no address to an unsafe-site service', () => {
  const { libraryProps } = renderWebView();

  expect(libraryProps.fraudulentWebsiteWarningEnabled).toBe(false);
});

test('gives the page no script and no message channel', () => {
  const propNames = Object.keys(renderWebView().libraryProps);

  expect(propNames.filter(name => /^injected|^onMessage$/.test(name))).toEqual(
    [],
  );
});

test.each([
  [APP_URL, true],
  ['http://canteen.example/menu', false],
])('lets shouldLoadUrl decide on %s', (url, expected) => {
  const { libraryProps } = renderWebView();

  expect(libraryProps.onShouldStartLoadWithRequest({ url })).toBe(expected);
});

test('reports the load progress', () => {
  const { libraryProps, onProgress } = renderWebView();

  libraryProps.onLoadProgress({ nativeEvent: { progress: 0.5 } });

  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test.each([
  [401, 0],
  [503, 1],
])('reports HTTP status %i as %i errors', (statusCode, expectedErrorCount) => {
  const { libraryProps, onError } = renderWebView();

  libraryProps.onHttpError({ nativeEvent: { statusCode } });

  expect(onError).toHaveBeenCalledTimes(expectedErrorCount);
});
