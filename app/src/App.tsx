import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useClockRefetch } from './api/useClockRefetch';
import { useConnectionMonitor } from './api/useConnectionMonitor';
import { PhoneVerificationHost } from './features/auth/PhoneVerificationHost';
import { usePushRegistration } from './features/notifications/pushRegistration';
import { AccountSynchronizer } from './features/profiles/AccountSynchronizer';
import { TelegramFrame } from './features/telegram/TelegramFrame';
import { RootNavigator } from './navigation/RootNavigator';
import { UpdateRequiredScreen } from './navigation/UpdateRequiredScreen';
import { isRestoredAtom } from './startApp';
import { requiredUpdateUrlAtom } from './state/appUpdate';
import { OverlayHost } from './ui/overlays/OverlayHost';

function AppShell() {
  useConnectionMonitor();
  useClockRefetch();
  usePushRegistration();
  return (
    <TelegramFrame>
      <AccountSynchronizer />
      <OverlayHost>
        <RootNavigator />
        <PhoneVerificationHost />
      </OverlayHost>
    </TelegramFrame>
  );
}

export function App() {
  const isRestored = useAtomValue(isRestoredAtom);
  const requiredUpdateUrl = useAtomValue(requiredUpdateUrlAtom);
  if (!isRestored) return null;
  return (
    <SafeAreaProvider>
      <StatusBar />
      {requiredUpdateUrl ? <UpdateRequiredScreen storeUrl={requiredUpdateUrl} /> : <AppShell />}
    </SafeAreaProvider>
  );
}
