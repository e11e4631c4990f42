import { NavigationContainer } from '@react-navigation/native';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SheetHost, SheetProvider } from '../../src/components/SheetProvider';
import { DateTimePicker } from '../../src/device/native/DateTimePicker';
import { i18n } from '../../src/i18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const onConfirm = jest.fn();
const onDismiss = jest.fn();

function Providers({ children }) {
  return (
    <NavigationContainer>
      <SheetProvider>
        <SheetHost>{children}</SheetHost>
      </SheetProvider>
    </NavigationContainer>
  );
}

const createPicker = (props) => (
  <DateTimePicker mode="time" value="09:30" title="Start" onConfirm={onConfirm} onDismiss={onDismiss} {...props} />
);
const renderPicker = (props) => render(createPicker(props), { wrapper: Providers });
const getNativeOptions = () => (isAndroid ? DateTimePickerAndroid.open : NativePicker).mock.lastCall[0];
const pressButton = (labelKey) => fireEvent.press(screen.getByRole('button', { name: i18n.t(labelKey) }));

function confirmDate(date) {
  act(() => getNativeOptions().onValueChange({}, date));
  if (!isAndroid) {
    pressButton('common.done');
  }
}

test('a time opens as the same local time', () => {
  renderPicker();

  expect(getNativeOptions().value).toEqual(new Date(2020, 0, 15, 9, 30));
});

test('the date limits include their whole days', () => {
  renderPicker({ mode: 'date', value: '2027-03-01', minimumDate: '2027-03-01', maximumDate: '2027-03-31' });

  expect(getNativeOptions()).toMatchObject({
    minimumDate: new Date(2027, 2, 1),
    maximumDate: new Date(2027, 2, 31, 23, 59, 59, 999),
  });
});

test.each([
  ['time', '09:30', '23:45'],
  ['date', '2027-03-01', '2027-03-05'],
])('a selection in %s mode is confirmed as a wall-clock string', (mode, value, expected) => {
  renderPicker({ mode, value });

  confirmDate(new Date(2027, 2, 5, 23, 45));

  expect(onConfirm.mock.calls).toEqual([[expected]]);
});

test('closing the picker calls onDismiss', () => {
  renderPicker();

  if (isAndroid) {
    getNativeOptions().onDismiss();
  } else {
    pressButton('common.close');
  }

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('a new callback does not reopen the Android dialog', () => {
  renderPicker();

  screen.rerender(createPicker({ onConfirm: jest.fn() }));

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
