import { View } from 'react-native';
import { MINUTE_MS } from '../../config/time';
import { useProfile } from '../../context/ProfileProvider';
import { useRequestFormatter } from '../../context/useRequestFormatter';
import { useServerTime } from '../../context/useServerTime';
import { useTranslation } from '../../i18n';
import type { RequestDetail, RequestEvent } from '../../models/employeeRequest';
import { Card } from '../../ui/Card';
import type { IconName } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { Row } from '../../ui/Row';
import { Typography } from '../../ui/Typography';
import { createThemedStyles } from '../../ui/theme';
import { spacingScale, type Tone } from '../../ui/tokens';

type Appearance = { icon: IconName; tone: Tone };

const EVENT_APPEARANCES: Record<RequestEvent['kind'], Appearance> = {
  submitted: { icon: 'send', tone: 'success' },
  seen: { icon: 'eye', tone: 'success' },
  reassigned: { icon: 'corner-up-right', tone: 'active' },
  approved: { icon: 'check', tone: 'success' },
  rejected: { icon: 'x', tone: 'danger' },
  withdrawn: { icon: 'corner-up-left', tone: 'neutral' },
};

export function RequestTimeline({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const { formatEventTime, formatElapsedTime } = useRequestFormatter();
  const styles = useStyles();
  const profile = useProfile();
  const now = useServerTime(MINUTE_MS);
  const { events, approver, canDecide } = request;
  const isPending = request.status === 'pending';
  const pendingMinutes = Math.floor(
    (now - Date.parse(request.createdAt)) / MINUTE_MS,
  );

  return (
    <Card style={styles.card}>
      {events.map(({ id, kind, person, createdAt }, index) => (
        <TimelineStep
          key={id}
          {...EVENT_APPEARANCES[kind]}
          title={t(`requests.detail.events.${kind}`, {
            name:
              person.id === profile.id
                ? t('requests.detail.you')
                : person.displayName,
          })}
          caption={formatEventTime(createdAt, now)}
          isLast={!isPending && index === events.length - 1}
        />
      ))}
      {isPending && (
        <TimelineStep
          icon="clock"
          tone="warning"
          title={
            canDecide
              ? t('requests.detail.waitingForYou')
              : t('requests.detail.waitingFor', { name: approver.displayName })
          }
          caption={
            pendingMinutes < 1
              ? t('requests.detail.justNow')
              : t('requests.detail.waitingTime', {
                  duration: formatElapsedTime(pendingMinutes),
                })
          }
          isLast
        />
      )}
    </Card>
  );
}

type StepProps = Appearance & {
  title: string;
  caption: string;
  isLast: boolean;
};

function TimelineStep({ icon, tone, title, caption, isLast }: StepProps) {
  const styles = useStyles();
  return (
    <Row accessible gap="md" align="stretch">
      <View style={styles.marker}>
        <IconBadge round size={30} icon={icon} tone={tone} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View style={[styles.text, !isLast && styles.spaced]}>
        <Typography variant="bodyStrong">{title}</Typography>
        <Typography variant="caption">{caption}</Typography>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: 0 },
  marker: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.border },
  text: { flex: 1 },
  spaced: { paddingBottom: spacingScale.lg },
}));
