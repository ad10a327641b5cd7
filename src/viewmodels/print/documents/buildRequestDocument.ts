import type { TFunction } from 'i18next';
import type { Formatter } from '../../../i18n/format';
import type { RequestDetail } from '../../../models/employeeRequest';
import { formatTimestamp, type DocumentContent } from './documentContent';

export function buildRequestDocument(
  request: RequestDetail,
  t: TFunction,
  formatter: Formatter,
): DocumentContent {
  const title = t(`requests.titles.${request.type}`);
  const isInstant = request.type === 'missedPunch';
  const start = formatTimestamp(request.start, formatter);

  return {
    title: `${title} ${request.employee.displayName} ${request.workDate}`,
    fields: {
      title,
      kind: request.punchKind
        ? t(`requests.punchKinds.${request.punchKind}`)
        : (request.leaveKind ?? t(`requests.types.${request.type}`)),
      status: t(`requests.statuses.${request.status}`),
      employeeName: request.employee.displayName,
      approverName: request.approver.displayName,
      start: isInstant ? '' : start,
      end: isInstant ? '' : formatTimestamp(request.end, formatter),
      duration: isInstant
        ? ''
        : formatter.formatDuration(request.durationMinutes),
      punchTime: isInstant ? start : '',
      reason: request.reason,
      rejectReason: request.rejectReason ?? '',
      createdAt: formatTimestamp(request.createdAt, formatter),
      decidedAt: request.decidedAt
        ? formatTimestamp(request.decidedAt, formatter)
        : '',
    },
    rows: request.events.map(event => ({
      time: formatTimestamp(event.createdAt, formatter),
      event: t(`print.requestEvents.${event.kind}`),
      actor: event.person.displayName,
      department: event.person.department ?? '',
    })),
  };
}
