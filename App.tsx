import { AppProviders, type AppProps } from './src/AppProviders';
import { useSession } from './src/auth';
import { LanguageSync } from './src/i18n/LanguageSync';
import { RootNavigator } from './src/navigation/RootNavigator';
import { NoteDraftSync } from './src/offline/NoteDraftSync';
import { LiveUpdates } from './src/realtime/LiveUpdates';

function BackgroundSync() {
  const role = useSession().session?.user.role;
  return (
    <>
      {role && <LiveUpdates />}
      {role && <LanguageSync />}
      {role === 'dietitian' && <NoteDraftSync />}
    </>
  );
}

export default function App(props: AppProps) {
  return (
    <AppProviders {...props}>
      <RootNavigator />
      <BackgroundSync />
    </AppProviders>
  );
}
