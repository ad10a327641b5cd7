export const clock = {
  confirmation: 'Confirm your punch',
  action: { in: 'Clock in', out: 'Clock out' },
  serverTime: 'Server time · {{city}} (UTC{{offset}})',
  location: 'Location',
  locationStatus: {
    locating: 'Finding…',
    attached: 'Attached',
    unavailable: 'Not attached',
  },
  recorded: { in: 'Clocked in at {{time}}', out: 'Clocked out at {{time}}' },
  recordedAt: 'Recorded at {{time}}',
  alreadyRecorded: {
    in: 'You already clocked in at {{time}}. A repeat within a minute is rejected.',
    out: 'You already clocked out at {{time}}. A repeat within a minute is rejected.',
  },
  duplicate: {
    in: 'Punch rejected: you already clocked in at {{time}}.',
    out: 'Punch rejected: you already clocked out at {{time}}.',
  },
  offline: 'No connection, punch not recorded',
};

export const clockErrors = {
  punchNotStored: 'The punch did not reach the server. Confirm to try again.',
  punchUnconfirmed:
    'Your punch could not be confirmed and may have been recorded. Confirm again when you are connected; it will not count twice.',
};
