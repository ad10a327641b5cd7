import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { RemoteContent } from '../../components/RemoteContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../i18n';
import type { RouteParams } from '../../navigation/routes';
import { EmptyList } from '../../ui/EmptyList';
import { SkeletonCards } from '../../ui/SkeletonCards';
import { useOrderDetailViewModel } from '../../viewmodels/orders/useOrderDetailViewModel';
import { JobCards } from '../schedule/JobCards';

type Props = NativeStackScreenProps<RouteParams, 'OrderJobs'>;

export function OrderJobsScreen({ route }: Props) {
  const { t } = useTranslation();
  const { query, canChange, openJobForm, goBack } = useOrderDetailViewModel(
    route.params.orderId,
  );
  const addAction = { label: t('schedule.addJob'), onPress: openJobForm };

  return (
    <Screen>
      <ScreenHeader
        variant="detail"
        overline={query.data?.number}
        title={t('orders.detail.jobs')}
        onBack={goBack}
      />
      <RemoteContent query={query} skeleton={<SkeletonCards />}>
        {order =>
          order.jobs.length > 0 ? (
            <JobCards jobs={order.jobs} />
          ) : (
            <EmptyList
              icon="layers"
              title={t('orders.detail.noJobs')}
              message={t('orders.detail.noJobsMessage')}
              action={canChange && order.isOpen ? addAction : undefined}
            />
          )
        }
      </RemoteContent>
    </Screen>
  );
}
