export const tabs = {
  Today: 'Today',
  Attendance: 'Attendance',
  Requests: 'Requests',
  Assistant: 'Assistant',
  Settings: 'Settings',
};
