import { act, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { BottomSheet, Button, SelectField, Text, useConfirm } from '../../src/components';
import { navigationRef } from '../../src/navigation';
import { renderScreen, renderWithProviders } from '../support';
import { pressControl } from '../support/controls';

function FilterSheet() {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      <Text>Results</Text>
      <BottomSheet isVisible={isVisible} title="Filters" onDismiss={() => setIsVisible(false)}>
        <SelectField label="City" options={[]} value={null} onChange={jest.fn()} />
      </BottomSheet>
    </>
  );
}

function ConfirmButton({ onAnswer }) {
  const confirm = useConfirm();
  return <Button label="Ask" onPress={() => confirm({ title: 'Delete?', confirmLabel: 'Delete' }).then(onAnswer)} />;
}

const getHeadings = () => screen.queryAllByRole('heading').map((heading) => heading.props.children);
const openInbox = () => act(async () => navigationRef.navigate('Inbox'));

afterEach(() => {
  jest.useRealTimers();
  useReducedMotion.mockReturnValue(true);
});

test('a screen reader cannot reach the screen behind a sheet', async () => {
  await renderWithProviders(<FilterSheet />);

  expect(screen.queryByText('Results')).toBeNull();
});

test('a screen reader reaches the screen again after the sheet closes', async () => {
  await renderWithProviders(<FilterSheet />);

  await pressControl('button', 'Close');

  expect(screen.getByText('Results')).toBeOnTheScreen();
});

test('a screen reader reaches only the top sheet', async () => {
  await renderWithProviders(<FilterSheet />);

  await pressControl('button', 'City');

  expect(getHeadings()).toEqual(['City']);
});

test("Android's back button closes only the top sheet", async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderWithProviders(<FilterSheet />);
  await pressControl('button', 'City');
  const [, latestListener] = addListener.mock.lastCall;

  await act(async () => latestListener());

  expect(getHeadings()).toEqual(['Filters']);
});

test("a screen's sheet is hidden while another screen covers it", async () => {
  await renderScreen('Account');
  await pressControl('button', /Language/);

  await openInbox();

  expect(screen.queryByRole('radio', { includeHiddenElements: true })).toBeNull();
});

test("a screen's sheet returns with its screen", async () => {
  await renderScreen('Account');
  await pressControl('button', /Language/);
  await openInbox();

  await act(async () => navigationRef.goBack());

  expect(screen.getByRole('radio', { name: 'English' })).toBeOnTheScreen();
});

test('a confirmation resolves to false when another screen opens', async () => {
  const onAnswer = jest.fn();
  await renderWithProviders(<ConfirmButton onAnswer={onAnswer} />);
  await pressControl('button', 'Ask');

  await act(async () => navigationRef.reset({ routes: [{ name: 'Test' }] }));

  expect(onAnswer).toHaveBeenCalledWith(false);
});

test('a closed sheet is removed only after it has slid out', async () => {
  jest.useFakeTimers();
  useReducedMotion.mockReturnValue(false);
  const querySheetTitle = () => screen.queryByText('Filters', { includeHiddenElements: true });
  await renderWithProviders(<FilterSheet />);
  await userEvent.press(screen.getByRole('button', { name: 'Close' }));
  const titleWhileClosing = querySheetTitle();

  await act(() => jest.advanceTimersByTimeAsync(500));

  expect(titleWhileClosing).not.toBeNull();
  expect(querySheetTitle()).toBeNull();
});
