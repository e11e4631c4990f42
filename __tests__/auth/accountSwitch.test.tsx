import { useQueryClient } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { useSession } from '../../src/auth';
import { client, dietitian, renderWithProviders } from '../support';

async function renderSession() {
  const latest = {};
  function SessionReader() {
    Object.assign(latest, useSession(), { queryClient: useQueryClient() });
    return null;
  }
  await renderWithProviders(<SessionReader />);
  return latest;
}

async function switchToDietitian(latest) {
  await act(() => latest.signOut());
  await act(() => latest.startSession({ token: 'next-token', user: dietitian }, 'signIn'));
}

test("the next account gets none of the previous account's queries without a restart", async () => {
  const latest = await renderSession();
  latest.queryClient.setQueryData(['rows'], ['Row']);

  await switchToDietitian(latest);

  expect(latest.queryClient.getQueryData(['rows'])).toBeUndefined();
});

test("a late response for the previous account leaves the next account's session", async () => {
  const latest = await renderSession();
  const updatePreviousUser = latest.updateUser;
  await switchToDietitian(latest);

  await act(() => updatePreviousUser(client));

  expect(latest.session).toEqual({ token: 'next-token', user: dietitian });
});
