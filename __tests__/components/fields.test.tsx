import { screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { BottomSheet, DateField, SelectField, TextField } from '../../src/components';
import { pickDateTime, renderWithProviders } from '../support';

const CITY_OPTIONS = ['İzmir', 'Iğdır', ...Array.from('ABCDEFGHJK')].map((city) => ({ value: city, label: city }));

function CitySheet() {
  const [isVisible, setIsVisible] = useState(true);
  const [city, setCity] = useState(null);
  const [note, setNote] = useState('');
  return (
    <BottomSheet isVisible={isVisible} title="Filters" onDismiss={() => setIsVisible(false)}>
      <SelectField label="City" options={CITY_OPTIONS} value={city} onChange={setCity} />
      <TextField label="Note" characterLimit={500} value={note} onChangeText={setNote} />
    </BottomSheet>
  );
}

function StartDateField() {
  const [date, setDate] = useState('');
  return <DateField label="Start" value={date} onChange={setDate} />;
}

async function openCityOptions() {
  await renderWithProviders(<CitySheet />);
  await userEvent.press(screen.getByRole('button', { name: 'City' }));
}

test('an option search ignores Turkish diacritics', async () => {
  await openCityOptions();

  await userEvent.type(screen.getByRole('searchbox'), 'igd');

  expect(screen.getAllByRole('radio').map((option) => option.props.accessibilityLabel)).toEqual(['Iğdır']);
});

test('a selected option becomes the value of its field', async () => {
  await openCityOptions();

  await userEvent.press(screen.getByRole('radio', { name: 'İzmir' }));

  expect(screen.getByRole('button', { name: 'City, İzmir' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a text field in a sheet counts the typed characters', async () => {
  await renderWithProviders(<CitySheet />);

  await userEvent.type(screen.getByLabelText('Note'), 'Merhaba');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Merhaba');
  expect(screen.getByText('7/500')).toBeOnTheScreen();
});

test("the screen reader speaks a field's error with its label", async () => {
  await renderWithProviders(<TextField label="Note" error="Too long" value="" onChangeText={jest.fn()} />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Note: Too long');
});

test('a date field shows the picked date', async () => {
  await renderWithProviders(<StartDateField />);
  await userEvent.press(screen.getByRole('button', { name: 'Start' }));

  await pickDateTime('2027-03-09');

  expect(screen.getByRole('button', { name: 'Start, 9 March 2027' })).toBeOnTheScreen();
});
