import { ScrollView, StyleSheet, View } from 'react-native';
import { useRequestFormatter } from '../../context/useRequestFormatter';
import { useTranslation } from '../../i18n';
import type { LeaveBalance } from '../../models/employeeRequest';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Typography } from '../../ui/Typography';
import { spacingScale } from '../../ui/tokens';

type Props = {
  balances: LeaveBalance[];
  onSelect: (leaveKind: string) => void;
};

export function BalanceStrip({ balances, onSelect }: Props) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {balances.map(balance => (
        <Card
          key={balance.leaveKind}
          onPress={() => onSelect(balance.leaveKind)}
          style={styles.card}
        >
          <BalanceFigures balance={balance} />
        </Card>
      ))}
    </ScrollView>
  );
}

function BalanceFigures({ balance }: { balance: LeaveBalance }) {
  const { t } = useTranslation();
  const { formatLeave } = useRequestFormatter();
  const { leaveKind, allowanceMinutes, remainingMinutes } = balance;
  const hasLimit = allowanceMinutes !== null && remainingMinutes !== null;
  const usedMinutes = balance.approvedMinutes + balance.pendingMinutes;

  return (
    <>
      <View>
        <Typography variant="label" numberOfLines={1}>
          {leaveKind}
        </Typography>
        <Typography variant="subheading">
          {formatLeave(hasLimit ? Math.max(remainingMinutes, 0) : usedMinutes)}
        </Typography>
        <Typography variant="caption">
          {hasLimit
            ? t('requests.balance.left', {
                allowance: formatLeave(allowanceMinutes),
              })
            : t('requests.balance.used')}
        </Typography>
      </View>
      {hasLimit && (
        <ProgressBar
          height={4}
          label={leaveKind}
          fraction={allowanceMinutes && remainingMinutes / allowanceMinutes}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacingScale.lg },
  content: {
    gap: spacingScale.sm,
    paddingHorizontal: spacingScale.lg,
    paddingBottom: 2,
  },
  card: {
    minWidth: 136,
    maxWidth: 220,
    gap: spacingScale.sm,
    padding: spacingScale.md,
  },
});
