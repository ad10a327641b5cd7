import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { RouteParams } from '../../navigation/routes';
import { useAttendanceViewModel } from '../../viewmodels/attendance/useAttendanceViewModel';
import { MonthButtons } from './MonthButtons';
import { MonthContent } from './MonthContent';
import { MonthSummary } from './MonthSummary';

type Props = NativeStackScreenProps<RouteParams, 'MemberAttendance'>;

export function MemberAttendanceScreen({ route }: Props) {
  const { t } = useTranslation();
  const { formatMonth } = useFormatter();
  const viewModel = useAttendanceViewModel(route.params.employeeId);
  const { data } = viewModel.attendance;

  return (
    <Screen>
      <ScreenHeader
        variant="list"
        overline={formatMonth(viewModel.month)}
        title={data?.employee.displayName ?? t('tabs.Attendance')}
        onBack={viewModel.goBack}
        actions={<MonthButtons viewModel={viewModel} />}
      >
        <MonthSummary summary={data?.summary} />
      </ScreenHeader>
      <MonthContent viewModel={viewModel} />
    </Screen>
  );
}
