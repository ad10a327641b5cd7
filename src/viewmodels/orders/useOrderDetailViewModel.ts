import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { showBanner } from '../../components/showBanner';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import { useTranslation } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import type { RootNavigation } from '../../navigation/routes';
import { cancelOrder } from '../../services/orderService';
import { PRODUCTION_TOPICS, useCanPlan, useOrderQuery } from './orderQueries';

export function useOrderDetailViewModel(orderId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const query = useOrderQuery(orderId);
  const canPlan = useCanPlan();
  const [overlay, setOverlay] = useState<'output' | 'cancellation'>();
  const closeOverlay = () => setOverlay(undefined);

  const cancellation = useRemoteMutation({
    send: api => cancelOrder(api, orderId),
    invalidates: PRODUCTION_TOPICS,
    onSuccess({ number }) {
      closeOverlay();
      const title = t('orders.detail.cancelled', { number });
      showBanner({ tone: 'success', title });
    },
    onError(error) {
      closeOverlay();
      showBanner({ tone: 'danger', title: getErrorMessage(error) });
    },
  });

  return {
    query,
    canChange:
      canPlan && query.data !== undefined && query.data.status !== 'cancelled',
    overlay,
    openOverlay: setOverlay,
    closeOverlay,
    isCancelling: cancellation.isSubmitting,
    confirmCancellation: () => cancellation.submit(undefined),
    openOrderForm: () => navigation.navigate('OrderForm', { orderId }),
    openJobForm: () => navigation.navigate('JobForm', { orderId }),
    openJobs: () => navigation.navigate('OrderJobs', { orderId }),
    openProgressLog: () => navigation.navigate('OrderProgress', { orderId }),
    openPrint: () =>
      navigation.navigate('Print', {
        documentType: 'order',
        documentId: orderId,
      }),
    goBack: navigation.goBack,
  };
}
