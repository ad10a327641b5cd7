import { View } from 'react-native';
import { useTranslation } from '../i18n';
import { EmptyList } from '../ui/EmptyList';

type Props = {
  title?: string;
  message: string;
  isOffline?: boolean;
  onRetry: () => void;
};

export function ErrorState({
  title,
  message,
  isOffline = false,
  onRetry,
}: Props) {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <EmptyList
        icon={isOffline ? 'wifi-off' : 'alert-circle'}
        tone={isOffline ? 'warning' : 'danger'}
        title={
          title ?? t(isOffline ? 'common.offline' : 'components.loadFailed')
        }
        message={message}
        action={{
          label: t('common.retry'),
          icon: 'refresh-cw',
          onPress: onRetry,
        }}
      />
    </View>
  );
}
