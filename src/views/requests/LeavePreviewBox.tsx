import { View } from 'react-native';
import { useRequestFormatter } from '../../context/useRequestFormatter';
import { useTranslation } from '../../i18n';
import type { LeavePreview } from '../../models/employeeRequest';
import type { RemoteState } from '../../models/remoteState';
import { Notice } from '../../ui/Notice';
import { Skeleton } from '../../ui/Skeleton';
import { Typography } from '../../ui/Typography';
import { createThemedStyles } from '../../ui/theme';
import { cornerRadii, spacingScale } from '../../ui/tokens';
import { BalanceRows } from './BalanceRows';
import { LabeledValue } from './LabeledValue';

export function LeavePreviewBox({
  preview,
}: {
  preview: RemoteState<LeavePreview>;
}) {
  const { t } = useTranslation();
  const { formatLeave, formatPeriod } = useRequestFormatter();
  const styles = useStyles();
  const { data, isOffline, errorMessage } = preview;

  if (isOffline) {
    return (
      <Notice
        tone="neutral"
        icon="wifi-off"
        text={t('requests.form.previewOffline')}
      />
    );
  }
  if (errorMessage) {
    return <Notice tone="warning" text={errorMessage} />;
  }
  if (!data) {
    return <Skeleton height={112} radius={cornerRadii.field} />;
  }
  return (
    <View testID="leavePreview" aria-live="polite" style={styles.box}>
      <View>
        <LabeledValue
          label={t('requests.form.timeCharged')}
          value={formatLeave(data.durationMinutes)}
        />
        <Typography variant="caption">
          {data.isProvisional ? t('requests.provisional') : formatPeriod(data)}
        </Typography>
      </View>
      <BalanceRows
        label={t('requests.balance.afterRequest')}
        balances={data.balances}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  box: {
    gap: spacingScale.sm,
    padding: spacingScale.md,
    borderRadius: cornerRadii.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
}));
