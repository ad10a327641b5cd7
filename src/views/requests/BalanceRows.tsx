import { useRequestFormatter } from '../../context/useRequestFormatter';
import { useTranslation } from '../../i18n';
import type { LeaveBalance } from '../../models/employeeRequest';
import { ProgressBar } from '../../ui/ProgressBar';
import { LabeledValue } from './LabeledValue';

type Props = { label: string; balances: LeaveBalance[] };

/** Leave across New Year has two balances, each labelled with its year. */
export function BalanceRows({ label, balances }: Props) {
  const { t } = useTranslation();
  return balances.map(balance => (
    <BalanceRow
      key={balance.year}
      balance={balance}
      label={
        balances.length > 1
          ? t('requests.balance.withYear', { label, year: balance.year })
          : label
      }
    />
  ));
}

function BalanceRow({
  label,
  balance,
}: {
  label: string;
  balance: LeaveBalance;
}) {
  const { t } = useTranslation();
  const { formatBalance, formatLeave } = useRequestFormatter();
  const { allowanceMinutes, remainingMinutes } = balance;

  if (allowanceMinutes === null || remainingMinutes === null) {
    return <LabeledValue label={label} value={t('requests.balance.noLimit')} />;
  }
  if (remainingMinutes < 0) {
    const excess = formatLeave(-remainingMinutes);
    return (
      <LabeledValue
        label={label}
        value={t('requests.balance.exceeded', { excess })}
        valueColor="danger"
      />
    );
  }
  return (
    <>
      <LabeledValue
        label={label}
        value={formatBalance(remainingMinutes, allowanceMinutes)}
      />
      <ProgressBar
        label={label}
        fraction={allowanceMinutes && remainingMinutes / allowanceMinutes}
      />
    </>
  );
}
