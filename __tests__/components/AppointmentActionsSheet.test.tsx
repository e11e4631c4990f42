import { screen, waitFor } from '@testing-library/react-native';

import { AppointmentActionsSheet } from '../../src/components/appointments';
import { dietitian, getRequestBodies, renderWithProviders, server, setServerTime, TEST_NOW } from '../support';
import { APPOINTMENT_URL, createConfirmedSession, createRequest } from '../support/appointments';
import { pressButton } from '../support/controls';

const ACTION_LABELS = ['Confirm', 'Decline', 'Complete', 'No-show', 'Book a follow-up', 'Cancel appointment'];
const AFTER_START = '2027-03-03T10:30:00+03:00';

async function renderSheet(appointment, now) {
  const onDismiss = jest.fn();
  setServerTime(now);
  await renderWithProviders(<AppointmentActionsSheet appointment={appointment} onDismiss={onDismiss} />, {
    user: dietitian,
  });
  await screen.findByText('Deniz Yılmaz');
  return { onDismiss };
}

test.each([
  ['a request', createRequest(), TEST_NOW, ['Confirm', 'Decline']],
  ['a future session', createConfirmedSession(), TEST_NOW, ['Book a follow-up', 'Cancel appointment']],
  ['a started session', createConfirmedSession(), AFTER_START, ACTION_LABELS.slice(2)],
])('%s offers only its allowed actions', async (_name, appointment, now, expectedLabels) => {
  await renderSheet(appointment, now);

  expect(ACTION_LABELS.filter((name) => screen.queryByRole('button', { name }))).toEqual(expectedLabels);
});

test.each([
  ['Complete', 'Mark completed', 'complete'],
  ['No-show', 'Mark no-show', 'no-show'],
])('%s is sent after its prompt and closes the sheet', async (label, answer, path) => {
  server.onPost(`${APPOINTMENT_URL}/${path}`).reply(200, createConfirmedSession());
  const { onDismiss } = await renderSheet(createConfirmedSession(), AFTER_START);
  await pressButton(label);

  await pressButton(answer);

  await waitFor(() => expect(onDismiss).toHaveBeenCalledTimes(1));
  expect(getRequestBodies('post', `${APPOINTMENT_URL}/${path}`)).toHaveLength(1);
});
