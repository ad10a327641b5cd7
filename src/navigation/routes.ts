import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabParams = {
  Today: undefined;
  Attendance: undefined;
  Requests: { scope?: 'mine' | 'toApprove' } | undefined;
  Assistant: undefined;
  Settings: undefined;
};

export type RouteParams = {
  ReplaceTemporaryPassword: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ChangePassword: undefined;
  AppBrowser: { appId: string };
  Notifications: undefined;
  Team: undefined;
  MemberAttendance: { employeeId: string };
  RequestForm:
    | {
        type?: 'leave' | 'missedPunch' | 'overtime';
        leaveKind?: string;
        workDate?: string;
        punchKind?: 'in' | 'out';
        assistantMessageId?: string;
      }
    | undefined;
  RequestDetail: { requestId: string };
  Orders: undefined;
  OrderForm: { orderId?: string } | undefined;
  OrderDetail: { orderId: string };
  OrderJobs: { orderId: string };
  OrderProgress: { orderId: string };
  /** `jobId` is scrolled into view. */
  Schedule: { date?: string; jobId?: string } | undefined;
  /** Edits `jobId`. A new job starts at `line`, `start` and `end`, or at the first free interval from `date`. */
  JobForm: {
    orderId?: string;
    jobId?: string;
    date?: string;
    line?: string;
    start?: string;
    end?: string;
  };
  Print: {
    documentType: 'order' | 'request' | 'attendance';
    /** The record's ID, or `YYYY-MM` for an attendance month. */
    documentId: string;
  };
  /** With `isAddingPrinter`, it scans at once and closes when a printer is saved. */
  Printers: { isAddingPrinter?: boolean } | undefined;
};

/** The type argument of `useNavigation`. */
export type RootNavigation = NativeStackNavigationProp<RouteParams>;
