import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import {
  client,
  createErrorBody,
  enterCode,
  getCurrentRoute,
  getRequestBodies,
  renderScreen,
  requireVerification,
  server,
} from '../support';
import { pressButton } from '../support/controls';
import { deferReply, leaveAndDiscard } from '../support/deferredReply';

const URL = '/users/me/phone';
const NEW_PHONE = '+905339998877';

const createPhoneErrorBody = (code: string) => createErrorBody(code, { fields: { phone: code } });

async function submitPhone(typedPhone = '0533 999 88 77') {
  await renderScreen('ChangePhone');
  fireEvent.changeText(screen.getByLabelText('New mobile number'), typedPhone);
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test('the current number is verified before the new one', async () => {
  requireVerification('onPut', URL);
  server.onPut(URL).replyOnce(403, createPhoneErrorBody('verification_required'));
  server.onPut(URL).replyOnce(200, { ...client, phone: NEW_PHONE });
  await submitPhone();

  await enterCode('111111');
  await screen.findByText(/we sent to \+90 533 999 88 77/);
  await enterCode('222222');

  await screen.findByText('Your number is now +90 533 999 88 77.');
  expect(getRequestBodies('post', '/auth/verify')).toEqual([
    { phone: client.phone, action: 'change_phone', code: '111111' },
    { phone: NEW_PHONE, action: 'confirm_new_phone', code: '222222' },
  ]);
});

test('the new number shows on Account', async () => {
  server.onPut(URL).reply(200, { ...client, phone: NEW_PHONE });

  await submitPhone();

  expect(await screen.findByRole('button', { name: /^Deniz Yılmaz, \+90 533 999 88 77/ })).toBeOnTheScreen();
});

test('dismissing the code sheet ends the attempt', async () => {
  requireVerification('onPut', URL);
  await submitPhone();
  await screen.findByText(/we sent to/);

  await userEvent.press(screen.getAllByRole('button', { name: 'Close' })[0]);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
  expect(getRequestBodies('put', URL)).toHaveLength(1);
});

test.each([
  ['0532 123 45 67', 'This is already your number.'],
  ['0232 123 45 67', 'This is not a mobile number. It must start with 5.'],
])('%s is refused without a request', async (typedPhone, expectedMessage) => {
  await submitPhone(typedPhone);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getRequestBodies('put', URL)).toEqual([]);
});

test('a number of another account is named as taken', async () => {
  server.onPut(URL).reply(409, createPhoneErrorBody('phone_taken'));

  await submitPhone();

  expect(await screen.findByRole('alert')).toHaveTextContent('Another account uses this number.');
});

test('a response that arrives after leaving does not close the open screen', async () => {
  const sendReply = deferReply(server.onPut(URL));
  await submitPhone();
  await leaveAndDiscard();
  await pressButton(/Support & Legal/);

  await sendReply(200, { ...client, phone: NEW_PHONE });

  await screen.findByText(/Your number is now/);
  expect(getCurrentRoute().name).toBe('Support');
});
