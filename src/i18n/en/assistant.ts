export const assistant = {
  placeholder: 'Ask in one sentence',
  send: 'Send',
  thinking: 'The assistant is answering',
  tooLong: 'Use at most {{maxLength}} characters. This has {{length}}.',
  notSent: 'Not sent',
  empty: {
    title: 'Ask about your work',
    message:
      'Check a request, a shift or your leave, or draft a request in one sentence. Nothing is sent until you confirm.',
  },
  suggestions: {
    shift: 'My shift tomorrow',
    balance: 'Leave balance',
    attendance: 'Was I late this month?',
    request: 'Where is my leave request?',
    holiday: 'Next holiday',
  },
  approvalSuggestion: 'Anything to approve?',
  card: {
    draft: 'Draft · not sent yet',
    sentTo: 'Sent to {{name}}',
    notChosen: 'Not chosen',
    complete: 'Add details',
    viewRequest: 'View request',
    confirmWithdrawal: 'Confirm withdrawal',
    estimate: '{{amount}} (estimate)',
    notRecorded: 'Not recorded yet',
    continue: 'Continue',
    open: 'Open',
    builtInApp: 'Part of Shiftline',
    distributedApp: 'Company app',
  },
};
