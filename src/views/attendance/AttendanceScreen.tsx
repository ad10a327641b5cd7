import { useWindowDimensions } from 'react-native';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import { IconButton } from '../../ui/IconButton';
import { useAttendanceViewModel } from '../../viewmodels/attendance/useAttendanceViewModel';
import { MonthButtons } from './MonthButtons';
import { MonthContent } from './MonthContent';
import { MonthSummary } from './MonthSummary';

/** The window width at which the longest month name fits beside the header's buttons. */
const MIN_FULL_MONTH_WIDTH = 375;

export function AttendanceScreen() {
  const { t } = useTranslation();
  const { formatMonth, formatShortMonth } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const formatTitle =
    width / fontScale < MIN_FULL_MONTH_WIDTH ? formatShortMonth : formatMonth;
  const viewModel = useAttendanceViewModel();

  return (
    <Screen>
      <ScreenHeader
        variant="list"
        title={formatTitle(viewModel.month)}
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
