import type { tabs as english } from '../en/tabs';

export const tabs: typeof english = {
  Today: '今天',
  Attendance: '出勤',
  Requests: '申請',
  Assistant: '助理',
  Settings: '設定',
};
