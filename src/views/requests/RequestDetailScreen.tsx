import { useRoute, type RouteProp } from '@react-navigation/native';
import { ActivityIndicator } from 'react-native';
import { RemoteContent } from '../../components/RemoteContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../i18n';
import type { RequestDetail } from '../../models/employeeRequest';
import type { RouteParams } from '../../navigation/routes';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { Notice } from '../../ui/Notice';
import { ResultDialog } from '../../ui/ResultDialog';
import { SectionTitle } from '../../ui/SectionTitle';
import { Typography } from '../../ui/Typography';
import { useTheme } from '../../ui/theme';
import { useIsCompactWindow } from '../../ui/useIsCompactWindow';
import {
  useRequestDetailViewModel,
  type RequestDetailViewModel,
} from '../../viewmodels/requests/useRequestDetailViewModel';
import { PunchRow } from '../attendance/PunchRow';
import { AttachmentRow } from './AttachmentRow';
import { DaySummary } from './DaySummary';
import { LeaveDetails } from './LeaveDetails';
import { RequestActions } from './RequestActions';
import {
  RequestSectionsSkeleton,
  RequestSummarySkeleton,
} from './RequestDetailSkeleton';
import { fitsInSummary, RequestSummaryCard } from './RequestSummaryCard';
import { RequestTimeline } from './RequestTimeline';

export function RequestDetailScreen() {
  const { t } = useTranslation();
  const { params } = useRoute<RouteProp<RouteParams, 'RequestDetail'>>();
  const detail = useRequestDetailViewModel(params.requestId);
  const { failure } = detail;
  const request = detail.request.data;
  // In a compact window the summary scrolls with the content instead of staying in the header.
  const isCompact = useIsCompactWindow();
  const summary = request && <RequestSummaryCard request={request} />;

  return (
    <Screen>
      <ScreenHeader
        variant="detail"
        title={
          request
            ? t(`requests.titles.${request.type}`)
            : t('requests.detail.title')
        }
        onBack={detail.goBack}
        actions={
          request && (
            <IconButton
              icon="printer"
              label={t('common.print')}
              onPress={detail.printRequest}
            />
          )
        }
      >
        {!isCompact && summary}
        {!isCompact && detail.request.isLoading && <RequestSummarySkeleton />}
      </ScreenHeader>
      <RemoteContent
        query={detail.request}
        skeleton={
          <>
            {isCompact && <RequestSummarySkeleton />}
            <RequestSectionsSkeleton />
          </>
        }
      >
        {loadedRequest => (
          <>
            {isCompact && summary}
            <RequestSections request={loadedRequest} detail={detail} />
          </>
        )}
      </RemoteContent>
      {request && <RequestActions request={request} detail={detail} />}
      {failure && (
        <ResultDialog
          visible
          tone="danger"
          {...failure}
          closeLabel={t('common.ok')}
          onClose={detail.closeFailure}
        />
      )}
    </Screen>
  );
}

type Props = { request: RequestDetail; detail: RequestDetailViewModel };

function RequestSections({ request, detail }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { reason, rejectReason, day, attachments } = request;

  return (
    <>
      {rejectReason && (
        <Notice
          tone="danger"
          icon="x-circle"
          title={t('requests.detail.rejectReason')}
          text={rejectReason}
        />
      )}
      {!fitsInSummary(reason) && (
        <>
          <SectionTitle title={t('requests.reason')} />
          <Card>
            <Typography selectable>{reason}</Typography>
          </Card>
        </>
      )}
      {request.type === 'leave' && <LeaveDetails request={request} />}
      {day && (
        <>
          <SectionTitle title={t('requests.detail.punches')} />
          <Card>
            <DaySummary day={day} />
            {day.punches.map(punch => (
              <PunchRow key={punch.id} punch={punch} workDate={day.date} />
            ))}
          </Card>
        </>
      )}
      {attachments.length > 0 && (
        <>
          <SectionTitle title={t('requests.attachments.title')} />
          <Card>
            {attachments.map(attachment => (
              <AttachmentRow
                key={attachment.id}
                attachment={attachment}
                onPress={() => detail.openAttachment(attachment)}
                trailing={
                  detail.openingAttachmentId === attachment.id && (
                    <ActivityIndicator
                      aria-label={t('common.loading')}
                      color={colors.accent}
                    />
                  )
                }
              />
            ))}
          </Card>
        </>
      )}
      <SectionTitle title={t('requests.detail.timeline')} />
      <RequestTimeline request={request} />
    </>
  );
}
