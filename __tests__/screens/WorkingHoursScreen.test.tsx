import { screen } from '@testing-library/react-native';

import { client, createErrorBody, dietitian, getRequestBodies, pickDateTime, renderScreen, server } from '../support';
import { pressControl } from '../support/controls';

const MONDAY = { weekday: 1, start: '09:00', end: '12:00' };

async function renderHours({ ranges = [MONDAY], conflictingAppointments = [], params = undefined } = {}) {
  server.onGet('/working-hours').reply(200, { slotMinutes: 45, bufferMinutes: 0, ranges });
  server.onPut('/working-hours').reply(({ data }) => [200, { ...JSON.parse(data), conflictingAppointments }]);
  server.onPost('/working-hours/preview').reply(200, { ranges: [{ ...MONDAY, error: null, slots: ['09:45'] }] });
  await renderScreen('WorkingHours', { user: dietitian, params });
  await screen.findByText('Your week');
}

async function saveHours() {
  await pressControl('button', 'Save');
  await screen.findByText('Your working hours are saved.');
  return getRequestBodies('put', '/working-hours')[0];
}

test('shows the slots that the server previews', async () => {
  await renderHours();

  expect(await screen.findByText('09:45')).toBeOnTheScreen();
});

test('names a reversed range before it is saved', async () => {
  await renderHours();
  const reversedRange = { ...MONDAY, end: '08:00', error: 'range_reversed', slots: [] };
  server.onPost('/working-hours/preview').reply(200, { ranges: [reversedRange] });

  await pressControl('button', 'End, 12:00');
  await pickDateTime('08:00');

  expect(await screen.findByRole('alert')).toHaveTextContent('The end must be after the start.');
});

test('expands the day of a range that saving refuses', async () => {
  server
    .onPut('/working-hours')
    .replyOnce(422, createErrorBody('validation_failed', { fields: { 'ranges.1': 'range_reversed' } }));
  await renderHours({ ranges: [MONDAY, { weekday: 4, start: '15:00', end: '14:00' }] });

  await pressControl('button', 'Save');

  expect(await screen.findByRole('button', { name: 'Thursday, 15:00–14:00', expanded: true })).toBeOnTheScreen();
});

test('saves the slot length and the buffer', async () => {
  await renderHours();

  await pressControl('radio', '60 min');
  await pressControl('button', 'Lengthen the break');

  expect(await saveHours()).toEqual({ slotMinutes: 60, bufferMinutes: 5, ranges: [MONDAY] });
});

test('adds a range after the last one of the day', async () => {
  await renderHours();

  await pressControl('button', 'Add range');

  expect((await saveHours()).ranges).toEqual([MONDAY, { weekday: 1, start: '13:00', end: '15:00' }]);
});

test('closes a day with its switch', async () => {
  await renderHours();

  await pressControl('switch', 'Monday');

  expect((await saveHours()).ranges).toEqual([]);
});

test('replaces the hours of the days that a day is copied to', async () => {
  await renderHours({ ranges: [MONDAY, { weekday: 3, start: '14:00', end: '18:00' }] });

  await pressControl('button', 'Copy to days');
  await pressControl('checkbox', 'Wednesday');
  await pressControl('button', 'Copy');

  expect((await saveHours()).ranges).toEqual([MONDAY, { ...MONDAY, weekday: 3 }]);
});

test('lists the appointments outside the saved hours', async () => {
  await renderHours({ conflictingAppointments: [{ id: 'a1', start: '2027-03-03T10:00:00+03:00', client }] });

  await pressControl('button', 'Save');

  expect(await screen.findByText('Wednesday 3 March, 10:00')).toBeOnTheScreen();
});

test('suggests a week during onboarding', async () => {
  await renderHours({ ranges: [], params: { isOnboarding: true } });

  expect(screen.getByRole('button', { name: 'Friday, 09:00–12:00, 13:00–17:00' })).toBeOnTheScreen();
});
