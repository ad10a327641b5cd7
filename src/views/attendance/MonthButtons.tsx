import { useTranslation } from '../../i18n';
import { IconButton } from '../../ui/IconButton';
import type { AttendanceViewModel } from '../../viewmodels/attendance/useAttendanceViewModel';

export function MonthButtons({
  viewModel,
}: {
  viewModel: AttendanceViewModel;
}) {
  const { t } = useTranslation();
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('attendance.previousMonth')}
        onPress={viewModel.showPreviousMonth}
      />
      <IconButton
        icon="chevron-right"
        label={t('attendance.nextMonth')}
        onPress={viewModel.showNextMonth}
      />
    </>
  );
}
