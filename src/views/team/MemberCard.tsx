import type { TFunction } from 'i18next';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../i18n';
import type { Formatter } from '../../i18n/format';
import { useFormatter } from '../../i18n/useFormatter';
import type { MemberStatus, TeamMember } from '../../models/team';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { StatusPill } from '../../ui/StatusPill';
import { spacingScale, type Tone } from '../../ui/tokens';

const APPEARANCES: Record<MemberStatus, { tone: Tone; icon: IconName }> = {
  in: { tone: 'success', icon: 'user-check' },
  late: { tone: 'warning', icon: 'clock' },
  notIn: { tone: 'danger', icon: 'user-x' },
  out: { tone: 'active', icon: 'log-out' },
  onLeave: { tone: 'planned', icon: 'sun' },
  noShift: { tone: 'neutral', icon: 'user' },
};

function describeMember(
  { status, day }: TeamMember,
  t: TFunction,
  { formatTime, formatTimeRange, formatDuration }: Formatter,
): string | undefined {
  const { inAt, outAt, expectedStart } = day;
  if (status === 'onLeave') {
    return day.leaves[0].leaveKindName ?? undefined;
  }
  if (status === 'out' && outAt) {
    return inAt
      ? formatTimeRange(inAt, outAt)
      : t('team.outAt', { time: formatTime(outAt) });
  }
  if (inAt) {
    const values = {
      time: formatTime(inAt),
      duration: formatDuration(day.lateMinutes),
    };
    return t(status === 'late' ? 'team.lateBy' : 'team.inAt', values);
  }
  return expectedStart
    ? t('team.expectedAt', { time: formatTime(expectedStart) })
    : undefined;
}

type Props = { member: TeamMember; onPress: () => void };

export function MemberCard({ member, onPress }: Props) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { status, day } = member;
  const { icon } = APPEARANCES[status];
  const isNotDueYet =
    status === 'notIn' && !day.anomalies.includes('missingIn');
  const tone = isNotDueYet ? 'neutral' : APPEARANCES[status].tone;

  return (
    <Card testID="memberCard" tone={tone} onPress={onPress} style={styles.card}>
      <ListRow
        icon={icon}
        iconTone={tone}
        title={member.displayName}
        subtitle={describeMember(member, t, formatter)}
        trailing={
          <StatusPill tone={tone} label={t(`team.statuses.${status}`)} />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacingScale.sm },
});
