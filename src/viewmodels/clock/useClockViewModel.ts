import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { showBanner } from '../../components/showBanner';
import { useSession } from '../../context/SessionProvider';
import { useRemoteMutation } from '../../context/useRemoteMutation';
import { useTranslation } from '../../i18n';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useFormatter } from '../../i18n/useFormatter';
import { ApiError, hasErrorCode } from '../../models/apiError';
import type { Punch, PunchInput, PunchKind } from '../../models/attendance';
import { createPunch } from '../../services/punchService';
import { useToday } from '../today/useToday';
import { useLocationLookup } from './useLocationLookup';

export type ClockViewModel = ReturnType<typeof useClockViewModel>;

export function useClockViewModel() {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const queryClient = useQueryClient();
  const { serverClock } = useSession();
  const today = useToday();
  const location = useLocationLookup();
  const [isOpen, setIsOpen] = useState(false);
  const [selectedKind, setSelectedKind] = useState<PunchKind>();
  const [isAwaitingLocation, setIsAwaitingLocation] = useState(false);
  // The server may hold this input's punch. Resending it unchanged reuses its idempotency key.
  const unconfirmedInputRef = useRef<PunchInput | null>(null);

  const kind = selectedKind ?? today.data?.suggestedKind ?? 'in';
  const { cooldownEndsAt, lastPunch = null } = today.data ?? {};
  const recentPunch =
    cooldownEndsAt && Date.parse(cooldownEndsAt) > serverClock.getTime()
      ? lastPunch
      : null;

  const mutation = useRemoteMutation<PunchInput, Punch>({
    send: createPunch,
    invalidates: ['today', 'attendance'],
    onSuccess(punch) {
      setIsOpen(false);
      showBanner({
        tone: 'success',
        title: t(`clock.recorded.${punch.kind}`, {
          time: formatTime(punch.serverTime),
        }),
      });
    },
    onError(error, input) {
      if (hasErrorCode(error, 'punchUnconfirmed', 'punchNotStored')) {
        unconfirmedInputRef.current = input;
      }
    },
  });

  function openConfirmation(initialKind?: PunchKind): void {
    // A second tap keeps the first tap's kind, even if the cooldown ends while the sheet is open.
    setSelectedKind(initialKind ?? recentPunch?.kind);
    unconfirmedInputRef.current = null;
    mutation.clearError();
    location.startLookup();
    // The response also synchronizes the displayed server time.
    queryClient.invalidateQueries({ queryKey: ['today'] });
    setIsOpen(true);
  }

  function selectKind(newKind: PunchKind): void {
    setSelectedKind(newKind);
    unconfirmedInputRef.current = null;
    mutation.clearError();
  }

  async function confirmPunch(): Promise<void> {
    const deviceTime = new Date().toISOString();
    setSelectedKind(kind);
    setIsAwaitingLocation(true);
    const coordinates = await location.waitForCoordinates();
    setIsAwaitingLocation(false);
    await mutation.submit(
      unconfirmedInputRef.current ?? {
        kind,
        deviceTime,
        lat: coordinates?.lat ?? null,
        lng: coordinates?.lng ?? null,
      },
    );
  }

  function describeError(error: unknown): string {
    if (error instanceof ApiError && error.code === 'duplicatePunch') {
      return t(`clock.duplicate.${kind}`, {
        time: formatTime(String(error.params.serverTime)),
      });
    }
    if (hasErrorCode(error, 'offline')) {
      return t(
        unconfirmedInputRef.current
          ? 'errors.punchUnconfirmed'
          : 'clock.offline',
      );
    }
    return getErrorMessage(error);
  }

  return {
    today,
    isOpen,
    kind,
    /** The last punch, while the server rejects a repeat of it. */
    recentPunch,
    locationStatus: location.status,
    isSubmitting: isAwaitingLocation || mutation.isSubmitting,
    errorMessage: mutation.error ? describeError(mutation.error) : undefined,
    openConfirmation,
    closeConfirmation: () => setIsOpen(false),
    selectKind,
    confirmPunch,
  };
}
