import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { OrderDetail } from '../../models/order';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Sheet } from '../../ui/Sheet';
import { useOutputForm } from '../../viewmodels/orders/useOutputForm';
import { QuantityField } from './QuantityField';

type FormProps = { order: OrderDetail; onClose: () => void };
type Props = FormProps & { visible: boolean };

const MODES = ['batch', 'total'] as const;

export function OutputSheet({ visible, order, onClose }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Sheet
      visible={visible}
      title={t(`orders.output.${order.isOpen ? 'title' : 'correct'}`)}
      subtitle={t('orders.output.reported', {
        doneQty: formatNumber(order.doneQty),
        qty: formatNumber(order.qty),
      })}
      onClose={onClose}
    >
      <OutputForm order={order} onClose={onClose} />
    </Sheet>
  );
}

function OutputForm({ order, onClose }: FormProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const form = useOutputForm(order, onClose);
  const { mode, nextTotal, remainingQty, errorMessage } = form;

  return (
    <>
      {order.isOpen && (
        <SegmentedControl
          options={MODES.map(value => ({
            value,
            label: t(`orders.output.modes.${value}`),
          }))}
          selectedValue={mode}
          onSelect={form.selectMode}
          disabled={form.isSubmitting}
        />
      )}
      <QuantityField
        key={mode}
        control={form.control}
        name={form.fieldName}
        rules={form.rules}
        label={t(`orders.output.labels.${mode}`)}
        hint={
          nextTotal === undefined
            ? undefined
            : t('orders.output.newTotal', {
                doneQty: formatNumber(nextTotal),
                qty: formatNumber(order.qty),
              })
        }
        onSubmitEditing={() => form.submit()}
      />
      {mode === 'batch' && remainingQty > 0 && (
        <Row>
          <Chip
            label={t('orders.output.allRemaining', {
              qty: formatNumber(remainingQty),
            })}
            onPress={form.fillRemainingQty}
          />
        </Row>
      )}
      {errorMessage && <Notice tone="danger" text={errorMessage} />}
      <Button
        label={t('orders.output.save')}
        icon="check"
        busy={form.isSubmitting}
        onPress={form.submit}
      />
    </>
  );
}
