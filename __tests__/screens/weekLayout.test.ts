import { createGridScale, getWeekStart, splitIntoDays } from '../../src/screens/CalendarScreen/weekLayout';

const createInterval = (start, end) => ({ start: `2027-${start}:00+03:00`, end: `2027-${end}:00+03:00` });
const splitWeek = (week) => splitIntoDays('2027-03-01', { appointments: [], blocks: [], workingRanges: [], ...week });

test.each([
  ['2027-03-07T20:59:00Z', '2027-03-01'],
  ['2027-03-07T21:00:00Z', '2027-03-08'],
])('starts the week of %s on the Istanbul Monday %s', (instant, expectedWeekStart) => {
  expect(getWeekStart(instant)).toBe(expectedWeekStart);
});

test('splits a block of several days at each midnight', () => {
  const days = splitWeek({ blocks: [createInterval('03-01T11:00', '03-03T10:00')] });

  const spans = days.flatMap((day) => day.blocks.map((span) => [day.dateKey, span.startMinute, span.endMinute]));
  expect(spans).toEqual([
    ['2027-03-01', 660, 1440],
    ['2027-03-02', 0, 1440],
    ['2027-03-03', 0, 600],
  ]);
});

test.each([
  ['an empty week', {}, [9, 17]],
  ['an all-day block', { blocks: [createInterval('03-02T00:00', '03-03T00:00')] }, [9, 17]],
  ['an evening block', { blocks: [createInterval('03-02T21:00', '03-03T00:00')] }, [9, 21]],
  ['an early appointment', { appointments: [createInterval('03-02T07:30', '03-02T08:15')] }, [7, 17]],
  ['late hours', { workingRanges: [{ weekday: 7, start: '20:00', end: '23:59' }] }, [9, 23]],
])('fits the hours of the grid to %s', (_, week, expectedHours) => {
  const { hours } = createGridScale(splitWeek(week));

  expect([hours[0], hours.at(-1)]).toEqual(expectedHours);
});

test('draws a 30-minute appointment as tall as a touch target', () => {
  const days = splitWeek({ appointments: [createInterval('03-01T09:00', '03-01T09:30')] });

  expect(createGridScale(days).getFrame(days[0].appointments[0]).height).toBeGreaterThanOrEqual(44);
});
