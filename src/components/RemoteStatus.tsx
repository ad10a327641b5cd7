import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../i18n';
import type { RemoteState } from '../models/remoteState';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { spacingScale } from '../ui/tokens';
import { ErrorState } from './ErrorState';
import { OfflineBanner } from './OfflineBanner';

type Props = { query: RemoteState<unknown>; skeleton: ReactNode };

/**
 * Everything that a query shows except its data: a skeleton or an error while
 * there is no data, and a banner while the data is out of date.
 */
export function RemoteStatus({ query, skeleton }: Props) {
  const { t } = useTranslation();
  const { data, isOffline, errorMessage, updatedAt, refresh } = query;

  if (data === undefined) {
    if (isOffline) {
      return (
        <ErrorState
          isOffline
          message={t('components.notCached')}
          onRetry={refresh}
        />
      );
    }
    if (errorMessage !== undefined) {
      return <ErrorState message={errorMessage} onRetry={refresh} />;
    }
    return (
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        style={styles.skeleton}
      >
        {skeleton}
      </View>
    );
  }
  if (isOffline) {
    return <OfflineBanner updatedAt={updatedAt} />;
  }
  if (errorMessage !== undefined) {
    return (
      <Notice tone="danger" text={errorMessage}>
        <Button
          variant="secondary"
          compact
          label={t('common.retry')}
          onPress={refresh}
        />
      </Notice>
    );
  }
  return null;
}

const styles = StyleSheet.create({
  skeleton: { gap: spacingScale.md },
});
