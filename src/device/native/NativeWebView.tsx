import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../webView';

// The library hands a URL outside `originWhitelist` to another app without asking,
// so every origin is listed and `shouldLoadUrl` decides.
const ALL_ORIGINS = ['*'];
const MIN_SERVER_ERROR_STATUS = 500;

export function NativeWebView({
  url,
  title,
  profileName,
  shouldLoadUrl,
  onProgress,
  onNavigate,
  onError,
  ref,
}: WebViewProps) {
  const webViewRef = useRef<WebView>(null);

  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    reload: () => webViewRef.current?.reload(),
  }));

  return (
    <WebView
      ref={webViewRef}
      aria-label={title}
      source={{ uri: url }}
      incognito
      // On Android, `incognito` deletes cookies but not local storage.
      profile={profileName}
      originWhitelist={ALL_ORIGINS}
      // The check contacts Apple or Google. AndroidManifest.xml disables Android's.
      fraudulentWebsiteWarningEnabled={false}
      mixedContentMode="never"
      setSupportMultipleWindows={false}
      // Only iOS reports `isTopFrame`.
      onShouldStartLoadWithRequest={request =>
        request.isTopFrame === false || shouldLoadUrl(request.url)
      }
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onNavigationStateChange={page =>
        onNavigate({ url: page.url, canGoBack: page.canGoBack })
      }
      onHttpError={({ nativeEvent }) => {
        // A 4xx response is often the site's own sign-in or not-found page.
        if (nativeEvent.statusCode >= MIN_SERVER_ERROR_STATUS) {
          onError();
        }
      }}
      onError={() => onError()}
      onRenderProcessGone={() => onError()}
      onContentProcessDidTerminate={() => onError()}
    />
  );
}
