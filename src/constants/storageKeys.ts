export const storageKeys = {
  user: 'kivam.user',
  language: 'kivam.language',
  accountPrefix: 'kivam.account.',
  /** Relative to an account's prefix. */
  queryCache: 'queryCache',
} as const;
