import { screen, userEvent } from '@testing-library/react-native';

import { dietitian, enterCode, renderScreen, requireVerification } from '../support';
import { serveProfile } from '../support/profile';

test('names the missing fields and offers no publishing', async () => {
  serveProfile({ missingFields: ['bio', 'licenseNo'] });

  await renderScreen('Publish', { user: dietitian });

  expect(await screen.findByText('Missing: Bio, License number')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Publish profile' })).toBeNull();
});

test('publishes after the code is entered', async () => {
  requireVerification('onPut', '/profile/published');
  serveProfile();
  await renderScreen('Publish', { user: dietitian });

  await userEvent.press(await screen.findByRole('button', { name: 'Publish profile' }));
  await enterCode();

  expect(await screen.findByText('Your profile is live')).toBeOnTheScreen();
});
