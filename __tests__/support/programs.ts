import type { Program } from '../../src/api/programs';
import { shiftDateKey } from '../../src/utils';
import { client, dietitian } from './users';

export const BREAKFAST = { name: 'Breakfast', time: '08:00', items: '1 egg' };
export const LUNCH = { name: 'Lunch', time: '13:00', items: 'Lentil soup' };

const toPerson = ({ id, fullName, photoUrl }) => ({ id, fullName, photoUrl });

/** A draft that starts on the day of `TEST_NOW`, with one day for each item of `mealsByDay`. */
export function createProgram({
  mealsByDay = [[BREAKFAST, LUNCH], [], []],
  startDate = '2027-03-01',
  ...overrides
} = {}): Program {
  return {
    id: 'program-1',
    title: 'Spring plan',
    startDate,
    endDate: shiftDateKey(startDate, mealsByDay.length - 1),
    dayCount: mealsByDay.length,
    status: 'draft',
    client: toPerson(client),
    dietitian: toPerson(dietitian),
    recordId: 'record-1',
    updatedAt: '2027-02-28T10:00:00+03:00',
    clientLocale: 'en',
    pdfExportedAt: null,
    days: mealsByDay.map((meals, dayIndex) => ({ dayIndex, meals })),
    ...overrides,
  };
}
