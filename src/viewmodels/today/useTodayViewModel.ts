import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { MINUTE_MS } from '../../config/time';
import { useProfile } from '../../context/ProfileProvider';
import { useIsOnline } from '../../context/useConnectivity';
import { useServerTime } from '../../context/useServerTime';
import { useTranslation } from '../../i18n';
import { useFormatter } from '../../i18n/useFormatter';
import type { RemoteState } from '../../models/remoteState';
import type { Today } from '../../models/today';
import type { RootNavigation } from '../../navigation/routes';
import { useClockViewModel } from '../clock/useClockViewModel';
import { getDayPeriod } from './describeToday';

/** Worked time, anomalies and the suggested kind change with time alone, which sends no live update. */
function usePeriodicRefetch({ data, updatedAt }: RemoteState<Today>): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const lifetimeMs = data?.cooldownEndsAt
    ? Date.parse(data.cooldownEndsAt) - Date.parse(data.serverTime)
    : MINUTE_MS;

  useEffect(() => {
    if (!isFocused || updatedAt === undefined) {
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    function refetch() {
      queryClient.invalidateQueries(
        { queryKey: ['today'] },
        { cancelRefetch: false },
      );
      timer = setTimeout(refetch, MINUTE_MS);
    }
    timer = setTimeout(refetch, updatedAt + lifetimeMs - Date.now());
    return () => clearTimeout(timer);
  }, [queryClient, isFocused, updatedAt, lifetimeMs]);
}

export function useTodayViewModel() {
  const navigation = useNavigation<RootNavigation>();
  const { t } = useTranslation();
  const { toMoment } = useFormatter();
  const { displayName } = useProfile();
  const now = useServerTime(MINUTE_MS);
  const isOnline = useIsOnline();
  const clock = useClockViewModel();
  const [isRefusedOffline, setIsRefusedOffline] = useState(false);
  usePeriodicRefetch(clock.today);

  if (isOnline && isRefusedOffline) {
    setIsRefusedOffline(false);
  }

  function startPunch() {
    if (isOnline) {
      clock.openConfirmation();
    } else {
      setIsRefusedOffline(true);
    }
  }

  return {
    today: clock.today,
    now,
    greeting: t(`today.greeting.${getDayPeriod(toMoment(now).hour())}`, {
      name: displayName.split(' ')[0],
    }),
    clock,
    isRefusedOffline,
    startPunch,
    openNotifications: () => navigation.navigate('Notifications'),
    openTeam: () => navigation.navigate('Team'),
    openApprovals: () =>
      navigation.navigate('Tabs', {
        screen: 'Requests',
        params: { scope: 'toApprove' },
      }),
  };
}
