import type { RequestStatus, RequestType } from '../models/employeeRequest';
import type { IconName } from '../ui/Icon';
import type { Tone } from '../ui/tokens';

export const REQUEST_TYPE_ICONS: Record<RequestType, IconName> = {
  leave: 'sun',
  missedPunch: 'rotate-ccw',
  overtime: 'moon',
};

export const REQUEST_STATUS_TONES: Record<RequestStatus, Tone> = {
  pending: 'warning',
  approved: 'success',
  rejected: 'danger',
  withdrawn: 'neutral',
};
