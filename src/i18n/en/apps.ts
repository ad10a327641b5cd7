export const apps = {
  title: 'Apps',
  emptyTitle: 'No apps assigned',
  emptyMessage: 'Ask your administrator if you need an app for your work.',
  /** Each value equals the title that the server gives a new company's app. */
  builtIn: {
    attendance: 'Attendance',
    requests: 'Requests',
    approvals: 'Approvals',
    team: 'Team',
    orders: 'Orders',
    schedule: 'Schedule',
    printers: 'Printers',
    assistant: 'Assistant',
  },
  companyApp: 'Company app',
  reload: 'Reload',
  unavailableTitle: 'This app is not available',
  unavailableMessage: 'It was removed or is no longer assigned to you.',
  pageFailedTitle: 'This page didn’t open',
  pageFailedMessage:
    'The site is not answering. It may need your company’s network.',
  pageOfflineMessage: 'You are offline. Company apps need a connection.',
  linkBlockedTitle: 'Link not opened',
  linkBlockedMessage: 'Only secure (HTTPS) pages open here.',
};
