import { screen, userEvent } from '@testing-library/react-native';

import { createErrorBody, createPage, getCurrentRoute, renderScreen, server } from '../support';
import { createPublicDietitian } from '../support/dietitians';

const params = { dietitianId: 'dietitian-1', mode: 'in_person' };
const review = {
  id: 'review-1',
  authorName: 'Deniz Y.',
  stars: 4,
  comment: 'Çok ilgili.',
  createdAt: '2027-02-10T09:00:00Z',
};

async function renderProfile(fields = {}, reviews = [review]) {
  server.onGet('/dietitians/dietitian-1').reply(200, createPublicDietitian(fields));
  server.onGet('/dietitians/dietitian-1/reviews').reply(200, createPage(reviews));
  await renderScreen('DietitianProfile', { params });
  await screen.findByRole('heading', { name: 'Dyt. Elif Aydın' });
}

test.each([
  'License verified',
  'Karşıyaka, İzmir',
  '₺600',
  '₺800',
  'Diabetes',
  'Tomorrow 10:00',
  'Deniz Y.',
  'Çok ilgili.',
])('the profile shows %s', async (text) => {
  await renderProfile();

  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('an unverified license has no badge', async () => {
  await renderProfile({ licenseVerified: false });

  expect(screen.queryByText('License verified')).not.toBeOnTheScreen();
});

test('the star distribution has a text summary', async () => {
  await renderProfile();

  expect(screen.getByLabelText('5 stars: 2, 4 stars: 1, 3 stars: 0, 2 stars: 0, 1 star: 0')).toBeOnTheScreen();
});

test('a review by a deleted user says so', async () => {
  await renderProfile({}, [{ ...review, authorName: null, comment: null }]);

  expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
});

test('Book opens Booking in the mode that was searched for', async () => {
  await renderProfile();

  await userEvent.press(screen.getByRole('button', { name: 'Book' }));

  expect(getCurrentRoute()).toEqual({ name: 'Booking', params });
});

test('Book is disabled without a free slot', async () => {
  await renderProfile({ firstSlot: null });

  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});

test('a cached first slot that has passed is not shown', async () => {
  await renderProfile({ firstSlot: '2027-02-28T10:00:00+03:00' });

  expect(screen.queryByText('First available')).not.toBeOnTheScreen();
});

test('a withdrawn profile cannot be booked', async () => {
  server.onGet(/^\/dietitians\//).reply(404, createErrorBody('not_found'));

  await renderScreen('DietitianProfile', { params });

  await screen.findByText('Could not load');
  expect(screen.queryByRole('button', { name: 'Book' })).not.toBeOnTheScreen();
});
