import { screen, userEvent } from '@testing-library/react-native';

import { createErrorBody, renderScreen, server } from '../support';

const TERMS = {
  document: 'terms',
  locale: 'en',
  title: 'Terms of use',
  version: '2027-01-11',
  sections: [{ heading: 'The service', paragraphs: ['First paragraph'], bullets: ['First bullet'] }],
};

const renderTerms = () => renderScreen('LegalDocument', { user: null, params: { document: 'terms' } });

test("shows the document in the app's language with its date", async () => {
  server.onGet('/legal/terms', { params: { locale: 'en' } }).reply(200, TERMS);

  await renderTerms();

  expect(await screen.findByRole('heading', { name: 'The service' })).toBeOnTheScreen();
  expect(screen.getAllByText(/^First/)).toHaveLength(2);
  expect(screen.getByText('Last updated 11 January 2027')).toBeOnTheScreen();
});

test('shows a skeleton while loading', async () => {
  server.onGet('/legal/terms').reply(() => new Promise(() => {}));

  await renderTerms();

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('loads on Retry after an error', async () => {
  server.onGet('/legal/terms').replyOnce(500, createErrorBody('internal_error'));
  server.onGet('/legal/terms').replyOnce(200, TERMS);
  await renderTerms();

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('First paragraph')).toBeOnTheScreen();
});
