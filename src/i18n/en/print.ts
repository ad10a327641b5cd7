export const print = {
  preview: 'Preview',
  template: 'Template',
  chooseTemplate: 'Choose a template',
  export: 'Export',
  exportFailed: 'Couldn’t export the PDF',
  exportFailedMessage:
    'Check that your phone has free storage, then try again.',
  pageOf: 'Page {{pageNumber}} of {{pageCount}}',
  paperSize: '{{width}} × {{height}} mm',
  rollSize: '{{width}} mm roll',
  previousPage: 'Previous page',
  nextPage: 'Next page',
  enlarge: 'Enlarge page {{pageNumber}}',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  preparing: 'Preparing the preview',
  noTemplatesTitle: 'No template yet',
  noTemplatesMessage:
    'Ask your administrator to add a print template for this document.',
  failures: {
    unreadable: {
      title: 'This template can’t be used',
      message: 'Choose another template, or update Shiftline.',
    },
    tooManyPages: {
      title: 'Too many pages',
      message:
        'This would be over {{limit}} pages. Choose a template that fits more rows on a page.',
    },
    layoutFailed: {
      title: 'Couldn’t prepare the preview',
      message: 'Try again, or choose another template.',
    },
  },
  shortDate: 'D MMM',
  listSeparator: ', ',
  requestEvents: {
    submitted: 'Submitted',
    seen: 'Seen',
    reassigned: 'Reassigned to',
    approved: 'Approved',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
  },
  attendanceTitle: 'Attendance',
};
