import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Controller } from 'react-hook-form';
import { DateField } from '../../components/DateField';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { FormScreen } from '../../components/FormScreen';
import { RemoteStatus } from '../../components/RemoteStatus';
import { useTranslation } from '../../i18n';
import type { OrderDetail } from '../../models/order';
import type { RouteParams } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { useOrderQuery } from '../../viewmodels/orders/orderQueries';
import { useOrderFormViewModel } from '../../viewmodels/orders/useOrderFormViewModel';
import { FormSkeleton } from './FormSkeleton';
import { QuantityField } from './QuantityField';
import { SuggestingField } from './SuggestingField';

type Props = NativeStackScreenProps<RouteParams, 'OrderForm'>;

export function OrderFormScreen({ route, navigation }: Props) {
  const { t } = useTranslation();
  const orderId = route.params?.orderId;
  const query = useOrderQuery(orderId);

  return (
    <FormScreen
      title={t(orderId ? 'orders.form.editTitle' : 'orders.newOrder')}
      onBack={navigation.goBack}
    >
      {orderId && !query.data ? (
        <RemoteStatus query={query} skeleton={<FormSkeleton />} />
      ) : (
        <OrderForm order={query.data} />
      )}
    </FormScreen>
  );
}

function OrderForm({ order }: { order?: OrderDetail }) {
  const { t } = useTranslation();
  const viewModel = useOrderFormViewModel(order);
  const { control, rules, focusField, conflictingValues, errorMessage } =
    viewModel;

  return (
    <>
      <Card>
        <SuggestingField
          control={control}
          name="customer"
          rules={rules.customer}
          icon="briefcase"
          onComplete={() => focusField('product')}
        />
        <SuggestingField
          control={control}
          name="product"
          rules={rules.product}
          icon="package"
          onComplete={() => focusField('qty')}
        />
        <QuantityField
          control={control}
          name="qty"
          rules={rules.qty}
          label={t('orders.form.qty')}
        />
        <Controller
          control={control}
          name="dueDate"
          rules={rules.dueDate}
          render={({ field, fieldState }) => (
            <DateField
              label={t('orders.form.dueDate')}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
              hint={
                viewModel.isDueDatePast
                  ? t('orders.form.pastDueDate')
                  : undefined
              }
            />
          )}
        />
      </Card>
      {conflictingValues.length > 0 && (
        <Notice
          tone="warning"
          title={t('orders.form.concurrentChange')}
          text={conflictingValues.join('\n')}
        />
      )}
      {errorMessage && <Notice tone="danger" text={errorMessage} />}
      <Button
        label={t(order ? 'orders.form.save' : 'orders.form.create')}
        icon="check"
        busy={viewModel.isSubmitting}
        onPress={viewModel.submit}
      />
      <DiscardChangesDialog hasChanges={viewModel.hasChanges} />
    </>
  );
}
