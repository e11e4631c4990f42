import { act, screen, waitFor } from '@testing-library/react-native';
import { FlatList, ScrollView } from 'react-native';

import { navigationRef } from '../../src/navigation';
import { createPage, getCurrentRoute, renderScreen, server } from '../support';
import { pressControl } from '../support/controls';

test('pressing the selected tab scrolls its content to the top', async () => {
  await renderScreen('Account');

  await pressControl('tab', 'Account');

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 0, animated: true }));
});

test('pressing the selected tab scrolls its list to the top', async () => {
  const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
  server.onGet('/programs').reply(200, createPage([]));
  await renderScreen('Programs');

  await pressControl('tab', 'Programs');

  await waitFor(() => expect(scrollToOffset).toHaveBeenCalledWith({ offset: 0, animated: true }));
});

test('a detail screen hides the tab bar', async () => {
  await renderScreen('Inbox');

  expect(screen.queryByRole('tab')).toBeNull();
});

test('another ticket opens above the open one', async () => {
  await renderScreen('Ticket', { params: { ticketId: 'first' } });
  await act(async () => navigationRef.navigate('Ticket', { ticketId: 'second' }));

  await act(async () => navigationRef.goBack());

  expect(getCurrentRoute()).toEqual({ name: 'Ticket', params: { ticketId: 'first' } });
});
