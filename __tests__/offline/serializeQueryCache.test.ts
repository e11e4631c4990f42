import { CACHE_MAX_AGE_MS, CACHE_MAX_LENGTH, serializeQueryCache } from '../../src/offline/serializeQueryCache';

const NOW_MS = Date.parse('2027-03-01T04:00:00Z');

function createQuery(name, data, ageMs = 0) {
  return { queryKey: [name], queryHash: name, state: { data, dataUpdatedAt: NOW_MS - ageMs } };
}

function serializeQueries(queries) {
  return JSON.parse(serializeQueryCache({ timestamp: NOW_MS, buster: '', clientState: { mutations: [], queries } }))
    .clientState.queries;
}

test('drops the oldest queries past the size limit', () => {
  const data = 'x'.repeat(CACHE_MAX_LENGTH * 0.4);

  const queries = serializeQueries([
    createQuery('oldest', data, 3),
    createQuery('newest', data, 1),
    createQuery('middle', data, 2),
  ]);

  expect(queries.map((query) => query.queryHash)).toEqual(['newest', 'middle']);
});

test('drops a query past the age limit', () => {
  expect(serializeQueries([createQuery('expired', 'data', CACHE_MAX_AGE_MS)])).toEqual([]);
});

test('keeps the first three pages of a list', () => {
  const [query] = serializeQueries([createQuery('list', { pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] })]);

  expect(query.state.data).toEqual({ pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
});
