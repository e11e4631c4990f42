import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createAccountStorage } from '../../src/offline/accountStorage';
import { createNoteDraft, queueDraft } from '../../src/offline/noteDraft';
import { createNoteDraftStore } from '../../src/offline/noteDraftStore';
import { createErrorBody, createFakeDevice, createPage, dietitian, renderApp, server } from '../support';
import { getNoteRequests, note, NOTE_PATH_PATTERN, record } from '../support/records';

async function createDeviceWithQueuedNote(options = {}) {
  const device = createFakeDevice(options);
  const store = createNoteDraftStore(createAccountStorage(device.keyValueStorage, dietitian.id));
  await store.saveDraft(queueDraft({ ...createNoteDraft(record.id), body: 'Queued text' }));
  return device;
}

const getSentBodies = () => getNoteRequests().map(({ body }) => body);

test('sends a queued note on reconnect while another screen is open', async () => {
  server.onPut(NOTE_PATH_PATTERN).reply(200, { ...note, body: 'Queued text' });
  const device = await createDeviceWithQueuedNote({ isConnected: false });
  await renderApp({ device, user: dietitian });
  expect(getSentBodies()).toEqual([]);

  await act(async () => device.setConnected(true));

  await waitFor(() => expect(getSentBodies()).toEqual(['Queued text']));
});

test('sends a queued note after an expired session and a new sign-in', async () => {
  server.onPut(NOTE_PATH_PATTERN).replyOnce(401, createErrorBody('unauthenticated'));
  server.onPut(NOTE_PATH_PATTERN).reply(200, { ...note, body: 'Queued text' });
  const device = await createDeviceWithQueuedNote();
  await renderApp({ device, user: dietitian });
  await screen.findByRole('button', { name: 'Send code' });
  screen.unmount();

  await renderApp({ device, user: dietitian });

  await waitFor(() => expect(getSentBodies()).toEqual(['Queued text', 'Queued text']));
});

test('does not send or list the drafts of another account', async () => {
  server.onGet('/records').reply(200, createPage([]));
  await renderApp({ device: await createDeviceWithQueuedNote(), user: { ...dietitian, id: 'other-dietitian' } });

  await userEvent.press(screen.getByRole('tab', { name: 'Clients' }));

  await screen.findByText('No clients yet');
  expect(screen.queryByText(/not sent yet/)).toBeNull();
  expect(getSentBodies()).toEqual([]);
});

test('keeps a draft reachable from Clients when its record was deleted', async () => {
  server.onGet('/records').reply(200, createPage([]));
  server.onPut(NOTE_PATH_PATTERN).reply(404, createErrorBody('not_found'));
  await renderApp({ device: await createDeviceWithQueuedNote(), user: dietitian });
  await screen.findByText(/A note could not be saved/);

  await userEvent.press(screen.getByRole('tab', { name: 'Clients' }));
  await userEvent.press(await screen.findByRole('button', { name: '1 note not sent yet' }));
  await userEvent.press(await screen.findByRole('button', { name: /The client deleted their account/ }));

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Queued text');
});
