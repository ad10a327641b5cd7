import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState } from 'react';
import { RemoteContent } from '../../components/RemoteContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../i18n';
import type { RouteParams } from '../../navigation/routes';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { IconButton } from '../../ui/IconButton';
import { useIsCompactWindow } from '../../ui/useIsCompactWindow';
import { useOrderDetailViewModel } from '../../viewmodels/orders/useOrderDetailViewModel';
import { OrderDetailContent } from './OrderDetailContent';
import { OrderDetailSkeleton } from './OrderDetailSkeleton';
import { OrderOverview, OrderOverviewSkeleton } from './OrderOverview';
import { OutputSheet } from './OutputSheet';

type Props = NativeStackScreenProps<RouteParams, 'OrderDetail'>;

export function OrderDetailScreen({ route }: Props) {
  const { t } = useTranslation();
  const viewModel = useOrderDetailViewModel(route.params.orderId);
  const { query, overlay, closeOverlay } = viewModel;
  const order = query.data;
  const needsJob = order?.status === 'received';
  const [isExpanded, setIsExpanded] = useState(false);
  // In a compact window the summary scrolls with the content instead of staying in the header.
  const isCompact = useIsCompactWindow();
  const summary = order && (
    <Card testID="orderSummary" onPress={() => setIsExpanded(!isExpanded)}>
      <OrderOverview order={order} large expanded={isCompact || isExpanded} />
    </Card>
  );
  const summarySkeleton = (
    <Card>
      <OrderOverviewSkeleton />
    </Card>
  );

  return (
    <Screen>
      <ScreenHeader
        variant="detail"
        title={t('orders.detail.title')}
        onBack={viewModel.goBack}
        actions={
          order && (
            <IconButton
              icon="printer"
              label={t('common.print')}
              onPress={viewModel.openPrint}
            />
          )
        }
      >
        {!isCompact && summary}
        {!isCompact && query.isLoading && summarySkeleton}
      </ScreenHeader>
      <RemoteContent
        query={query}
        skeleton={
          <>
            {isCompact && summarySkeleton}
            <OrderDetailSkeleton />
          </>
        }
      >
        {data => (
          <>
            {isCompact && summary}
            <OrderDetailContent order={data} viewModel={viewModel} />
          </>
        )}
      </RemoteContent>
      {order && viewModel.canChange && (
        <>
          <ActionBar>
            {order.isOpen && (
              <Button
                variant={needsJob ? 'primary' : 'secondary'}
                label={t('schedule.addJob')}
                onPress={viewModel.openJobForm}
              />
            )}
            <Button
              variant={order.isOpen && !needsJob ? 'primary' : 'secondary'}
              label={t(`orders.output.${order.isOpen ? 'title' : 'correct'}`)}
              onPress={() => viewModel.openOverlay('output')}
            />
          </ActionBar>
          <OutputSheet
            visible={overlay === 'output'}
            order={order}
            onClose={closeOverlay}
          />
          <ConfirmationDialog
            visible={overlay === 'cancellation'}
            icon="slash"
            title={t('orders.detail.cancelTitle', { number: order.number })}
            message={t('orders.detail.cancelMessage')}
            confirmLabel={t('orders.detail.cancel')}
            cancelLabel={t('orders.detail.keep')}
            destructive
            busy={viewModel.isCancelling}
            onConfirm={viewModel.confirmCancellation}
            onCancel={closeOverlay}
          />
        </>
      )}
    </Screen>
  );
}
