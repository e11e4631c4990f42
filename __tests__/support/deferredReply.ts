import { act, screen, userEvent } from '@testing-library/react-native';

import { pressButton } from './controls';

/** Leaves the request of `handler` unanswered. Returns a function that answers it. */
export function deferReply(handler) {
  let resolve;
  const promise = new Promise((resolvePromise) => (resolve = resolvePromise));
  handler.reply(() => promise);
  return (status, body) => act(async () => resolve([status, body]));
}

export async function leaveAndDiscard() {
  await userEvent.press(screen.getAllByRole('button', { name: 'Back' }).at(-1));
  await pressButton('Discard');
}
