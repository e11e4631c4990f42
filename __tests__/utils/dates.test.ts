import { i18n } from '../../src/i18n';
import {
  formatDateRange,
  formatDuration,
  formatLongDay,
  formatRelativeDateTime,
  formatWeekday,
  shiftDateKey,
  shiftMonthKey,
  toDateKey,
} from '../../src/utils';

const NOW = '2027-03-01T23:30:00+03:00';

beforeEach(() => i18n.changeLanguage('tr'));

test.each([
  ['2027-02-28T20:59:59Z', '2027-02-28'],
  ['2027-02-28T21:00:00Z', '2027-03-01'],
  ['2027-02-28T22:00:00-08:00', '2027-03-01'],
  ['2027-03-01', '2027-03-01'],
])('toDateKey puts %s on the Istanbul date %s', (value, expected) => {
  expect(toDateKey(value)).toBe(expected);
});

test('shiftDateKey crosses a month boundary', () => {
  expect(shiftDateKey('2027-03-01', -1)).toBe('2027-02-28');
});

test('shiftMonthKey crosses a year boundary', () => {
  expect(shiftMonthKey('2027-01', -1)).toBe('2026-12');
});

test.each([
  ['2027-02-28T06:00:00Z', 'Dün 09:00'],
  ['2027-03-01T06:00:00Z', 'Bugün 09:00'],
  ['2027-03-01T21:00:00Z', 'Yarın 00:00'],
  ['2027-03-03T06:00:00Z', 'Çar 09:00'],
  ['2027-03-06T06:00:00Z', 'Cmt 09:00'],
  ['2027-03-08T06:00:00Z', '8 Mar 09:00'],
  ['2027-02-20T06:00:00Z', '20 Şub 09:00'],
])('formatRelativeDateTime writes %s as %s', (value, expected) => {
  expect(formatRelativeDateTime(value, NOW)).toBe(expected);
});

test.each([
  ['tr', '2027-03-02', 'Yarın, 2 Mart Salı'],
  ['tr', '2026-12-29', '29 Aralık 2026'],
  ['en', '2027-03-10', 'Wednesday 10 March'],
])('formatLongDay in %s writes %s as %s', async (language, value, expected) => {
  await i18n.changeLanguage(language);

  expect(formatLongDay(value, NOW)).toBe(expected);
});

test.each([
  ['2027-03-01', '2027-03-01', '1 Mart'],
  ['2027-03-01', '2027-03-07', '1 – 7 Mart'],
  ['2027-03-29', '2027-04-04', '29 Mar – 4 Nis'],
])('formatDateRange writes %s to %s as %s', (start, end, expected) => {
  expect(formatDateRange(start, end)).toBe(expected);
});

test('formatWeekday numbers the days from Monday', () => {
  expect([1, 7].map((weekday) => formatWeekday(weekday))).toEqual(['Pazartesi', 'Pazar']);
});

test.each([
  [0.01, '1 dk'],
  [8.5, '9 dk'],
  [120, '2 sa'],
  [135, '2 sa 15 dk'],
  [24 * 60 + 0.02, '24 sa'],
  [72 * 60, '3 gün'],
])('formatDuration writes %d minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes * 60_000)).toBe(expected);
});
