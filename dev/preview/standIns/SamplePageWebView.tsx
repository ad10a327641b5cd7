import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import type { WebViewProps } from '../../../src/device/webView';
import { getPhoneSettings } from '../phoneSettings';

const LOAD_DURATION_MS = 400;

/** Draws a sample page for any URL, so that the preview contacts no other host. */
export function SamplePageWebView({
  url,
  title,
  shouldLoadUrl,
  onProgress,
  onNavigate,
  onError,
  ref,
}: WebViewProps) {
  const [history, setHistory] = useState([url]);
  const currentUrl = history[history.length - 1];

  useImperativeHandle(ref, () => ({
    goBack: () => setHistory(history.slice(0, -1)),
    reload: () => setHistory([...history]),
  }));

  const startLoading = useEffectEvent(() => {
    onNavigate({ url: currentUrl, canGoBack: history.length > 1 });
    onProgress(0.4);
  });
  const finishLoading = useEffectEvent(() =>
    getPhoneSettings().isOffline ? onError() : onProgress(1),
  );

  useEffect(() => {
    startLoading();
    const timer = setTimeout(() => finishLoading(), LOAD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [history]);

  function openLink(linkUrl: string) {
    if (shouldLoadUrl(linkUrl)) {
      setHistory([...history, linkUrl]);
    }
  }

  return (
    <article style={pageStyle}>
      <h2>{title}</h2>
      <p>On a phone, this area shows {currentUrl}</p>
      <p>
        <button onClick={() => openLink(new URL('next', currentUrl).href)}>
          Open an HTTPS link
        </button>
      </p>
      <button onClick={() => openLink(currentUrl.replace('https:', 'http:'))}>
        Open an HTTP link
      </button>
    </article>
  );
}

const pageStyle = {
  flex: 1,
  padding: 20,
  background: 'white',
  color: 'black',
  fontFamily: 'Inter-Regular',
};
