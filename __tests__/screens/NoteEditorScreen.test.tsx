import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createFakeDevice, dietitian, getCurrentRoute, renderScreen, server } from '../support';
import { pressButton } from '../support/controls';
import { deferReply } from '../support/deferredReply';
import { mockRecord, note, record, RECORD_PATH } from '../support/records';

const enterText = async (text) => userEvent.paste(await screen.findByLabelText('Note'), text);

function renderEditor(noteId?, device = createFakeDevice()) {
  mockRecord();
  return renderScreen('NoteEditor', { user: dietitian, device, params: { recordId: record.id, noteId } });
}

async function renderTimeline(device = createFakeDevice()) {
  mockRecord();
  await renderScreen('ClientRecord', { user: dietitian, device, params: { recordId: record.id } });
  await userEvent.press(await screen.findByRole('tab', { name: 'Notes' }));
}

test('marks a saved note as waiting until it is sent', async () => {
  await renderTimeline();
  await pressButton('Add note');
  await enterText('Sleeps better');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /Sleeps better/ })).toHaveTextContent(/Waiting to send/);
});

test('shows typed text as a draft in place of its note after a restart', async () => {
  const { device } = await renderEditor(note.id);
  await enterText('Second version');
  screen.unmount();

  await renderTimeline(device);

  expect(await screen.findByRole('button', { name: /Second version/ })).toHaveTextContent(/Draft/);
  expect(screen.queryByText(note.body)).toBeNull();
});

test('restores the note when its draft is deleted', async () => {
  await renderTimeline();
  await pressButton(/First visit/);
  await enterText('Second version');

  await pressButton('Delete draft');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: /First visit/ })).not.toHaveTextContent(/Draft/);
});

test.each([
  ['blank', ' ', 'Fill in this field.'],
  ['too long', 'a'.repeat(5001), 'Use at most 5000 characters.'],
])('refuses %s text and keeps it', async (_name, text, expectedMessage) => {
  await renderEditor();
  await enterText(text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('Note').props.value).toBe(text);
});

test('warns when the phone cannot store the draft', async () => {
  const { device } = await renderEditor();
  device.keyValueStorage.setItem.mockImplementation(async (key) => {
    if (key.includes('noteDraft')) {
      throw new Error('disk full');
    }
  });

  await enterText('Sleeps better');

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be stored on your phone/);
});

test('deletes a note after confirmation', async () => {
  server.onDelete(`${RECORD_PATH}/notes/${note.id}`).reply(204);
  await renderEditor(note.id);

  await pressButton('Delete note');
  await pressButton('Delete');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Account'));
  expect(server.history.delete).toHaveLength(1);
});

test('stays on the record when a deletion ends after the editor was left', async () => {
  const sendReply = deferReply(server.onDelete(`${RECORD_PATH}/notes/${note.id}`));
  await renderTimeline();
  await pressButton(/First visit/);
  await pressButton('Delete note');
  await pressButton('Delete');
  await pressButton('Back');

  await sendReply(204);

  expect(getCurrentRoute().name).toBe('ClientRecord');
});

test('says so when the note no longer exists', async () => {
  await renderEditor('deleted-note');

  expect(await screen.findByText('This note no longer exists')).toBeOnTheScreen();
});
