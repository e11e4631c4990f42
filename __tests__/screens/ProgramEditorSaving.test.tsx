import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorBody, server } from '../support';
import { pressButton } from '../support/controls';
import {
  acceptSaves,
  getItemsField,
  getSaveBodies,
  openEditor,
  openNewProgram,
  PROGRAM_URL,
  SAVED_AT,
  saveDraftMeals,
  typeItems,
} from '../support/programEditor';
import { createProgram, LUNCH } from '../support/programs';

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

  test('a fetch that started before a save does not restore the previous version', async () => {
    const { device } = await openEditor();
    let sendOutdatedResponse;
    server.onGet(PROGRAM_URL).reply(() => new Promise((resolve) => (sendOutdatedResponse = resolve)));
    await act(async () => device.setConnected(false));
    await act(async () => device.setConnected(true));
    await waitFor(() => expect(sendOutdatedResponse).toBeDefined());
    typeItems('Lunch', 'Salad');
    await saveDraftMeals();

    await act(async () => sendOutdatedResponse([200, createProgram()]));

    await pressButton('Assign');
    await screen.findByText('Assigned');
    expect(getSaveBodies()[1].days[0].meals[1].items).toBe('Salad');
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
