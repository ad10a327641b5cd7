import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../context/DependenciesContext';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Touchable } from '../../ui/Touchable';
import { Typography } from '../../ui/Typography';
import {
  cornerRadii,
  MIN_TOUCH_TARGET,
  palette,
  spacingScale,
} from '../../ui/tokens';

type Props = { date: string; today: string; onSelect: (date: string) => void };

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function WeekStrip({ date, today, onSelect }: Props) {
  const { t, i18n } = useTranslation();
  const { DateTimePicker } = useDependencies();
  const { toMoment, toIsoDate, formatMonth, formatWeekday, formatLongDate } =
    useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekDates = ISO_WEEKDAYS.map(weekday =>
    toIsoDate(toMoment(date).isoWeekday(weekday).valueOf()),
  );

  function selectWeek(weekOffset: number): void {
    onSelect(toIsoDate(toMoment(date).add(weekOffset, 'weeks').valueOf()));
  }

  function confirmDate(pickedDate: string): void {
    setIsPickerOpen(false);
    onSelect(pickedDate);
  }

  return (
    <View style={styles.container}>
      <Row gap="xs">
        <Touchable
          aria-label={`${t('schedule.chooseDate')}, ${formatMonth(date)}`}
          onPress={() => setIsPickerOpen(true)}
          style={styles.month}
        >
          <Typography
            variant="bodyStrong"
            color="onBrand"
            style={styles.monthLabel}
          >
            {formatMonth(date)}
          </Typography>
          <Icon name="chevron-down" size={16} color="onBrandSecondary" />
        </Touchable>
        {date !== today && (
          <Chip
            isOnHeader
            label={t('common.today')}
            onPress={() => onSelect(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t('schedule.previousWeek')}
          onPress={() => selectWeek(-1)}
        />
        <IconButton
          icon="chevron-right"
          label={t('schedule.nextWeek')}
          onPress={() => selectWeek(1)}
        />
      </Row>
      <Row role="radiogroup" aria-label={t('schedule.week')} gap="xs">
        {weekDates.map(weekDate => (
          <Touchable
            key={weekDate}
            role="radio"
            aria-checked={weekDate === date}
            aria-label={formatLongDate(weekDate)}
            hitSlop={spacingScale.xs / 2}
            onPress={() => onSelect(weekDate)}
            style={[
              styles.day,
              weekDate === today && styles.today,
              weekDate === date && styles.selected,
            ]}
          >
            <Typography
              variant="caption"
              color={weekDate === date ? 'onBrand' : 'onBrandSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatWeekday(weekDate)}
            </Typography>
            <Typography variant="title" color="onBrand">
              {toMoment(weekDate).date()}
            </Typography>
          </Touchable>
        ))}
      </Row>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          value={date}
          label={t('schedule.chooseDate')}
          locale={i18n.language}
          confirmLabel={t('common.done')}
          onConfirm={confirmDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacingScale.sm, marginTop: -spacingScale.xs },
  month: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.xs,
  },
  monthLabel: { flexShrink: 1 },
  day: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: cornerRadii.field,
    borderWidth: 1,
    borderColor: palette.headerBorder,
    backgroundColor: palette.headerFill,
  },
  today: { borderColor: palette.blue400 },
  selected: { borderColor: palette.blue600, backgroundColor: palette.blue600 },
});
