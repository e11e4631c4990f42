import { screen } from '@testing-library/react-native';

import { Button, Fab, IconButton } from '../../src/components';
import { createFakeDevice, renderWithProviders } from '../support';

const renderOffline = (element) => renderWithProviders(element, { device: createFakeDevice({ isConnected: false }) });

describe.each([
  ['Button', Button],
  ['IconButton', IconButton],
  ['Fab', Fab],
])('%s', (_name, Control) => {
  test('is disabled offline when it requires the network', async () => {
    await renderOffline(<Control icon="plus" label="Add" requiresNetwork onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
  });

  test('stays enabled offline otherwise', async () => {
    await renderOffline(<Control icon="plus" label="Add" onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: 'Add' })).toBeEnabled();
  });
});
