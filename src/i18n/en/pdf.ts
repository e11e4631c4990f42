import type { pdf as turkish } from '../tr/pdf';

export const pdf: typeof turkish = {
  export: 'Export as PDF',
  openStored: 'Open the last exported PDF',
  share: 'Share',
  exportFailed: 'The PDF could not be created. Please try again.',
  shareFailed: 'The PDF could not be shared. Please try again.',
  notStored: 'The PDF is ready, but its copy could not be saved to your account.',
  notStoredOffline: 'The PDF is ready. You are offline, so no copy was saved to your account.',
  viewFailed: {
    title: 'The preview could not open',
    message: 'You can still share the file or open it in another app.',
  },
  program: {
    subtitle: 'Nutrition program',
    client: 'Client',
    dietitian: 'Dietitian',
    duration: 'Duration',
    continued: '{{day}} (continued)',
  },
  report: {
    subtitle: 'Income, expense and appointment summary',
    createdOn: 'Created on {{date}}.',
  },
};
