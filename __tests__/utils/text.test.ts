import { getInitials, matchesQuery } from '../../src/utils';

const NAMES = ['İpek Çelik', 'Işık Doğan'];

test.each([
  ['ipek', ['İpek Çelik']],
  ['İPEK', ['İpek Çelik']],
  ['IPEK', ['İpek Çelik']],
  ['ışık', ['Işık Doğan']],
  ['isik', ['Işık Doğan']],
  [' dogan  isik', ['Işık Doğan']],
  ['%', []],
  ['_', []],
])('matchesQuery with "%s" selects %j', (query, expected) => {
  expect(NAMES.filter((name) => matchesQuery(name, query))).toEqual(expected);
});

test.each([
  ['irem', 'İ'],
  ['ışık şahin', 'IŞ'],
  [' Ayşe Nur  Öztürk ', 'AÖ'],
])('getInitials of "%s" is %s', (fullName, expected) => {
  expect(getInitials(fullName)).toBe(expected);
});
