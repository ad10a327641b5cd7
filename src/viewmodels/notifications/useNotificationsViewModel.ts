import { useNavigation } from '@react-navigation/native';
import { showBanner } from '../../components/showBanner';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import { usePagedQuery } from '../../context/useRemoteQuery';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootNavigation } from '../../navigation/routes';
import {
  listNotifications,
  markNotificationsRead,
} from '../../services/notificationService';

export function useNotificationsViewModel() {
  const navigation = useNavigation<RootNavigation>();
  const notifications = usePagedQuery({
    queryKey: ['notifications', 'list'],
    loadPage: (api, cursor) => listNotifications(api, { cursor }),
  });
  const marking = useRemoteMutation({
    send: markNotificationsRead,
    invalidates: ['notifications', 'today'],
    onError: error =>
      showBanner({ tone: 'danger', title: getErrorMessage(error) }),
  });

  return {
    notifications,
    hasUnread: notifications.data?.some(({ isRead }) => !isRead) ?? false,
    isMarking: marking.isSubmitting,
    markAllRead: () => marking.submit(),
    openRequest: (requestId: string) =>
      navigation.navigate('RequestDetail', { requestId }),
    goBack: () => navigation.goBack(),
  };
}
