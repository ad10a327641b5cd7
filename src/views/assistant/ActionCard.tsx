import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { AssistantMessage } from '../../models/assistant';
import type { PunchKind } from '../../models/attendance';
import { Button } from '../../ui/Button';
import { isIconName } from '../../ui/Icon';
import { getAppTitle } from '../../viewmodels/apps/getAppTitle';
import { useOpenApp } from '../apps/useOpenApp';
import { CardLayout } from './CardLayout';
import { RequestCard } from './RequestCard';

type Props = {
  message: AssistantMessage;
  onPunch: (kind: PunchKind) => void;
};

export function ActionCard({ message, onPunch }: Props) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const openApp = useOpenApp();
  const { action, punchedAt } = message;

  if (action?.type === 'punch') {
    const kind = action.punchKind;
    const title = t(`clock.action.${kind}`);
    return punchedAt ? (
      <CardLayout
        icon="check-circle"
        title={title}
        subtitle={t('clock.recordedAt', { time: formatTime(punchedAt) })}
      />
    ) : (
      <CardLayout
        icon={kind === 'in' ? 'log-in' : 'log-out'}
        title={title}
        subtitle={t('assistant.card.notRecorded')}
      >
        <Button
          compact
          label={t('assistant.card.continue')}
          onPress={() => onPunch(kind)}
        />
      </CardLayout>
    );
  }
  if (action?.type === 'openApp') {
    const { app } = action;
    return (
      <CardLayout
        icon={isIconName(app.icon) ? app.icon : 'grid'}
        title={getAppTitle(app, t)}
        subtitle={t(`assistant.card.${app.kind}App`)}
      >
        <Button
          compact
          label={t('assistant.card.open')}
          onPress={() => openApp(app)}
        />
      </CardLayout>
    );
  }
  return <RequestCard message={message} />;
}
