import { act, screen, waitFor } from '@testing-library/react-native';

import { renderScreen } from '../support';
import { pressButton } from '../support/controls';

const FILE = { uri: 'file:///cache/plan.pdf', name: 'plan.pdf', type: 'application/pdf' };

const openPreview = () => renderScreen('PdfPreview', { params: { file: FILE, title: 'Spring plan' } });

test('shares its file', async () => {
  const { device } = await openPreview();

  await pressButton('Share');

  await waitFor(() => expect(device.files.shareFile).toHaveBeenCalledWith(FILE));
});

test('still offers sharing when the viewer fails', async () => {
  await openPreview();

  act(() => screen.getByTestId('pdf-view').props.onError());

  expect(screen.getByText('The preview could not open')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});
