import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createErrorBody,
  createFakeDevice,
  dietitian,
  getCurrentRoute,
  getRequestBodies,
  renderScreen,
  server,
} from '../support';
import { pressButton } from '../support/controls';
import { mockRecord, record, RECORD_PATH } from '../support/records';

const MEASUREMENTS_PATH = `${RECORD_PATH}/measurements`;

const getField = (name) => screen.getByLabelText(name, { exact: true });

async function renderRecord(changes = {}) {
  mockRecord(changes);
  const result = await renderScreen('ClientRecord', { user: dietitian, params: { recordId: record.id } });
  await screen.findByText('BMI');
  return result;
}

async function enterNewWeight(text) {
  await renderRecord({ measurements: [] });
  await pressButton('Add measurement');
  await userEvent.type(getField('Weight'), text);
}

test('shows the weight change since the first measurement', async () => {
  await renderRecord();

  expect(screen.getByText('−5.8 kg · 12 weeks')).toBeOnTheScreen();
});

test('describes the waist chart in text', async () => {
  await renderRecord();

  await userEvent.press(screen.getByRole('radio', { name: 'Waist' }));

  const expectedSummary = 'Waist chart, from 93 cm on 30 Nov 2026 to 86 cm on 22 February.';
  expect(screen.getByRole('img', { name: expectedSummary })).toBeOnTheScreen();
});

test.each(['72,5', '72.5', '72,5 kg'])('saves the typed weight %s as 72.5 kg', async (text) => {
  server.onPost(MEASUREMENTS_PATH).reply(201, {});
  await enterNewWeight(text);

  await pressButton('Save');

  await screen.findByText('Measurement saved');
  expect(getRequestBodies('post', MEASUREMENTS_PATH)).toEqual([
    { id: expect.any(String), date: '2027-03-01', weightKg: 72.5, waistCm: null },
  ]);
});

test.each(['72,', '72.'])('keeps the separator of %s while typing', async (text) => {
  await enterNewWeight(text);

  expect(getField('Weight')).toHaveDisplayValue(text);
});

test.each([
  [' ', 'Enter the weight, the waist or both.'],
  ['725', 'Enter a value from 2 to 400.'],
  ['7,2,5', 'Enter a number such as 72.5.'],
])('refuses the weight "%s"', async (text, expectedMessage) => {
  await enterNewWeight(text);

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('retries a failed measurement with the same id and values', async () => {
  server.onPost(MEASUREMENTS_PATH).replyOnce(500, createErrorBody('internal_error'));
  server.onPost(MEASUREMENTS_PATH).reply(201, {});
  await enterNewWeight('72');
  await pressButton('Save');
  await screen.findByRole('alert');

  await pressButton('Save');

  await screen.findByText('Measurement saved');
  const [firstBody, secondBody] = getRequestBodies('post', MEASUREMENTS_PATH);
  expect(secondBody).toEqual(firstBody);
});

test('keeps both decimals of a weight when another field is edited', async () => {
  server.onPut(`${MEASUREMENTS_PATH}/infant`).reply(200, {});
  await renderRecord({ measurements: [{ id: 'infant', date: '2027-02-22', weightKg: 3.45, waistCm: null }] });
  await pressButton(/22 February/);
  await userEvent.paste(getField('Waist'), '34');

  await pressButton('Save');

  await screen.findByText('Measurement saved');
  expect(getRequestBodies('put', `${MEASUREMENTS_PATH}/infant`)).toEqual([
    { date: '2027-02-22', weightKg: 3.45, waistCm: 34 },
  ]);
});

test('removes a deleted measurement from the list', async () => {
  server.onDelete(`${MEASUREMENTS_PATH}/measurement-1`).reply(204);
  await renderRecord();
  mockRecord({ measurements: record.measurements.slice(0, 1) });
  await pressButton(/30 Nov 2026/);

  await pressButton('Delete measurement');
  await pressButton('Delete');

  expect(await screen.findByText('First measurement')).toBeOnTheScreen();
  expect(server.history.delete).toHaveLength(1);
});

test('saves the details and shows the result', async () => {
  server.onPut(RECORD_PATH).reply(200, { ...record, heightCm: 170 });
  await renderRecord();
  await pressButton('Edit details');
  await userEvent.paste(getField('Height'), '170');

  await pressButton('Save');

  expect(await screen.findByText('170 cm')).toBeOnTheScreen();
  expect(getRequestBodies('put', RECORD_PATH)).toEqual([{ birthYear: 1993, heightCm: 170, goal: record.goal }]);
});

test.each([
  ['Birth year', '2028', 'Enter a value from 1900 to 2027.'],
  ['Height', '1,68', 'Enter a value from 50 to 250.'],
  ['Height', '168,5', 'Enter a whole number.'],
])('refuses %s %s', async (label, text, expectedMessage) => {
  await renderRecord();
  await pressButton('Edit details');
  await userEvent.paste(getField(label), text);

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('opens the follow-up booking', async () => {
  await renderRecord();

  await pressButton('Book follow-up');

  expect(getCurrentRoute()).toEqual({ name: 'FollowUp', params: { recordId: record.id } });
});

test('offers no call or follow-up before a confirmed booking', async () => {
  await renderRecord({ phone: null, canBookFollowUp: false });

  expect(screen.getByText('The phone number appears once you confirm a booking.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Book follow-up' })).toBeNull();
});

test('disables measurements while offline', async () => {
  const { device } = await renderRecord();

  await act(async () => device.setConnected(false));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Add measurement' })).toBeDisabled());
});

test('allows a note offline for a record that is not cached', async () => {
  const device = createFakeDevice({ isConnected: false });
  await renderScreen('ClientRecord', { user: dietitian, device, params: { recordId: record.id } });

  await pressButton('Add note');

  expect(await screen.findByLabelText('Note')).toBeOnTheScreen();
});
