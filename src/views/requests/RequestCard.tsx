import { StyleSheet, View } from 'react-native';
import {
  REQUEST_STATUS_TONES,
  REQUEST_TYPE_ICONS,
} from '../../components/requestAppearance';
import { useRequestFormatter } from '../../context/useRequestFormatter';
import { useTranslation } from '../../i18n';
import type { RequestSummary } from '../../models/employeeRequest';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { InfoCell } from '../../ui/InfoCell';
import { Row } from '../../ui/Row';
import { StatusPill } from '../../ui/StatusPill';
import { Typography } from '../../ui/Typography';
import { spacingScale } from '../../ui/tokens';

type Props = { request: RequestSummary; isOwn: boolean; onPress: () => void };

export function RequestCard({ request, isOwn, onPress }: Props) {
  const { t } = useTranslation();
  const { getName, getAmount, listTimeCells } = useRequestFormatter();
  const { type, status, isUnread, employee } = request;
  const tone = REQUEST_STATUS_TONES[status];
  const name = getName(request);
  const amount = getAmount(request);

  return (
    <Card testID="requestCard" tone={tone} onPress={onPress}>
      <Row gap="md">
        <IconBadge icon={REQUEST_TYPE_ICONS[type]} />
        <View style={styles.titles}>
          <Typography variant="title" numberOfLines={2}>
            {isOwn ? name : employee.displayName}
          </Typography>
          <Typography variant="footnote">
            {isOwn ? amount : `${name} · ${amount}`}
          </Typography>
        </View>
        <View style={styles.pills}>
          {isUnread && (
            <StatusPill tone="active" label={t('requests.unread')} />
          )}
          {/* For an approver, "New" already means pending. */}
          {!(isUnread && status === 'pending') && (
            <StatusPill tone={tone} label={t(`requests.statuses.${status}`)} />
          )}
        </View>
      </Row>
      <Row>
        {listTimeCells(request, true).map(cell => (
          <InfoCell key={cell.label} {...cell} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
  pills: { alignItems: 'flex-end', gap: spacingScale.xs },
});
