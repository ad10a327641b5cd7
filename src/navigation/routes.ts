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
        workDate?: string;
        punchKind?: 'in' | 'out';
        assistantMessageId?: string;
      }
    | undefined;
  RequestDetail: { requestId: string };
  Orders: undefined;
  OrderForm: { orderId?: string } | undefined;
  OrderDetail: { orderId: string };
  Schedule: { date?: string; orderId?: string } | undefined;
  Print: {
    documentType: 'order' | 'request' | 'attendance';
    /** The record's ID, or `YYYY-MM` for an attendance month. */
    documentId: string;
  };
  Printers: undefined;
};

/** The type argument of `useNavigation`. */
export type RootNavigation = NativeStackNavigationProp<RouteParams>;
