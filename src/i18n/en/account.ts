import type { account as turkish } from '../tr/account';

export const account: typeof turkish = {
  roles: { client: 'Client', dietitian: 'Dietitian' },
  sections: { practice: 'My practice', settings: 'Settings', privacy: 'Help and privacy' },
  practice: {
    profile: 'My profile',
    published: 'Published',
    unpublished: 'Not published',
    workingHours: 'Working hours',
    noWorkingHours: 'Not set yet',
  },
  language: {
    title: 'Language',
    names: { tr: 'Türkçe', en: 'English' },
  },
  export: {
    title: 'Export my data',
    hint: 'As one JSON file',
    fileName: 'kivam-my-data-{{date}}.json',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your data stays in your account. You can sign in again with your number at any time.',
    draftsTitle: 'You have unsent notes',
    draftsMessage_one: '{{count}} note draft exists only on this phone. Signing out deletes it.',
    draftsMessage_other: '{{count}} note drafts exist only on this phone. Signing out deletes them.',
    discardDrafts: 'Delete drafts and sign out',
  },
  edit: {
    title: 'Name and photo',
    open: 'Edit name and photo',
    hints: {
      client: 'Your dietitian sees your full name. Your reviews show only the initial of your last name.',
      dietitian: 'If you change your name, your verified badge is removed until your license is checked again.',
    },
    saved: 'Your name is updated.',
  },
  phone: {
    title: 'Change number',
    label: 'New mobile number',
    unchanged: 'This is already your number.',
    currentStep: 'Verify your current number',
    newStep: 'Verify your new number',
    newStepHint: 'A second code goes to the new number',
    otherSessions: 'You will sign in with the new number from then on. Your other phones will be signed out.',
    changed: 'Your number is now {{phone}}.',
  },
  deletion: {
    title: 'Delete account',
    warning: 'This cannot be undone',
    cancellation: {
      client: 'Your future appointments are cancelled, and your dietitian is notified.',
      dietitian: 'Your future appointments are cancelled, and your clients are notified.',
    },
    erasedTitle: 'What is erased',
    keptTitle: 'What stays',
    items: {
      identity: 'Your name, number and photo',
      messages: 'Support tickets, notifications, booking notes and cancellation reasons',
      clientRecords: 'The records, measurements, notes and programs that your dietitians keep about you',
      comments: 'The comments in your reviews',
      profile: 'Your profile, working hours and the reviews you received',
      practiceRecords: 'Your client records, measurements, notes and all programs',
      ledger: 'Your income and expense entries, and stored PDFs',
      clientAppointments: 'Appointments and their amounts, under “Deleted user” in the dietitian’s accounting',
      stars: 'The stars you gave, without your name',
      dietitianAppointments: 'Your clients’ past appointments, under “Deleted user”',
    },
    exportHint: 'You can take a copy of your data before you delete it.',
    submit: 'Delete my account',
    confirmTitle: 'Delete your account?',
    confirmMessage:
      'Your personal data is erased for good; appointments stay under “Deleted user”. We will text you a code to confirm.',
    confirm: 'Delete permanently',
    deleted: 'Your account is deleted.',
  },
};
