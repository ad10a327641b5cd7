export const team = {
  title: 'Team',
  present: 'Present',
  statuses: {
    in: 'In',
    late: 'Late',
    notIn: 'Not in',
    out: 'Out',
    onLeave: 'On leave',
    noShift: 'No shift',
  },
  inAt: 'In {{time}}',
  lateBy: 'In {{time}} · {{duration}} late',
  outAt: 'Out {{time}}',
  expectedAt: 'Expected {{time}}',
  emptyTitle: 'No team members',
  emptyMessage:
    'People who report to you appear here. Your administrator assigns them.',
};
