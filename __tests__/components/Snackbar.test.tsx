import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { Button, Screen, useSnackbar } from '../../src/components';
import { renderWithProviders } from '../support';
import { pressButton } from '../support/controls';

const FOOTER_HEIGHT = 200;

function SavingScreen() {
  const { showMessage } = useSnackbar();
  return <Screen footer={<Button label="Save" onPress={() => showMessage('Saved')} />} />;
}

test("a snackbar stays above the screen's footer", async () => {
  await renderWithProviders(<SavingScreen />);
  fireEvent(screen.getByText('Save'), 'layout', { nativeEvent: { layout: { height: FOOTER_HEIGHT } } });

  await pressButton('Save');

  const { paddingBottom } = StyleSheet.flatten(screen.UNSAFE_getByType(Snackbar).props.wrapperStyle);
  expect(paddingBottom).toBeGreaterThan(FOOTER_HEIGHT);
});
