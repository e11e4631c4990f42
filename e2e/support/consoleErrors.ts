import type { Page } from '@playwright/test';

const IGNORED_MESSAGES = [
  // Chromium logs each 4xx response and each request made offline.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web reports props and modules that are valid on a phone.
  /props\.pointerEvents is deprecated/,
  /"(shadow|textShadow)\*" style props are deprecated/,
  /`useNativeDriver` is not supported/,
  /BackHandler is not supported on web/,
  /TouchableWithoutFeedback is deprecated/,
  /Reduced motion setting is enabled/,
];

/** Appends the page's uncaught exceptions, console errors and console warnings to `errors`. */
export function collectConsoleErrors(page: Page, errors: string[]) {
  page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isIgnored = IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()));
    if (['error', 'warning'].includes(message.type()) && !isIgnored) {
      errors.push(message.text());
    }
  });
}
