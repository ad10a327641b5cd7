import { useRef } from 'react';
import { useTranslation } from '../../i18n';
import {
  MAX_REASON_LENGTH,
  type RequestDetail,
} from '../../models/employeeRequest';
import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { Sheet } from '../../ui/Sheet';
import { TextField } from '../../ui/TextField';
import type { RequestDetailViewModel } from '../../viewmodels/requests/useRequestDetailViewModel';

type Props = { request: RequestDetail; detail: RequestDetailViewModel };

export function RequestActions({ request, detail }: Props) {
  if (request.canDecide) {
    return <DecisionActions request={request} detail={detail} />;
  }
  if (request.canWithdraw) {
    return <WithdrawAction request={request} detail={detail} />;
  }
  return <NextRequestAction detail={detail} />;
}

function NextRequestAction({ detail }: Pick<Props, 'detail'>) {
  const { t } = useTranslation();
  const { nextRequestId } = detail;
  return (
    nextRequestId !== undefined && (
      <ActionBar>
        <Button
          trailingIcon="arrow-right"
          label={t('requests.detail.next')}
          onPress={() => detail.showRequest(nextRequestId)}
        />
      </ActionBar>
    )
  );
}

function DecisionActions({ request, detail }: Props) {
  const { t } = useTranslation();
  const name = request.employee.displayName;
  // Keeps the typed reason while the sheet is closed.
  const rejectReason = useRef('');

  return (
    <>
      <ActionBar>
        <Button
          variant="danger"
          icon="x"
          label={t('requests.detail.reject')}
          onPress={() => detail.openPrompt('reject')}
        />
        <Button
          icon="check"
          label={t('requests.detail.approve')}
          onPress={() => detail.openPrompt('approve')}
        />
      </ActionBar>
      <ConfirmationDialog
        visible={detail.prompt === 'approve'}
        icon="check-circle"
        title={t('requests.detail.approveTitle')}
        message={t('requests.detail.approveMessage', { name })}
        confirmLabel={t('requests.detail.approve')}
        cancelLabel={t('common.cancel')}
        busy={detail.isSubmitting}
        onConfirm={detail.approveRequest}
        onCancel={detail.closePrompt}
      />
      <Sheet
        visible={detail.prompt === 'reject'}
        title={t('requests.detail.rejectTitle')}
        subtitle={t('requests.detail.rejectMessage', { name })}
        dismissible={!detail.isSubmitting}
        onClose={detail.closePrompt}
      >
        <TextField
          testID="rejectReason"
          label={t('requests.detail.rejectReasonLabel')}
          icon="edit-3"
          multiline
          maxLength={MAX_REASON_LENGTH}
          defaultValue={rejectReason.current}
          onChangeText={text => {
            rejectReason.current = text;
            detail.clearTransitionError();
          }}
          error={detail.transitionErrorMessage}
        />
        <Button
          variant="destructive"
          label={t('requests.detail.rejectConfirm')}
          busy={detail.isSubmitting}
          onPress={() => detail.rejectRequest(rejectReason.current)}
        />
      </Sheet>
    </>
  );
}

function WithdrawAction({ request, detail }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <ActionBar>
        <Button
          variant="danger"
          icon="corner-up-left"
          label={t('requests.detail.withdraw')}
          onPress={() => detail.openPrompt('withdraw')}
        />
      </ActionBar>
      <ConfirmationDialog
        visible={detail.prompt === 'withdraw'}
        icon="corner-up-left"
        title={t('requests.detail.withdrawTitle')}
        message={t('requests.detail.withdrawMessage', {
          name: request.approver.displayName,
        })}
        confirmLabel={t('requests.detail.withdraw')}
        cancelLabel={t('requests.detail.keep')}
        destructive
        busy={detail.isSubmitting}
        onConfirm={detail.withdrawRequest}
        onCancel={detail.closePrompt}
      />
    </>
  );
}
