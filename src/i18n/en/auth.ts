import type { auth as turkish } from '../tr/auth';

export const auth: typeof turkish = {
  welcome: {
    tagline: 'Find the right dietitian for you and meet online or in person.',
    phoneLabel: 'Mobile number',
    phoneHint: 'We will text you a 6-digit code.',
    sendCode: 'Send code',
    links: { terms: 'Terms of use', privacy_notice: 'KVKK notice' },
    support: 'Support',
    supportMessage: 'Write to us if you cannot sign in or have a question.',
    sendEmail: 'Send an email',
    noEmailApp: 'No email app could be opened. Copy the address to write to us.',
  },
  code: {
    title: 'Enter the code',
    sentTo: 'Enter the code that we sent to\n{{phone}}.',
    sendingTo: 'We will text a 6-digit verification code to {{phone}}.',
    label: 'Verification code',
    verify: 'Verify',
    resend: 'Send a new code',
    resendIn: 'Send a new code ({{time}})',
    attemptsLeft_one: 'Wrong code. {{count}} attempt left.',
    attemptsLeft_other: 'Wrong code. {{count}} attempts left.',
  },
  verification: {
    title: 'Verify your phone',
  },
  signUp: {
    title: 'Create your account',
    subtitle: 'Your number is verified. One step to go.',
    roleLabel: 'How will you use Kıvam?',
    roleRequired: 'Choose the one that fits you.',
    roles: {
      client: {
        title: 'I am a client',
        description: 'Find a dietitian and book sessions',
      },
      dietitian: {
        title: 'I am a dietitian',
        description: 'Manage my bookings and clients',
      },
    },
    nameLabel: 'Full name',
    nameRequired: 'Enter your full name.',
    acceptTerms: 'I accept the terms of use',
    termsRequired: 'Accept the terms of use to continue.',
    acknowledgeNotice: 'I have read the KVKK notice',
    noticeRequired: 'Confirm that you have read the notice to continue.',
    read: 'Read',
    submit: 'Create account',
    expired: 'The verification has expired. Verify your number again.',
  },
  legal: {
    terms: 'Terms of use',
    privacy_notice: 'KVKK notice',
    disclaimer: 'Medical disclaimer',
    version: 'Last updated {{date}}',
  },
};
