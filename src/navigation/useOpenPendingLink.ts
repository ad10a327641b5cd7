import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showBanner } from '../components/showBanner';
import { usePendingLink } from '../context/PendingLinkProvider';
import { i18next } from '../i18n';
import { parseOrderLink } from '../models/orderLink';
import type { RootNavigation } from './routes';

/** Opens an incoming link. Call it from a screen that stays mounted for the whole session. */
export function useOpenPendingLink(): void {
  const navigation = useNavigation<RootNavigation>();
  const { url, clearUrl } = usePendingLink();

  useEffect(() => {
    if (url === null) {
      return;
    }
    clearUrl();
    const orderId = parseOrderLink(url);
    if (orderId) {
      navigation.push('OrderDetail', { orderId });
    } else {
      showBanner({ tone: 'warning', title: i18next.t('orders.invalidLink') });
    }
  }, [url, clearUrl, navigation]);
}
