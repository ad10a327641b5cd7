import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { showBanner } from '../../components/showBanner';
import { useRemoteQuery } from '../../context/useRemoteQuery';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { RootNavigation } from '../../navigation/routes';
import { listNotifications } from '../../services/notificationService';
import { describeNotification } from './describeNotification';

/** Shows a banner for the newest notification that arrives after the first load. */
export function useNotificationBanners(): void {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation<RootNavigation>();
  const { data: page } = useRemoteQuery({
    queryKey: ['notifications', 'newest'],
    load: api => listNotifications(api, { limit: 1 }),
    isTransient: true,
  });
  const lastSeenTime = useRef<number>(undefined);

  useEffect(() => {
    if (!page) {
      return;
    }
    const newest = page.items.at(0);
    const newestTime = newest ? Date.parse(newest.createdAt) : 0;
    const previousTime = lastSeenTime.current ?? newestTime;
    lastSeenTime.current = Math.max(previousTime, newestTime);
    if (newest && !newest.isRead && newestTime > previousTime) {
      showBanner({
        ...describeNotification(newest, t, formatter),
        onPress: () =>
          navigation.navigate('RequestDetail', { requestId: newest.requestId }),
      });
    }
  }, [page, t, formatter, navigation]);
}
