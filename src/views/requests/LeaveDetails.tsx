import { REQUEST_STATUS_TONES } from '../../components/requestAppearance';
import { useRequestFormatter } from '../../context/useRequestFormatter';
import { useTranslation } from '../../i18n';
import type { RequestDetail } from '../../models/employeeRequest';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { StatusPill } from '../../ui/StatusPill';
import { BalanceRows } from './BalanceRows';
import { LabeledValue } from './LabeledValue';

/** The balance, and for an approver also who else is away. */
export function LeaveDetails({ request }: { request: RequestDetail }) {
  const { t } = useTranslation();
  const { formatDateRange } = useRequestFormatter();
  const { status, balances, teammateLeave, isProvisional } = request;
  const isActive = status === 'pending' || status === 'approved';
  const awayCount = new Set(teammateLeave?.map(leave => leave.employee.id))
    .size;

  return (
    <>
      {isProvisional && isActive && (
        <Notice tone="planned" text={t('requests.provisional')} />
      )}
      {(balances.length > 0 || teammateLeave) && (
        <Card>
          <BalanceRows
            label={t(
              status === 'pending'
                ? 'requests.balance.afterApproval'
                : 'requests.balance.current',
            )}
            balances={balances}
          />
          {teammateLeave && (
            <LabeledValue
              label={t('requests.detail.teammatesAway')}
              value={
                awayCount > 0 ? String(awayCount) : t('requests.detail.noOne')
              }
            />
          )}
          {teammateLeave?.map(leave => (
            <ListRow
              key={leave.id}
              icon="user"
              iconTone="planned"
              title={leave.employee.displayName}
              subtitle={formatDateRange(leave.workDate, leave.lastWorkDate)}
              trailing={
                <StatusPill
                  tone={REQUEST_STATUS_TONES[leave.status]}
                  label={t(`requests.statuses.${leave.status}`)}
                />
              }
            />
          ))}
        </Card>
      )}
    </>
  );
}
