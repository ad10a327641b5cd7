import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { RemoteContent } from '../../components/RemoteContent';
import { RemoteStatus } from '../../components/RemoteStatus';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../i18n';
import type { RouteParams } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Row';
import { Skeleton } from '../../ui/Skeleton';
import { cornerRadii, spacingScale } from '../../ui/tokens';
import { useScheduleViewModel } from '../../viewmodels/schedule/useScheduleViewModel';
import { JobSheet } from './JobSheet';
import { LineBusyDialog } from './LineBusyDialog';
import { NoLines } from './NoLines';
import { OrderTray } from './OrderTray';
import { Timeline } from './Timeline';
import { WeekStrip } from './WeekStrip';

type Props = NativeStackScreenProps<RouteParams, 'Schedule'>;

const SKELETON_BLOCK_HEIGHTS = [
  [190, 130],
  [90, 220],
  [150, 70],
];

export function ScheduleScreen({ route }: Props) {
  const { t } = useTranslation();
  const viewModel = useScheduleViewModel(route.params);
  const { query, counts, canPlan, date, selectedJob, jobMove } = viewModel;
  const { overrunningJob } = viewModel;
  const day = query.data;

  return (
    <Screen>
      <ScreenHeader
        variant="list"
        title={t('schedule.title')}
        onBack={viewModel.goBack}
        actions={
          canPlan && (
            <IconButton
              icon="plus"
              label={t('schedule.addJob')}
              onPress={() => viewModel.addJob()}
            />
          )
        }
      >
        <WeekStrip
          date={date}
          today={viewModel.today}
          onSelect={viewModel.selectDate}
        />
      </ScreenHeader>
      {day && day.lines.length > 0 ? (
        <>
          <View style={styles.notices}>
            {/* The empty first child gives any notice its top gap. */}
            <View />
            <RemoteStatus query={query} skeleton={null} />
            {overrunningJob && (
              <Notice
                tone="warning"
                text={t('schedule.overrunningJob', {
                  number: overrunningJob.orderNumber,
                  line: overrunningJob.line,
                })}
              >
                <Button
                  variant="secondary"
                  compact
                  label={t('schedule.openJob')}
                  onPress={() => viewModel.selectJob(overrunningJob.id)}
                />
              </Notice>
            )}
            {day.items.length === 0 && !overrunningJob && (
              <Notice
                tone="active"
                text={t(`schedule.${canPlan ? 'emptyDayHint' : 'emptyDay'}`)}
              />
            )}
          </View>
          <Timeline
            day={day}
            highlightedJobId={route.params?.jobId}
            viewModel={viewModel}
          />
        </>
      ) : (
        <RemoteContent query={query} skeleton={<TimelineSkeleton />}>
          {() => <NoLines />}
        </RemoteContent>
      )}
      {canPlan && counts && (day || query.isLoading) && (
        <OrderTray counts={counts} onSelectOrder={viewModel.addJob} />
      )}
      {selectedJob && (
        <JobSheet
          job={selectedJob}
          linkTarget="order"
          onClose={() => viewModel.selectJob(undefined)}
        />
      )}
      {jobMove.conflict && (
        <LineBusyDialog
          conflict={jobMove.conflict}
          date={date}
          onAcceptFreeInterval={jobMove.acceptFreeInterval}
          onDismiss={jobMove.dismissConflict}
        />
      )}
    </Screen>
  );
}

function TimelineSkeleton() {
  return (
    <Row align="flex-start">
      {SKELETON_BLOCK_HEIGHTS.map((heights, columnIndex) => (
        <View key={columnIndex} style={styles.skeletonColumn}>
          <Skeleton width="70%" />
          {heights.map(height => (
            <Skeleton key={height} height={height} radius={cornerRadii.cell} />
          ))}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  notices: { gap: spacingScale.md, paddingHorizontal: spacingScale.lg },
  skeletonColumn: { flex: 1, gap: spacingScale.lg },
});
