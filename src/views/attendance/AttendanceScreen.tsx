import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import { IconButton } from '../../ui/IconButton';
import { useAttendanceViewModel } from '../../viewmodels/attendance/useAttendanceViewModel';
import { MonthButtons } from './MonthButtons';
import { MonthContent } from './MonthContent';
import { MonthSummary } from './MonthSummary';

export function AttendanceScreen() {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const viewModel = useAttendanceViewModel();

  return (
    <Screen>
      <ScreenHeader
        variant="list"
        title={formatMonth(viewModel.month)}
        actions={
          <>
            <MonthButtons viewModel={viewModel} />
            <IconButton
              icon="printer"
              label={t('common.print')}
              onPress={viewModel.printMonth}
            />
          </>
        }
      >
        <MonthSummary summary={viewModel.attendance.data?.summary} />
      </ScreenHeader>
      <MonthContent viewModel={viewModel} />
    </Screen>
  );
}
