import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorBody, createPage, getCurrentRoute, server } from '../support';
import {
  acceptSaves,
  getItemsField,
  getSaveBodies,
  openEditor,
  openNewProgram,
  pressButton,
  PROGRAM_URL,
  SAVED_AT,
  typeItems,
} from '../support/programEditor';
import { createProgram, LUNCH } from '../support/programs';

const PDF_URL = '/files/programs/program-1/pdf';
const OTHER_DEVICE_SAVED_AT = '2027-03-01T06:00:00+03:00';

describe('saving', () => {
  test('a failed save shows the reason and keeps the edits', async () => {
    server.onPut(PROGRAM_URL).reply(500, createErrorBody('internal_error'));
    await openEditor();
    typeItems('Lunch', 'Salad');

    await pressButton('Save draft');

    expect(await screen.findByRole('alert')).toBeOnTheScreen();
    expect(getItemsField('Lunch')).toHaveDisplayValue('Salad');
  });

  test('the retry of a new program uses the same id', async () => {
    server.onPut(/^\/programs\//).reply(500, createErrorBody('internal_error'));
    await openNewProgram();
    await pressButton('Save draft');
    await screen.findByRole('alert');

    await pressButton('Save draft');

    await waitFor(() => expect(server.history.put).toHaveLength(2));
    expect(server.history.put[1].url).toBe(server.history.put[0].url);
  });

  test('each save names the version before it', async () => {
    acceptSaves();
    await openEditor();
    await pressButton('Save draft');
    await screen.findByText('Draft saved');

    await pressButton('Assign');

    await screen.findByText('Assigned');
    expect(getSaveBodies().map((body) => body.baseUpdatedAt)).toEqual([createProgram().updatedAt, SAVED_AT]);
  });

  test('text typed while a save is in flight stays unsaved', async () => {
    let sendResponse;
    server.onPut(PROGRAM_URL).reply(() => new Promise((resolve) => (sendResponse = resolve)));
    await openEditor({ status: 'assigned' });
    typeItems('Lunch', 'Salad');
    await pressButton('Save changes');
    typeItems('Lunch', 'Salad and soup');

    await act(async () => sendResponse([200, createProgram({ ...getSaveBodies()[0], updatedAt: SAVED_AT })]));

    await screen.findByText(/Program updated/);
    expect(getItemsField('Lunch')).toHaveDisplayValue('Salad and soup');
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeEnabled();
  });

  test('a program without meals is not assigned', async () => {
    await openNewProgram();

    await pressButton('Assign');

    expect(screen.getByRole('alert')).toHaveTextContent('Add at least one meal before you assign the program.');
    expect(server.history.put).toEqual([]);
  });

  test('leaving with unsaved edits asks first', async () => {
    await openEditor();
    typeItems('Lunch', 'Salad');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

describe('a conflict', () => {
  async function causeConflict(latestOverrides = {}) {
    await openEditor();
    typeItems('Lunch', 'Mine');
    const mealsByDay = [[{ ...LUNCH, items: 'Theirs' }]];
    server
      .onGet(PROGRAM_URL)
      .reply(200, createProgram({ mealsByDay, updatedAt: OTHER_DEVICE_SAVED_AT, ...latestOverrides }));
    server.onPut(PROGRAM_URL).replyOnce(409, createErrorBody('program_conflict'));
    acceptSaves();
    await pressButton('Save draft');
  }

  test.each([
    ['draft', 'Save my version'],
    ['assigned', 'Assign my version'],
  ])('with a newer %s version is overwritten by "%s"', async (status, buttonName) => {
    await causeConflict({ status });

    await pressButton(buttonName);

    await screen.findByText(/Draft saved|Program updated/);
    const { days, ...body } = getSaveBodies()[1];
    expect(body).toMatchObject({ status, baseUpdatedAt: OTHER_DEVICE_SAVED_AT });
    expect(days[0].meals[1].items).toBe('Mine');
  });

  test('can be resolved by opening the newer version', async () => {
    await causeConflict();

    await pressButton('Discard mine, open the other');

    expect(getItemsField('Lunch')).toHaveDisplayValue('Theirs');
  });
});

describe('the menu', () => {
  test('archives an assigned program', async () => {
    server.onPost(`${PROGRAM_URL}/archive`).reply(200, createProgram({ status: 'archived', updatedAt: SAVED_AT }));
    await openEditor({ status: 'assigned' });

    await pressButton('More actions');
    await pressButton(/Archive/);
    await pressButton('Archive');

    expect(await screen.findByRole('button', { name: 'Assign again' })).toBeEnabled();
  });

  test('deletes a draft and closes the editor, also with unsaved edits', async () => {
    server.onDelete(PROGRAM_URL).reply(204);
    await openEditor();
    typeItems('Lunch', 'Salad');

    await pressButton('More actions');
    await pressButton(/Delete draft/);
    await pressButton('Delete draft');

    await screen.findByText('Draft deleted');
    expect(getCurrentRoute().name).toBe('Account');
  });

  test('duplicates a program for another client, starting today', async () => {
    const record = { id: 'record-2', client: { id: 'client-2', fullName: 'Ece Demir', photoUrl: null } };
    server.onGet('/records').reply(200, createPage([record]));
    server.onGet('/records/record-2').reply(200, record);
    acceptSaves();
    await openEditor({ status: 'archived', startDate: '2027-01-04' });

    await pressButton('More actions');
    await pressButton(/Duplicate program/);
    await pressButton(/Ece Demir/);
    await pressButton('Save draft');

    await screen.findByText('Draft saved');
    const [{ url, data }] = server.history.put;
    expect(url).not.toBe(PROGRAM_URL);
    expect(JSON.parse(data)).toEqual({
      recordId: 'record-2',
      title: 'Spring plan',
      startDate: '2027-03-01',
      endDate: '2027-03-03',
      status: 'draft',
      days: createProgram().days,
    });
  });

  test('reopens the stored PDF', async () => {
    const bytes = new Uint8Array([37, 80, 68, 70]);
    server.onGet(PDF_URL).reply(200, bytes.buffer);
    const { device } = await openEditor({ pdfExportedAt: SAVED_AT });

    await pressButton('More actions');
    await pressButton(/Open the last exported PDF/);

    await screen.findByTestId('pdf-view');
    expect(device.files.saveFile).toHaveBeenCalledWith({ name: 'Spring plan.pdf', type: 'application/pdf', bytes });
  });
});

describe('an export', () => {
  test('opens the preview and uploads the file', async () => {
    server.onPut(PDF_URL).reply(204);
    await openEditor();

    await pressButton('Export as PDF');

    await screen.findByTestId('pdf-view');
    await waitFor(() => expect(server.history.put.map(({ url }) => url)).toEqual([PDF_URL]));
  });

  test('stays open when its upload fails', async () => {
    server.onPut(PDF_URL).reply(500, createErrorBody('internal_error'));
    await openEditor();

    await pressButton('Export as PDF');

    await screen.findByText('The PDF is ready, but its copy could not be saved to your account.');
    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
  });

  test('works offline, without an upload', async () => {
    const { device } = await openEditor();
    act(() => device.setConnected(false));

    await pressButton('Export as PDF');

    await screen.findByText(/You are offline, so no copy was saved/);
    expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
    expect(server.history.put).toEqual([]);
  });

  test('of a new program saves it as a draft first', async () => {
    acceptSaves();
    await openNewProgram();

    await pressButton('Export as PDF');

    await screen.findByTestId('pdf-view');
    await waitFor(() => expect(server.history.put).toHaveLength(2));
    const [save, upload] = server.history.put;
    expect(upload.url).toBe(`/files${save.url}/pdf`);
  });
});
