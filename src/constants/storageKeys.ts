export const storageKeys = {
  user: 'kivam.user',
  language: 'kivam.language',
  accountPrefix: 'kivam.account.',
} as const;
