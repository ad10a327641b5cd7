import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { showBanner } from '../../components/showBanner';
import { useProfile } from '../../context/ProfileProvider';
import { useRemoteQuery } from '../../context/useRemoteQuery';
import type { WebViewHandle, WebViewProps } from '../../device/webView';
import { useTranslation } from '../../i18n';
import type { RootNavigation } from '../../navigation/routes';
import { findApp } from '../../services/appService';
import { getHttpsHost } from './getHttpsHost';

type Page = Parameters<WebViewProps['onNavigate']>[0];

export function useAppBrowserViewModel(appId: string) {
  const navigation = useNavigation<RootNavigation>();
  const { t } = useTranslation();
  const employeeId = useProfile().id;
  const app = useRemoteQuery({
    queryKey: ['apps', appId],
    load: api => findApp(api, appId),
  });
  const webViewRef = useRef<WebViewHandle>(null);
  const [page, setPage] = useState<Page | null>(null);
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const appUrl = app.data?.url;
  const startUrl = appUrl && getHttpsHost(appUrl) ? appUrl : null;

  function shouldLoadUrl(url: string): boolean {
    const isAllowed = url === 'about:blank' || getHttpsHost(url) !== null;
    if (!isAllowed) {
      showBanner({
        tone: 'warning',
        title: t('apps.linkBlockedTitle'),
        message: t('apps.linkBlockedMessage'),
      });
    }
    return isAllowed;
  }

  // The error state replaces the web view, so clearing it mounts a new one at `startUrl`.
  function reloadPage(): void {
    setProgress(0);
    setHasFailed(false);
    webViewRef.current?.reload();
  }

  function handleError(): void {
    setHasFailed(true);
    setPage(null);
  }

  return {
    app,
    /** Null unless the app exists and has an HTTPS address. */
    startUrl,
    host: getHttpsHost(page?.url ?? startUrl ?? '') ?? undefined,
    progress,
    hasFailed,
    canGoBack: page?.canGoBack ?? false,
    webViewProps: {
      ref: webViewRef,
      profileName: employeeId,
      shouldLoadUrl,
      onProgress: setProgress,
      onNavigate: setPage,
      onError: handleError,
    },
    goBack: () =>
      page?.canGoBack ? webViewRef.current?.goBack() : navigation.goBack(),
    close: () => navigation.goBack(),
    reloadPage,
  };
}
