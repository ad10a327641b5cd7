import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AndroidKeyboardAvoidingView } from '../../components/AndroidKeyboardAvoidingView';
import { ErrorState } from '../../components/ErrorState';
import { RemoteContent } from '../../components/RemoteContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { useDependencies } from '../../context/DependenciesContext';
import { useTranslation } from '../../i18n';
import type { RouteParams } from '../../navigation/routes';
import { EmptyList } from '../../ui/EmptyList';
import { IconButton } from '../../ui/IconButton';
import { ProgressBar } from '../../ui/ProgressBar';
import { SkeletonCards } from '../../ui/SkeletonCards';
import { spacingScale } from '../../ui/tokens';
import { useAndroidBack } from '../../ui/useAndroidBack';
import { useAppBrowserViewModel } from '../../viewmodels/apps/useAppBrowserViewModel';

type Props = NativeStackScreenProps<RouteParams, 'AppBrowser'>;

export function AppBrowserScreen({ route }: Props) {
  const { t } = useTranslation();
  const { WebView } = useDependencies();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const viewModel = useAppBrowserViewModel(route.params.appId);
  const { app, startUrl, progress, hasFailed, canGoBack } = viewModel;
  const title = app.data?.title ?? t('apps.companyApp');
  useAndroidBack(viewModel.goBack, isFocused && canGoBack);

  return (
    <Screen>
      <ScreenHeader
        variant="detail"
        title={title}
        overline={viewModel.host}
        onBack={viewModel.goBack}
        actions={
          <>
            <IconButton
              icon="rotate-cw"
              label={t('apps.reload')}
              disabled={!startUrl}
              onPress={viewModel.reloadPage}
            />
            {canGoBack && (
              <IconButton
                icon="x"
                label={t('common.close')}
                onPress={viewModel.close}
              />
            )}
          </>
        }
      />
      {!startUrl && (
        <RemoteContent query={app} skeleton={<SkeletonCards count={2} />}>
          {() => (
            <EmptyList
              icon="slash"
              title={t('apps.unavailableTitle')}
              message={t('apps.unavailableMessage')}
              action={{ label: t('common.close'), onPress: viewModel.close }}
            />
          )}
        </RemoteContent>
      )}
      {startUrl && hasFailed && (
        <ScrollContent>
          <ErrorState
            isOffline={app.isOffline}
            title={t('apps.pageFailedTitle')}
            message={t(
              app.isOffline
                ? 'apps.pageOfflineMessage'
                : 'apps.pageFailedMessage',
            )}
            onRetry={viewModel.reloadPage}
          />
        </ScrollContent>
      )}
      {startUrl && !hasFailed && (
        <AndroidKeyboardAvoidingView>
          <View style={[styles.page, { marginBottom: insets.bottom }]}>
            <WebView url={startUrl} title={title} {...viewModel.webViewProps} />
            {progress < 1 && (
              <View style={styles.progress}>
                <ProgressBar
                  label={t('common.loading')}
                  fraction={progress}
                  height={3}
                />
              </View>
            )}
          </View>
        </AndroidKeyboardAvoidingView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  progress: {
    position: 'absolute',
    top: spacingScale.xs,
    left: spacingScale.xxl,
    right: spacingScale.xxl,
  },
});
