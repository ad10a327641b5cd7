import { useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { OrderCounts } from '../../models/order';
import { Icon } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Touchable } from '../../ui/Touchable';
import { createThemedStyles } from '../../ui/theme';
import { spacingScale } from '../../ui/tokens';
import { OrderPickerSheet } from './OrderPickerSheet';

type Props = { counts: OrderCounts; onSelectOrder: (orderId: string) => void };

export function OrderTray({ counts, onSelectOrder }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacingScale.md);
  const [isOpen, setIsOpen] = useState(false);
  const dueDate = counts.earliestUnscheduledDueDate;

  return (
    <>
      <Touchable
        onPress={() => setIsOpen(true)}
        style={[styles.tray, { paddingBottom }]}
      >
        {dueDate ? (
          <ListRow
            icon="inbox"
            title={t('schedule.tray.count', { count: counts.unscheduledCount })}
            subtitle={t('schedule.tray.earliestDue', {
              date: formatDate(dueDate),
            })}
            trailing={<Icon name="chevron-up" color="textSecondary" />}
          />
        ) : (
          <ListRow
            icon="check-circle"
            iconTone="success"
            title={t('schedule.tray.emptyTitle')}
          />
        )}
      </Touchable>
      <OrderPickerSheet
        visible={isOpen}
        onSelect={order => onSelectOrder(order.id)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tray: {
    paddingHorizontal: spacingScale.lg,
    paddingTop: spacingScale.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
