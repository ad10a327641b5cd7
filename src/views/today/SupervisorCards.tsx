import { useTranslation } from '../../i18n';
import type { Today } from '../../models/today';
import { Row } from '../../ui/Row';
import { CountCard } from './CountCard';

type Props = {
  today: Today;
  onOpenTeam: () => void;
  onOpenApprovals: () => void;
};

export function SupervisorCards({
  today: { team, counts },
  onOpenTeam,
  onOpenApprovals,
}: Props) {
  const { t } = useTranslation();
  if (!team) {
    return null;
  }

  const teamDetails = [];
  if (team.notIn > 0) {
    teamDetails.push(t('today.notInYet', { total: team.notIn }));
  }
  if (team.onLeave.length > 0) {
    teamDetails.push(
      t('today.membersOnLeave', {
        names: team.onLeave.join(t('today.nameSeparator')),
      }),
    );
  }
  if (teamDetails.length === 0) {
    teamDetails.push(
      t(team.expected === 0 ? 'today.noOneExpected' : 'today.everyoneIn'),
    );
  }

  return (
    <Row gap="md" align="stretch">
      <CountCard
        icon="users"
        title={t('today.teamPresent')}
        value={`${team.present}/${team.expected}`}
        details={teamDetails}
        onPress={onOpenTeam}
      />
      <CountCard
        icon="check-square"
        title={t('today.toApprove')}
        value={String(counts.pendingApprovalCount)}
        details={[
          counts.unreadApprovalCount > 0
            ? t('today.unread', { total: counts.unreadApprovalCount })
            : t('today.noUnread'),
        ]}
        onPress={onOpenApprovals}
      />
    </Row>
  );
}
