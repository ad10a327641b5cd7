import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { REQUEST_STATUS_TONES } from '../../components/requestAppearance';
import { useRequestFormatter } from '../../context/useRequestFormatter';
import { useTranslation } from '../../i18n';
import type { RequestDetail } from '../../models/employeeRequest';
import { Card } from '../../ui/Card';
import { InfoCell } from '../../ui/InfoCell';
import { Row } from '../../ui/Row';
import { StatusPill } from '../../ui/StatusPill';
import { Typography } from '../../ui/Typography';

const MAX_SUMMARY_REASON_LENGTH = 60;
const DECISION_ANIMATION = ZoomIn.delay(200).springify();

/** The header does not scroll, so a longer reason gets its own section. */
export function fitsInSummary(reason: string): boolean {
  return reason.length <= MAX_SUMMARY_REASON_LENGTH && !reason.includes('\n');
}

export function RequestSummaryCard({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const { getName, getAmount, listTimeCells } = useRequestFormatter();
  const { status, reason, employee } = request;
  const [initialStatus] = useState(status);

  return (
    <Card testID="requestSummary">
      <Row>
        <View style={styles.titles}>
          <Typography variant="footnote" numberOfLines={2}>
            {employee.displayName} · {getAmount(request)}
          </Typography>
          <Typography variant="heading" numberOfLines={2}>
            {getName(request)}
          </Typography>
        </View>
        <Animated.View
          key={status}
          entering={status === initialStatus ? undefined : DECISION_ANIMATION}
        >
          <StatusPill
            tone={REQUEST_STATUS_TONES[status]}
            label={t(`requests.statuses.${status}`)}
            icon={status === 'pending' ? undefined : 'lock'}
          />
        </Animated.View>
      </Row>
      <Row>
        {listTimeCells(request, false).map(cell => (
          <InfoCell key={cell.label} {...cell} />
        ))}
      </Row>
      {reason !== '' && fitsInSummary(reason) && (
        <Typography color="textPrimary">{reason}</Typography>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titles: { flex: 1 },
});
