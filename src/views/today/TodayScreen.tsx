import { RemoteContent } from '../../components/RemoteContent';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import { IconButton } from '../../ui/IconButton';
import { SectionTitle } from '../../ui/SectionTitle';
import { useIsCompactWindow } from '../../ui/useIsCompactWindow';
import { useTodayViewModel } from '../../viewmodels/today/useTodayViewModel';
import { AppGrid, AppGridSkeleton } from '../apps/AppGrid';
import { ClockSheet } from '../clock/ClockSheet';
import { ClockButton } from './ClockButton';
import { ShiftCard } from './ShiftCard';
import { ShiftCardSkeleton } from './ShiftCardSkeleton';
import { SupervisorCards } from './SupervisorCards';

export function TodayScreen() {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const viewModel = useTodayViewModel();
  const { today, now, clock } = viewModel;
  const unreadCount = today.data?.counts.unreadNotificationCount ?? 0;
  // In a compact window these cards follow the app grid, which must be visible without scrolling.
  const isCompact = useIsCompactWindow();
  const supervisorCards = today.data && (
    <SupervisorCards
      today={today.data}
      onOpenTeam={viewModel.openTeam}
      onOpenApprovals={viewModel.openApprovals}
    />
  );

  return (
    <Screen>
      <ScreenHeader
        variant="list"
        overline={formatLongDate(now)}
        title={viewModel.greeting}
        actions={
          <IconButton
            icon="bell"
            label={
              unreadCount > 0
                ? t('today.notificationsWithUnread', { total: unreadCount })
                : t('today.notifications')
            }
            badgeCount={unreadCount}
            onPress={viewModel.openNotifications}
          />
        }
      >
        {today.isLoading && <ShiftCardSkeleton />}
        {today.data && (
          <ShiftCard today={today.data} now={now}>
            <ClockButton
              kind={today.data.suggestedKind}
              now={now}
              recentPunch={clock.recentPunch}
              isRefusedOffline={viewModel.isRefusedOffline}
              isSubmitting={clock.isSubmitting}
              onPress={viewModel.startPunch}
            />
          </ShiftCard>
        )}
      </ScreenHeader>
      <RemoteContent query={today} skeleton={<AppGridSkeleton />}>
        {data => (
          <>
            {!isCompact && supervisorCards}
            <SectionTitle title={t('apps.title')} />
            <AppGrid
              apps={data.apps}
              badgeCounts={{
                approvals: data.counts.pendingApprovalCount,
                requests: data.counts.unreadDecisionCount,
              }}
            />
            {isCompact && supervisorCards}
          </>
        )}
      </RemoteContent>
      <ClockSheet clock={clock} />
    </Screen>
  );
}
