import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorBody, createPage, getCurrentRoute, renderScreen, server, setServerTime } from '../support';
import { pressControl } from '../support/controls';
import { createPublicDietitian, toSlotStart } from '../support/dietitians';

const createResults = (items) => ({ ...createPage(items), totalCount: items.length });
const getLastSearch = () => server.history.get.findLast((request) => request.url === '/dietitians').params;

async function renderSearch(fields = {}) {
  server
    .onGet('/dietitians')
    .reply(({ params }) => [200, createResults(params.nameQuery === 'nobody' ? [] : [createPublicDietitian(fields)])]);
  const result = await renderScreen('Search');
  await screen.findByText('1 dietitian');
  return result;
}

beforeEach(() => {
  server.onGet('/catalog').reply(200, { cities: [{ name: 'Bursa', districts: [] }], specialties: ['diabetes'] });
});

test('a card shows the name, lowest price, location, rating, modes and specialties', async () => {
  await renderSearch();

  expect(screen.getByRole('button', { name: /^Elif Aydın/ })).toHaveTextContent(
    /₺600.*Karşıyaka, İzmir.*45 min.*4\.7\(3\).*Online, in person.*Weight management.*PCOS\+1/,
  );
});

test('a profile with too few reviews shows New', async () => {
  await renderSearch({ ratingAvg: null, ratingCount: 2 });

  expect(screen.getByText('New')).toBeOnTheScreen();
});

test.each([
  ['City', 'Bursa', { city: 'Bursa' }],
  ['Session', 'In person', { mode: 'in_person' }],
  ['Specialty', 'Diabetes', { specialty: 'diabetes' }],
  ['Rating', '4.5 and up', { minRating: 4.5 }],
  ['By rating', 'Lowest price', { sort: 'price' }],
])('choosing from %s sends its parameter', async (buttonName, optionName, expectedParameters) => {
  await renderSearch();

  await pressControl('button', buttonName);
  await pressControl('radio', optionName);

  await waitFor(() => expect(getLastSearch()).toEqual({ sort: 'rating', ...expectedParameters }));
});

test('the mode filter decides the price on a card', async () => {
  await renderSearch();

  await pressControl('button', 'Filters');
  await pressControl('radio', 'In person');
  await pressControl('button', 'Show 1 dietitian');

  expect(await screen.findByText('₺800')).toBeOnTheScreen();
});

test('pressing an active chip removes its filter', async () => {
  await renderSearch();
  await pressControl('button', 'City');
  await pressControl('radio', 'Bursa');

  await pressControl('button', 'Remove filter Bursa');

  await waitFor(() => expect(getLastSearch()).toEqual({ sort: 'rating' }));
});

test('clearing the filters from the empty state restores the results', async () => {
  await renderSearch();
  fireEvent.changeText(screen.getByRole('searchbox'), 'nobody');
  await screen.findByText('No dietitians match');

  await pressControl('button', 'Clear filters');

  expect(await screen.findByText('1 dietitian')).toBeOnTheScreen();
});

test('typing does not render the cards again', async () => {
  await renderSearch();
  // A render would give the element a new props object.
  const initialProps = screen.getByText('Karşıyaka, İzmir').props;

  fireEvent.changeText(screen.getByRole('searchbox'), 'el');

  expect(screen.getByText('Karşıyaka, İzmir').props).toBe(initialProps);
});

test('a slot on a card opens Booking with that slot', async () => {
  await renderSearch();

  await pressControl('button', 'Book Elif Aydın: Tomorrow 10:00');

  expect(getCurrentRoute()).toEqual({
    name: 'Booking',
    params: { dietitianId: 'dietitian-1', start: toSlotStart('2027-03-02', '10:00') },
  });
});

test('a cached slot that has passed is not offered', async () => {
  setServerTime(toSlotStart('2027-03-02', '10:30'));

  await renderSearch();

  expect(screen.queryByRole('button', { name: /^Book/ })).not.toBeOnTheScreen();
});

test('a new filter while offline does not show the previous results', async () => {
  const { device } = await renderSearch();
  await act(async () => device.setConnected(false));

  await pressControl('button', 'City');
  await pressControl('radio', 'Bursa');

  expect(screen.queryByText('Karşıyaka, İzmir')).not.toBeOnTheScreen();
});

test('Retry loads the results after a failure', async () => {
  server.onGet('/dietitians').replyOnce(500, createErrorBody('internal_error'));
  server.onGet('/dietitians').reply(200, createResults([createPublicDietitian()]));
  await renderScreen('Search');

  await pressControl('button', 'Retry');

  expect(await screen.findByText('1 dietitian')).toBeOnTheScreen();
});
