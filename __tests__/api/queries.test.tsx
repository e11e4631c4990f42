import { useMutation } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { api, getErrorMessage, usePagedQuery } from '../../src/api';
import { Button, Text } from '../../src/components';
import { createFakeDevice, createPage, renderWithProviders, server } from '../support';
import { pressControl } from '../support/controls';

function FilteredRows() {
  const [filter, setFilter] = useState('first');
  const { data } = usePagedQuery({
    queryKey: ['rows', filter],
    keepsPreviousData: true,
    fetchPage: () => (filter === 'first' ? Promise.resolve(createPage(['Row'])) : new Promise(() => {})),
  });
  return (
    <>
      <Text>{data?.items.join() ?? 'No data'}</Text>
      <Button label="Filter" onPress={() => setFilter('second')} />
    </>
  );
}

function WriteButton() {
  const { mutate, error } = useMutation({ mutationFn: () => api.post('/auth/sign-out') });
  return (
    <>
      <Button label="Write" onPress={mutate} />
      <Text>{error && getErrorMessage(error)}</Text>
    </>
  );
}

async function changeFilter({ isConnected }) {
  const { device } = await renderWithProviders(<FilteredRows />);
  await screen.findByText('Row');
  act(() => device.setConnected(isConnected));
  await pressControl('button', 'Filter');
}

test("keepsPreviousData shows the previous key's rows while the new key loads", async () => {
  await changeFilter({ isConnected: true });

  expect(screen.getByText('Row')).toBeOnTheScreen();
});

test("keepsPreviousData shows none of the previous key's rows offline", async () => {
  await changeFilter({ isConnected: false });

  expect(screen.getByText('No data')).toBeOnTheScreen();
});

test('a write made offline fails at once instead of waiting for the connection', async () => {
  server.onPost('/auth/sign-out').networkError();
  await renderWithProviders(<WriteButton />, { device: createFakeDevice({ isConnected: false }) });

  await pressControl('button', 'Write');

  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
});
