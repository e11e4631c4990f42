import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorBody, createPage, getCurrentRoute, server } from '../support';
import { pressButton } from '../support/controls';
import { acceptSaves, openEditor, openNewProgram, PROGRAM_URL, SAVED_AT, typeItems } from '../support/programEditor';
import { createProgram } from '../support/programs';

const PDF_URL = '/files/programs/program-1/pdf';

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

  test('lists the client of the program once as a target for duplication', async () => {
    const otherRecord = { id: 'record-2', client: { id: 'client-2', fullName: 'Ece Demir', photoUrl: null } };
    server.onGet('/records').reply(200, createPage([{ id: 'record-1', client: createProgram().client }, otherRecord]));
    await openEditor();
    await pressButton('More actions');

    await pressButton(/Duplicate program/);

    await screen.findByText('Ece Demir');
    expect(screen.getAllByText('Deniz Yılmaz')).toHaveLength(1);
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
