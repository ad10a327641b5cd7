import { RemoteList } from '../../components/RemoteList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { REQUEST_TYPE_ICONS } from '../../components/requestAppearance';
import { useSession } from '../../context/SessionProvider';
import { useRequestFormatter } from '../../context/useRequestFormatter';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { AppNotification } from '../../models/notification';
import { Card } from '../../ui/Card';
import { EmptyList } from '../../ui/EmptyList';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { StatusPill } from '../../ui/StatusPill';
import { describeNotification } from '../../viewmodels/notifications/describeNotification';
import { useNotificationsViewModel } from '../../viewmodels/notifications/useNotificationsViewModel';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const inbox = useNotificationsViewModel();

  return (
    <Screen>
      <ScreenHeader
        variant="list"
        title={t('notifications.title')}
        onBack={inbox.goBack}
        actions={
          inbox.hasUnread && (
            <IconButton
              icon="check-square"
              label={t('notifications.markAllRead')}
              disabled={inbox.isMarking}
              onPress={inbox.markAllRead}
            />
          )
        }
      />
      <RemoteList
        query={inbox.notifications}
        keyExtractor={notification => notification.id}
        renderItem={notification => (
          <NotificationCard
            notification={notification}
            onPress={() => inbox.openRequest(notification.requestId)}
          />
        )}
        empty={
          <EmptyList
            icon="bell"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

type Props = { notification: AppNotification; onPress: () => void };

function NotificationCard({ notification, onPress }: Props) {
  const { t } = useTranslation();
  const { formatEventTime } = useRequestFormatter();
  const now = useSession().serverClock.getTime();
  const { tone, title, message } = describeNotification(
    notification,
    t,
    useFormatter(),
  );
  const { isRead, requestType, createdAt } = notification;

  return (
    <Card
      testID="notificationCard"
      tone={isRead ? 'neutral' : 'active'}
      onPress={onPress}
    >
      <ListRow
        icon={REQUEST_TYPE_ICONS[requestType]}
        iconTone={tone}
        caption={formatEventTime(createdAt, now)}
        title={title}
        subtitle={message}
        trailing={
          !isRead && <StatusPill tone="active" label={t('requests.unread')} />
        }
      />
    </Card>
  );
}
