import { screen, userEvent } from '@testing-library/react-native';

import { client, createErrorBody, dietitian, getRequestBodies, pickDateTime, renderScreen, server } from '../support';
import { pressControl } from '../support/controls';

const BLOCK = { id: 'b1', start: '2027-03-04T09:00:00+03:00', end: '2027-03-04T14:00:00+03:00', reason: 'Kongre' };
const BLOCK_LABEL = 'Kongre, Thursday 4 March, 09:00 – 14:00';
const WEEK = { appointments: [], blocks: [BLOCK], workingRanges: [{ weekday: 1, start: '09:00', end: '17:00' }] };

async function renderCalendar(changes = {}) {
  server.onGet('/calendar').reply(200, { ...WEEK, ...changes });
  server.onPost('/blocks').reply(201, { ...BLOCK, conflictingAppointments: [] });
  await renderScreen('Calendar', { user: dietitian });
  await screen.findByRole('button', { name: BLOCK_LABEL });
}

async function submitBlock() {
  await pressControl('button', 'Add block');
  await screen.findByText('Block added');
  return getRequestBodies('post', '/blocks')[0];
}

test('loads the next week with the arrow', async () => {
  await renderCalendar();

  await pressControl('button', 'Next week');

  expect(await screen.findByRole('heading', { name: '8 – 14 March' })).toBeOnTheScreen();
  expect(server.history.get.at(-1).params).toEqual({ weekStart: '2027-03-08' });
});

test('blocks the hour under a long press', async () => {
  await renderCalendar();

  await userEvent.longPress(screen.getByTestId('hour-2027-03-03T15:00:00+03:00'));

  expect(await submitBlock()).toMatchObject({ start: '2027-03-03T15:00:00+03:00', end: '2027-03-03T16:00:00+03:00' });
});

test('keeps the length of a block when its start moves', async () => {
  await renderCalendar();
  await pressControl('button', 'Block time');

  await pressControl('button', 'Start time, 08:00');
  await pickDateTime('23:30');

  expect(await submitBlock()).toMatchObject({ start: '2027-03-01T23:30:00+03:00', end: '2027-03-02T00:30:00+03:00' });
});

test('includes the last day of an all-day block', async () => {
  await renderCalendar();
  await pressControl('button', 'Block time');

  await pressControl('switch', 'All day');
  await pressControl('button', 'End date, 1 Mar');
  await pickDateTime('2027-03-03');

  expect(await submitBlock()).toMatchObject({ start: '2027-03-01T00:00:00+03:00', end: '2027-03-04T00:00:00+03:00' });
});

test('names the cause of a refused block', async () => {
  server.onPost('/blocks').replyOnce(422, createErrorBody('validation_failed', { fields: { end: 'range_reversed' } }));
  await renderCalendar();
  await pressControl('button', 'Block time');

  await pressControl('button', 'Add block');

  expect(await screen.findByRole('alert')).toHaveTextContent('The end must be after the start.');
});

test('lists the appointments that a new block overlaps', async () => {
  server.onPost('/blocks').replyOnce(201, { ...BLOCK, conflictingAppointments: [{ ...BLOCK, id: 'a1', client }] });
  await renderCalendar();
  await pressControl('button', 'Block time');

  await pressControl('button', 'Add block');

  expect(await screen.findByText('Deniz Yılmaz')).toBeOnTheScreen();
});

test('removes a block', async () => {
  server.onDelete('/blocks/b1').reply(204);
  await renderCalendar();
  server.onGet('/calendar').reply(200, { ...WEEK, blocks: [] });

  await pressControl('button', BLOCK_LABEL);
  await pressControl('button', 'Remove block');

  await screen.findByText('The block is removed.');
  expect(screen.queryByRole('button', { name: BLOCK_LABEL })).toBeNull();
});

test('points to the working hours when there are none', async () => {
  await renderCalendar({ workingRanges: [] });

  expect(screen.getByText('No working hours yet')).toBeOnTheScreen();
});
