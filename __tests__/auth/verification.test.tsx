import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { api } from '../../src/api';
import { useVerifiedAction } from '../../src/auth';
import { Button } from '../../src/components';
import {
  client,
  createErrorBody,
  enterCode,
  getRequestBodies,
  renderWithProviders,
  requireVerification,
  server,
} from '../support';

const onSettled = jest.fn();

function ActionButton({ action = 'publish_profile', phone }) {
  const runVerified = useVerifiedAction();
  const request = () => api.put('/profile/published', { body: { published: true } });
  return <Button label="Run" onPress={() => runVerified(action, request, phone).then(onSettled, onSettled)} />;
}

async function runAction(props = {}) {
  server.onPut('/profile/published').reply(200, 'published');
  await renderWithProviders(<ActionButton {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Run' }));
}

test('asks for no code while a verification is valid', async () => {
  await runAction();

  expect(onSettled).toHaveBeenCalledWith({ isCompleted: true, value: 'published' });
  expect(server.history.post).toEqual([]);
});

test('finishes the action after the code is entered', async () => {
  requireVerification('onPut', '/profile/published');
  await runAction();

  await enterCode();

  await waitFor(() => expect(onSettled).toHaveBeenCalledWith({ isCompleted: true, value: 'published' }));
  expect(getRequestBodies('post', '/auth/verify')).toEqual([
    { phone: client.phone, action: 'publish_profile', code: '123456' },
  ]);
});

test('reports a dismissal without repeating the request', async () => {
  requireVerification('onPut', '/profile/published');
  await runAction();

  await userEvent.press(await screen.findByRole('button', { name: 'Close' }));

  expect(onSettled).toHaveBeenCalledWith({ isCompleted: false });
  expect(server.history.put).toHaveLength(1);
});

test('sends one code to the given phone', async () => {
  requireVerification('onPut', '/profile/published');

  await runAction({ action: 'confirm_new_phone', phone: '+905440000000' });

  expect(await screen.findByText(/sent to \+90 544 000 00 00/)).toBeOnTheScreen();
  expect(getRequestBodies('post', '/auth/code')).toEqual([
    { phone: '+905440000000', action: 'confirm_new_phone', locale: 'en' },
  ]);
});

test('offers to send the code again when the SMS fails', async () => {
  requireVerification('onPut', '/profile/published');
  server.onPost('/auth/code').reply(503, createErrorBody('sms_unavailable'));

  await runAction();

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be sent/);
  expect(screen.getByRole('button', { name: 'Send code' })).toBeEnabled();
});

test('rethrows any other error', async () => {
  server.onPut('/profile/published').replyOnce(422, createErrorBody('profile_incomplete'));

  await runAction();

  expect(onSettled).toHaveBeenCalledWith(expect.objectContaining({ code: 'profile_incomplete' }));
});
