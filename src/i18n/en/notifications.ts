export const notifications = {
  title: 'Notifications',
  markAllRead: 'Mark all as read',
  kinds: {
    requestSubmitted: '{{name}} sent you a request',
    requestAssigned: '{{name}}’s request is now with you',
    requestApproved: '{{name}} approved your request',
    requestRejected: '{{name}} rejected your request',
    requestWithdrawn: '{{name}} withdrew a request',
  },
  emptyTitle: 'Nothing new',
  emptyMessage:
    'Requests to decide and decisions on your own requests appear here.',
};
