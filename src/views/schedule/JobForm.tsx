import { useState } from 'react';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { OptionField } from '../../components/OptionField';
import { MINUTE_MS } from '../../config/time';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import { getDurationMs } from '../../models/timeline';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { SelectField } from '../../ui/SelectField';
import type { JobDraft } from '../../viewmodels/schedule/useJobDraft';
import { useJobFormViewModel } from '../../viewmodels/schedule/useJobFormViewModel';
import { QuantityField } from '../orders/QuantityField';
import { JobFormWarnings } from './JobFormWarnings';
import { LineBusyDialog } from './LineBusyDialog';
import { OrderPickerSheet } from './OrderPickerSheet';
import { TimestampFields } from './TimestampFields';

export function JobForm({ draft }: { draft: JobDraft }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatNumber, toIsoDate } =
    useFormatter();
  const viewModel = useJobFormViewModel(draft);
  const { values, errors, order, lineOptions, conflict } = viewModel;
  const [isPickerOpen, setIsPickerOpen] = useState(!draft.order);
  const durationMinutes = getDurationMs(values) / MINUTE_MS;

  return (
    <>
      <Card>
        {draft.order ? (
          <ListRow
            icon="package"
            caption={draft.order.number}
            title={draft.order.product}
            subtitle={t('orders.due', {
              date: formatDate(draft.order.dueDate),
            })}
          />
        ) : (
          <SelectField
            label={t('schedule.form.order')}
            icon="package"
            placeholder={t('schedule.form.chooseOrder')}
            value={order && `${order.number} · ${order.product}`}
            error={errors.orderId?.message}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        <OptionField
          label={t('schedule.job.line')}
          icon="columns"
          options={lineOptions}
          hint={
            lineOptions.find(({ value }) => value === values.line)?.description
          }
          selectedValue={values.line}
          onSelect={viewModel.setLine}
          error={errors.line?.message}
        />
        <TimestampFields
          dateLabel={t('schedule.form.startDate')}
          timeLabel={t('schedule.form.startTime')}
          value={values.start}
          onChange={viewModel.setStart}
          error={errors.start?.message}
        />
        <TimestampFields
          dateLabel={t('schedule.form.endDate')}
          timeLabel={t('schedule.form.endTime')}
          value={values.end}
          onChange={viewModel.setEnd}
          error={errors.end?.message}
          hint={t('schedule.form.duration', {
            duration: formatDuration(durationMinutes),
          })}
        />
        <QuantityField
          control={viewModel.control}
          name="qty"
          rules={viewModel.qtyRules}
          label={t('schedule.job.qty')}
          hint={
            order &&
            t('schedule.tray.unscheduledQty', {
              qty: formatNumber(order.unscheduledQty),
            })
          }
        />
      </Card>
      <JobFormWarnings viewModel={viewModel} />
      {errors.root && <Notice tone="danger" text={errors.root.message} />}
      <Button
        label={t('schedule.form.save')}
        icon="check"
        busy={viewModel.isSubmitting}
        onPress={viewModel.submit}
      />
      <OrderPickerSheet
        visible={isPickerOpen}
        onSelect={viewModel.selectOrder}
        onClose={() => setIsPickerOpen(false)}
      />
      {conflict && (
        <LineBusyDialog
          conflict={conflict}
          date={toIsoDate(values.start)}
          onAcceptFreeInterval={viewModel.acceptFreeInterval}
          onDismiss={viewModel.dismissConflict}
        />
      )}
      <DiscardChangesDialog hasChanges={viewModel.hasChanges} />
    </>
  );
}
