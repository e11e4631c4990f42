import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pickDateTime, server } from '../support';
import { pressButton } from '../support/controls';
import {
  acceptSaves,
  getItemsField,
  openEditor,
  openNewProgram,
  saveDraftMeals,
  typeItems,
} from '../support/programEditor';
import { BREAKFAST, LUNCH } from '../support/programs';

const createEmptyDays = (dayCount) => Array(dayCount).fill([]);
const selectDay = (dayNumber) => userEvent.press(screen.getByRole('radio', { name: new RegExp(`^Day ${dayNumber},`) }));

async function pickDate(label, date) {
  await pressButton(new RegExp(`^${label}, `));
  await pickDateTime(date);
}

describe('meals', () => {
  test('a 14-day program with 5 meals takes one typed day and four taps', async () => {
    acceptSaves();
    await openNewProgram();

    await pressButton('Start with 5 meals');
    screen.getAllByLabelText(/ items$/).forEach((field, index) => fireEvent.changeText(field, `food ${index}`));
    await pressButton('Copy day');
    await pressButton('Copy to empty days (13)');
    await pressButton('Assign');

    await screen.findByText('Program assigned. Deniz Yılmaz has been notified.');
    const meals = [
      { name: 'Breakfast', time: '08:00', items: 'food 0' },
      { name: 'Morning snack', time: '10:30', items: 'food 1' },
      { name: 'Lunch', time: '13:00', items: 'food 2' },
      { name: 'Afternoon snack', time: '16:00', items: 'food 3' },
      { name: 'Dinner', time: '19:00', items: 'food 4' },
    ];
    expect(server.history.put.map(({ data }) => JSON.parse(data))).toEqual([
      {
        recordId: 'record-1',
        title: 'March program',
        startDate: '2027-03-01',
        endDate: '2027-03-14',
        status: 'assigned',
        days: Array.from({ length: 14 }, (_, dayIndex) => ({ dayIndex, meals })),
      },
    ]);
  });

  test('typing in a meal of a 90-day program re-renders neither the other meals nor the day cells', async () => {
    await openEditor({ mealsByDay: Array(90).fill([BREAKFAST, LUNCH]) });
    // A host element gets a new props object whenever its component renders.
    const getRenderedProps = () =>
      [getItemsField('Breakfast'), getItemsField('Lunch'), screen.getByText('Day 2')].map(({ props }) => props);
    const propsBefore = getRenderedProps();

    typeItems('Breakfast', '2 eggs');

    expect(getRenderedProps().map((props, index) => props !== propsBefore[index])).toEqual([true, false, false]);
  });

  test('a preset is inserted in time order', async () => {
    await openEditor();

    await pressButton('Add Morning snack');

    expect((await saveDraftMeals())[0]).toEqual([
      BREAKFAST,
      { name: 'Morning snack', time: '10:30', items: '' },
      LUNCH,
    ]);
  });

  test('a custom meal takes a name and a time', async () => {
    await openEditor();

    await pressButton('Add meal');
    fireEvent.changeText(screen.getByLabelText('Meal name'), ' After training ');
    await pickDate('Time', '17:45');

    expect((await saveDraftMeals())[0][2]).toEqual({ name: 'After training', time: '17:45', items: '' });
  });

  test.each([
    [/^Lunch, 13:00/, 'Move up'],
    [/^Breakfast, 08:00/, 'Move down'],
  ])('%s is reordered with %s', async (mealName, buttonName) => {
    await openEditor();

    await pressButton(mealName);
    await pressButton(buttonName);

    expect((await saveDraftMeals())[0]).toEqual([LUNCH, BREAKFAST]);
  });

  test('a meal with items is deleted after a confirmation', async () => {
    await openEditor();

    await pressButton(/^Lunch, 13:00/);
    await pressButton('Delete meal');
    await pressButton('Delete');

    expect((await saveDraftMeals())[0]).toEqual([BREAKFAST]);
  });

  test('a day with 12 meals offers no more', async () => {
    await openEditor({ mealsByDay: [Array(12).fill(BREAKFAST)] });

    expect(screen.getByText('A day can have 12 meals at most.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Add / })).toBeNull();
  });

  test('saving returns to the day whose items are too long, and keeps their text', async () => {
    await openEditor();
    typeItems('Lunch', 'a'.repeat(1001));
    await selectDay(3);

    await pressButton('Save draft');

    expect(screen.getByRole('alert')).toHaveTextContent(/1000 characters/);
    expect(getItemsField('Lunch')).toHaveDisplayValue('a'.repeat(1001));
    expect(server.history.put).toEqual([]);
  });
});

describe('copying', () => {
  test('an edit to a copied day leaves its source unchanged', async () => {
    await openEditor({ mealsByDay: [[LUNCH], [], []] });
    await pressButton('Copy day');
    await userEvent.press(screen.getByRole('checkbox', { name: /^Day 3,/ }));
    await pressButton('Copy to 1 day');

    await selectDay(3);
    typeItems('Lunch', 'Salad');

    expect(await saveDraftMeals()).toEqual([[LUNCH], [], [{ ...LUNCH, items: 'Salad' }]]);
  });

  test('copying over a filled day asks first', async () => {
    await openEditor({ mealsByDay: [[LUNCH], [BREAKFAST], []] });

    await pressButton('Copy day');
    await userEvent.press(screen.getByRole('checkbox', { name: 'All days' }));
    await pressButton('Copy to 2 days');

    expect(await screen.findByText('The current meals of 1 day will be replaced.')).toBeOnTheScreen();
  });

  test('the first week repeats to the last day', async () => {
    const week = [[BREAKFAST], [LUNCH], ...createEmptyDays(5)];
    await openEditor({ mealsByDay: [...week, ...createEmptyDays(9)] });

    await pressButton('Repeat the first week to the end');

    expect(await saveDraftMeals()).toEqual([...week, ...week, [BREAKFAST], [LUNCH]]);
  });
});

describe('dates', () => {
  async function submitDate(label, date) {
    await pressButton(/Edit title and dates/);
    await pickDate(label, date);
    await pressButton('Done');
  }

  test.each([
    ['2027-02-28', 'The end date can’t be before the start date.'],
    ['2027-05-30', 'A program can last 90 days at most. These dates span 91 days.'],
  ])('the end date %s is refused on its field', async (endDate, expectedMessage) => {
    await openEditor();

    await submitDate('End date', endDate);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('90 days are accepted', async () => {
    await openEditor();

    await submitDate('End date', '2027-05-29');

    expect(await saveDraftMeals()).toHaveLength(90);
  });

  test('a new start date moves the end date with it', async () => {
    await openEditor();

    await submitDate('Start date', '2027-03-10');

    expect(await screen.findByText('Deniz Yılmaz · 10 – 12 March · 3 days')).toBeOnTheScreen();
  });

  test('shortening drops filled days after a confirmation', async () => {
    await openEditor({ mealsByDay: [[LUNCH], [], [BREAKFAST]] });

    await submitDate('End date', '2027-03-01');
    await screen.findByText('The meals of 1 day after the new end date will be deleted.');
    await pressButton('Shorten');

    expect(await saveDraftMeals()).toEqual([[LUNCH]]);
  });

  test('cancelling that confirmation keeps the days', async () => {
    await openEditor({ mealsByDay: [[LUNCH], [], [BREAKFAST]] });

    await submitDate('End date', '2027-03-01');
    await pressButton('Cancel');

    expect(screen.getByText('Deniz Yılmaz · 1 – 3 March · 3 days', { includeHiddenElements: true })).toBeTruthy();
  });
});
