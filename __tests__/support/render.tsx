import { createStackNavigator } from '@react-navigation/stack';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import App from '../../App';
import { AppProviders } from '../../src/AppProviders';
import type { User } from '../../src/auth';
import { writeSession } from '../../src/auth/sessionStorage';
import { navigationRef, type StackParamList } from '../../src/navigation';
import { RootNavigator } from '../../src/navigation/RootNavigator';
import { TABS } from '../../src/navigation/tabs';
import { createFakeDevice, type FakeDevice } from './fakeDevice';
import { server } from './server';
import { client } from './users';

// The default of 1 s is too short for the first render of a screen on a loaded machine.
configure({ asyncUtilTimeout: 15_000 });

const API_URL = 'https://api.test';

// Cache expiry timers run for days, and would keep Jest's process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

interface RenderOptions {
  /** Null starts with whatever session `device` has stored, which is none on a new device. */
  user?: User | null;
  device?: FakeDevice;
}

async function renderWithSession(
  createElement: (props: { device: FakeDevice; apiUrl: string }) => ReactElement,
  { user = client, device = createFakeDevice() }: RenderOptions,
) {
  if (user) {
    await writeSession(device, { token: 'session-token', user });
    server.onGet('/users/me').reply(200, user);
  }
  render(createElement({ device, apiUrl: API_URL }));
  await act(async () => {});
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { device };
}

/** The whole app, background synchronization included. */
export function renderApp(options: RenderOptions = {}) {
  return renderWithSession((props) => <App {...props} />, options);
}

/** One screen in the real navigator, without background synchronization. A detail screen opens above Account. */
export function renderScreen(
  name: keyof StackParamList,
  { params, ...options }: RenderOptions & { params?: object } = {},
) {
  const isSignedOut = options.user === null;
  const routes = name in TABS ? [{ name }] : [{ name: isSignedOut ? 'Welcome' : 'Account' }, { name, params }];
  const stackState = { index: routes.length - 1, routes };
  const state = isSignedOut ? stackState : { routes: [{ name: `${routes[0].name}Tab`, state: stackState }] };
  return renderWithSession(
    (props) => (
      <AppProviders {...props} initialNavigationState={state}>
        <RootNavigator />
      </AppProviders>
    ),
    options,
  );
}

const Stack = createStackNavigator();

/** Any element inside all the providers. */
export function renderWithProviders(element: ReactElement, options: RenderOptions = {}) {
  return renderWithSession(
    (props) => (
      <AppProviders {...props}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Test">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </AppProviders>
    ),
    options,
  );
}

export function getCurrentRoute() {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}

/** Confirms the open date or time picker. */
export function pickDateTime(value: string) {
  return act(async () => screen.getByTestId('date-time-picker').props.onConfirm(value));
}

export async function enterCode(code = '123456') {
  await waitFor(() => expect(screen.getByLabelText('Verification code')).toHaveProp('editable', true));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Verification code'), code));
}
