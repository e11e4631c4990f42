import { NavigationContainer, type InitialState } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { setApiUrl, setSessionToken } from './api/client';
import { SessionProvider, useSession } from './auth/SessionProvider';
import { readSession, type Session } from './auth/sessionStorage';
import { VerificationProvider } from './auth/VerificationProvider';
import { ConfirmProvider } from './components/ConfirmProvider';
import { SheetHost, SheetProvider } from './components/SheetProvider';
import { SnackbarProvider } from './components/SnackbarProvider';
import { DeviceContext } from './device/DeviceContext';
import type { Device } from './device/types';
import { restoreLanguage } from './i18n/useLanguage';
import { navigationRef } from './navigation/navigationRef';
import { monitorConnectivity } from './offline/connectivity';
import { QueryCacheProvider } from './offline/QueryCacheProvider';
import { colors, navigationTheme, paperTheme } from './theme';

const ONBOARDING_STATE: InitialState = {
  routes: [
    {
      name: 'DashboardTab',
      state: { index: 1, routes: [{ name: 'Dashboard' }, { name: 'ProfileEdit', params: { isOnboarding: true } }] },
    },
  ],
};

export interface AppProps {
  device: Device;
  apiUrl: string;
}

interface AccountProvidersProps {
  initialNavigationState?: InitialState;
  children: ReactNode;
}

/** Remounts when the account changes, so no cached data, screen or sheet outlives its session. */
function AccountProviders({ initialNavigationState, children }: AccountProvidersProps) {
  const { session, origin, accountStorage } = useSession();
  const isNewDietitian = origin === 'signUp' && session?.user.role === 'dietitian';
  const restoredState = origin === 'restore' ? initialNavigationState : undefined;

  return (
    <QueryCacheProvider key={session?.user.id} storage={accountStorage}>
      <NavigationContainer
        ref={navigationRef}
        theme={navigationTheme}
        initialState={isNewDietitian ? ONBOARDING_STATE : restoredState}
      >
        <SheetProvider>
          <ConfirmProvider>
            <VerificationProvider>
              <SheetHost>{children}</SheetHost>
            </VerificationProvider>
          </ConfirmProvider>
        </SheetProvider>
      </NavigationContainer>
    </QueryCacheProvider>
  );
}

/** Returns undefined until the stored language and session are read. Unreadable storage counts as signed out. */
function useRestoredSession({ device, apiUrl }: AppProps): Session | null | undefined {
  const [session, setSession] = useState<Session | null>();

  useEffect(() => {
    setApiUrl(apiUrl);
    void Promise.allSettled([readSession(device), restoreLanguage(device)]).then(([result]) => {
      const storedSession = result.status === 'fulfilled' ? result.value : null;
      setSessionToken(storedSession?.token ?? null);
      setSession(storedSession);
    });
    return monitorConnectivity(device.network);
  }, [device, apiUrl]);

  return session;
}

export function AppProviders({ device, apiUrl, ...accountProps }: AppProps & AccountProvidersProps) {
  const initialSession = useRestoredSession({ device, apiUrl });

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <PaperProvider theme={paperTheme}>
            <SnackbarProvider>
              {initialSession !== undefined && (
                <SessionProvider initialSession={initialSession}>
                  <AccountProviders {...accountProps} />
                </SessionProvider>
              )}
            </SnackbarProvider>
          </PaperProvider>
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
