import { screen, userEvent } from '@testing-library/react-native';

import { PhotoField } from '../../src/components/PhotoField';
import { client, createErrorBody, renderWithProviders, server } from '../support';

const PICKED_FILE = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };
const clientWithPhoto = { ...client, photoUrl: '/files/photos/old.jpg' };

test('shows the uploaded photo', async () => {
  server.onPut('/users/me/photo').reply(200, clientWithPhoto);
  const { device } = await renderWithProviders(<PhotoField />);
  device.photoPicker.pickPhoto.mockResolvedValue(PICKED_FILE);

  await userEvent.press(screen.getByRole('button', { name: 'Add photo' }));

  expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
});

test('keeps the old photo and explains a refused file', async () => {
  server.onPut('/users/me/photo').reply(422, createErrorBody('image_invalid'));
  const { device } = await renderWithProviders(<PhotoField />, { user: clientWithPhoto });
  device.photoPicker.pickPhoto.mockResolvedValue(PICKED_FILE);

  await userEvent.press(screen.getByRole('button', { name: 'Change photo' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/not a readable photo/);
  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('sends nothing when the picker is cancelled', async () => {
  await renderWithProviders(<PhotoField />, { user: clientWithPhoto });

  await userEvent.press(screen.getByRole('button', { name: 'Change photo' }));

  expect([...server.history.put, ...server.history.delete]).toEqual([]);
});

test('explains a picker that fails to open', async () => {
  const { device } = await renderWithProviders(<PhotoField />);
  device.photoPicker.pickPhoto.mockRejectedValue(new Error('permission'));

  await userEvent.press(screen.getByRole('button', { name: 'Add photo' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/could not be opened/);
});

test('removes the photo', async () => {
  server.onDelete('/users/me/photo').reply(200, client);
  await renderWithProviders(<PhotoField />, { user: clientWithPhoto });

  await userEvent.press(screen.getByRole('button', { name: 'Remove photo' }));
  await userEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByRole('button', { name: 'Add photo' })).toBeOnTheScreen();
});
