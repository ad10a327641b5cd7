import type { Schemas } from './schemas';

export type RequestSummary = Schemas['RequestSummary'];

export type RequestDetail = Schemas['RequestDetail'];

export type RequestInput = Schemas['RequestBody'];

export type RequestDecision = Schemas['DecisionBody'];

export type RequestType = RequestSummary['type'];

export type RequestStatus = RequestSummary['status'];

export type RequestScope = 'mine' | 'toApprove';

export type RequestFilter = {
  scope: RequestScope;
  status?: RequestStatus;
  search?: string;
};

export type RequestEvent = Schemas['RequestEventItem'];

export type Attachment = Schemas['AttachmentItem'];

export type LeaveSpan = Schemas['LeaveSpan'];

export type LeaveBalance = Schemas['LeaveBalance'];

export type LeavePreview = Schemas['LeavePreview'];

export type LeavePeriod = Pick<
  RequestInput,
  'leaveSpan' | 'workDate' | 'lastWorkDate' | 'start' | 'end'
>;

// The server enforces these limits. The app uses them to guide input.
export const MAX_ATTACHMENT_COUNT = 5;
export const MAX_ATTACHMENT_MEGABYTES = 10;
export const MAX_REASON_LENGTH = 1000;
export const MAX_OVERTIME_HOURS = 12;
