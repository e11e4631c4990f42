import { createNoteDraft, getDraftStatus, queueDraft } from '../../src/offline/noteDraft';
import { RETRY_INTERVAL_MS, startNoteDraftSender } from '../../src/offline/noteDraftSender';
import { createNoteDraftStore } from '../../src/offline/noteDraftStore';
import { createFakeDevice } from '../support/fakeDevice';
import { getNoteRequests, note, NOTE_PATH_PATTERN, record } from '../support/records';
import { createErrorBody, server } from '../support/server';

const SAVED_AT = '2027-03-01T04:00:00Z';

let device;
let store;
let stopSender;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);
const replyWithNote = ({ data }) => [200, { ...note, body: JSON.parse(data).body, updatedAt: SAVED_AT }];
const getSentVersions = () => getNoteRequests().map(({ body, baseUpdatedAt }) => [body, baseUpdatedAt]);
const getDraftStates = () => store.getState().drafts.map((draft) => [draft.body, getDraftStatus(draft)]);

async function startApp() {
  stopSender?.();
  store = createNoteDraftStore(device.keyValueStorage);
  stopSender = startNoteDraftSender(store, { onSaved: jest.fn(), onRefused: jest.fn() });
  await flushPromises();
}

async function saveText(draft, body) {
  await store.saveDraft(queueDraft({ ...(store.findDraft(draft.id) ?? draft), body }));
  await flushPromises();
}

/** Returns a function that answers the next request. */
function deferNextResponse() {
  let sendResponse;
  server.onPut(NOTE_PATH_PATTERN).replyOnce(
    (request) =>
      new Promise((resolve) => {
        sendResponse = () => resolve(replyWithNote(request));
      }),
  );
  server.onPut(NOTE_PATH_PATTERN).reply(replyWithNote);
  return () => {
    sendResponse();
    return flushPromises();
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  device = createFakeDevice();
  await startApp();
});

afterEach(() => {
  stopSender();
  jest.useRealTimers();
});

test('removes an acknowledged draft from storage', async () => {
  server.onPut(NOTE_PATH_PATTERN).reply(replyWithNote);

  await saveText(createNoteDraft(record.id), 'One');

  expect(getSentVersions()).toEqual([['One', null]]);
  expect(device.storedItems.size).toBe(0);
});

test('restores typed text after a restart without sending it', async () => {
  await store.saveDraft({ ...createNoteDraft(record.id), body: 'Half a sent' });

  await startApp();

  expect(getDraftStates()).toEqual([['Half a sent', 'unsaved']]);
  expect(getNoteRequests()).toEqual([]);
});

test('resends under the same note id when the app was killed during a save', async () => {
  deferNextResponse();
  const draft = createNoteDraft(record.id);
  await saveText(draft, 'One');

  await startApp();

  expect(getNoteRequests().map(({ noteId }) => noteId)).toEqual([draft.noteId, draft.noteId]);
  expect(device.storedItems.size).toBe(0);
});

test('sends text saved during a request afterwards, based on the acknowledged version', async () => {
  const sendResponse = deferNextResponse();
  const draft = createNoteDraft(record.id, note);
  await saveText(draft, 'One');
  await saveText(draft, 'Two');

  await sendResponse();

  expect(getSentVersions()).toEqual([
    ['One', note.updatedAt],
    ['Two', SAVED_AT],
  ]);
});

test('keeps text typed during a request as a draft', async () => {
  const sendResponse = deferNextResponse();
  const draft = createNoteDraft(record.id);
  await saveText(draft, 'One');
  await store.updateDraft(draft.id, (current) => ({ ...current, body: 'One, two' }));

  await sendResponse();
  await startApp();

  expect(getDraftStates()).toEqual([['One, two', 'unsaved']]);
});

test('repeats a request whose response was lost before it sends later text', async () => {
  server.onPut(NOTE_PATH_PATTERN).timeoutOnce();
  server.onPut(NOTE_PATH_PATTERN).reply(replyWithNote);
  const draft = createNoteDraft(record.id);
  await saveText(draft, 'One');
  await saveText(draft, 'Two');

  await startApp();

  expect(getSentVersions()).toEqual([
    ['One', null],
    ['One', null],
    ['Two', SAVED_AT],
  ]);
});

test.each([
  [401, 'unauthenticated'],
  [500, 'internal_error'],
  [503, 'service_unavailable'],
])('retries after a %i response', async (status, code) => {
  server.onPut(NOTE_PATH_PATTERN).replyOnce(status, createErrorBody(code));
  server.onPut(NOTE_PATH_PATTERN).reply(replyWithNote);
  await saveText(createNoteDraft(record.id), 'One');

  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect(getNoteRequests()).toHaveLength(2);
  expect(getDraftStates()).toEqual([['One', null]]);
});

test('sends the other drafts when one fails', async () => {
  server.onPut(NOTE_PATH_PATTERN).replyOnce(500, createErrorBody('internal_error'));
  server.onPut(NOTE_PATH_PATTERN).reply(replyWithNote);
  await saveText(createNoteDraft(record.id), 'One');

  await saveText(createNoteDraft(record.id), 'Two');

  expect(getDraftStates()).toEqual([
    ['One', 'queued'],
    ['Two', null],
  ]);
});

test.each([
  ['noteChanged', 409, createErrorBody('note_conflict', { fields: { baseUpdatedAt: 'note_changed' } })],
  ['noteDeleted', 409, createErrorBody('note_conflict', { fields: { baseUpdatedAt: 'note_deleted' } })],
  ['recordDeleted', 404, createErrorBody('not_found')],
  ['invalid', 422, createErrorBody('validation_failed')],
])('keeps a refused draft with the reason %s and stops sending it', async (refusalReason, status, errorBody) => {
  server.onPut(NOTE_PATH_PATTERN).reply(status, errorBody);
  await saveText(createNoteDraft(record.id, note), 'One');

  await startApp();

  expect(store.getState().drafts).toMatchObject([{ body: 'One', refusalReason }]);
  expect(getNoteRequests()).toHaveLength(1);
});

test('sends a draft that the phone could not store', async () => {
  device.keyValueStorage.setItem.mockRejectedValue(new Error('disk full'));
  server.onPut(NOTE_PATH_PATTERN).reply(replyWithNote);

  await saveText(createNoteDraft(record.id), 'One');

  expect(getSentVersions()).toEqual([['One', null]]);
});

test('restores the other drafts when one stored value is unreadable', async () => {
  await store.saveDraft({ ...createNoteDraft(record.id), body: 'One' });
  device.storedItems.set('noteDraft.corrupt', '{"id');

  await startApp();

  expect(getDraftStates()).toEqual([['One', 'unsaved']]);
});
