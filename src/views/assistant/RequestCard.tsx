import {
  REQUEST_STATUS_TONES,
  REQUEST_TYPE_ICONS,
} from '../../components/requestAppearance';
import { useTranslation } from '../../i18n';
import type {
  AssistantMessage,
  CardRequest,
  CardValues,
  SubmitRequestAction,
} from '../../models/assistant';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { Notice } from '../../ui/Notice';
import { StatusPill } from '../../ui/StatusPill';
import { Typography } from '../../ui/Typography';
import { useRequestCardViewModel } from '../../viewmodels/assistant/useRequestCardViewModel';
import { CardLayout } from './CardLayout';
import { RecordLink } from './RecordLink';
import { RequestCells } from './RequestCells';

/** A draft to confirm, the request that it became, or a request to withdraw. */
export function RequestCard({ message }: { message: AssistantMessage }) {
  const { t } = useTranslation();
  const card = useRequestCardViewModel(message);
  const { action } = message;
  const errorNotice = card.errorMessage !== undefined && (
    <Notice tone="danger" text={card.errorMessage} />
  );

  function getHeading({ type, leaveKind }: CardValues) {
    return {
      icon: REQUEST_TYPE_ICONS[type],
      title: leaveKind ?? t(`requests.types.${type}`),
    };
  }

  function renderDraft({ draft, missingFields }: SubmitRequestAction) {
    return (
      <CardLayout {...getHeading(draft)} subtitle={t('assistant.card.draft')}>
        <RequestCells values={draft} />
        {errorNotice}
        {missingFields.length > 0 ? (
          <>
            <Typography>{message.text}</Typography>
            <Button
              compact
              label={t('assistant.card.complete')}
              onPress={card.editDraft}
            />
          </>
        ) : (
          <ButtonRow>
            <Button
              compact
              variant="secondary"
              label={t('common.edit')}
              disabled={card.isSubmitting}
              onPress={card.editDraft}
            />
            <Button
              compact
              label={t('common.confirm')}
              busy={card.isSubmitting}
              onPress={() => card.submitDraft(draft)}
            />
          </ButtonRow>
        )}
      </CardLayout>
    );
  }

  function renderRequest(request: CardRequest) {
    const { id, status, approverName } = request;
    const canWithdraw =
      action?.type === 'withdrawRequest' && status === 'pending';
    return (
      <CardLayout
        {...getHeading(request)}
        subtitle={t('assistant.card.sentTo', { name: approverName })}
        status={
          <StatusPill
            label={t(`requests.statuses.${status}`)}
            tone={REQUEST_STATUS_TONES[status]}
          />
        }
      >
        <RequestCells values={request} />
        {errorNotice}
        {canWithdraw && (
          <>
            <Typography>{message.text}</Typography>
            <Button
              compact
              variant="destructive"
              label={t('assistant.card.confirmWithdrawal')}
              busy={card.isSubmitting}
              onPress={() => card.withdrawRequest(id)}
            />
          </>
        )}
        <RecordLink
          label={t('assistant.card.viewRequest')}
          onPress={() => card.openRequest(id)}
        />
      </CardLayout>
    );
  }

  if (card.request) {
    return renderRequest(card.request);
  }
  return action?.type === 'submitRequest' ? renderDraft(action) : null;
}
