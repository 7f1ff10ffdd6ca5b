import { StatusBar } from 'expo-status-bar';
import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { deleteOutdatedResponseCaches } from './api/responseCache';
import { restoreSession } from './api/session';
import { useClockRefetch } from './api/useClockRefetch';
import { useConnectionMonitor } from './api/useConnectionMonitor';
import { PhoneVerificationHost } from './features/auth/PhoneVerificationHost';
import { usePushRegistration } from './features/notifications/pushRegistration';
import { AccountSynchronizer } from './features/profiles/AccountSynchronizer';
import { signInByTelegram } from './features/telegram/signInByTelegram';
import { TelegramFrame } from './features/telegram/TelegramFrame';
import { RootNavigator } from './navigation/RootNavigator';
import { UpdateRequiredScreen } from './navigation/UpdateRequiredScreen';
import { requiredUpdateUrlAtom } from './state/appUpdate';
import { restoreLanguage } from './state/language';
import { updateLocation } from './state/location';
import { restorePreferences } from './state/preferences';
import { restoreTelegramLaunch } from './state/telegram';
import { OverlayHost } from './ui/overlays/OverlayHost';

/** State that fails to load keeps its default. */
async function restoreAccount(): Promise<void> {
  await Promise.allSettled([restoreSession(), restoreLanguage(), restorePreferences()]);
  await signInByTelegram();
}

async function restoreState(): Promise<void> {
  // The launch is first, because its init data decides which stored session applies.
  await Promise.allSettled([
    restoreTelegramLaunch(),
    restoreAccount(),
    deleteOutdatedResponseCaches(),
  ]);
  void updateLocation({ shouldPrompt: false });
}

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
  const [isRestored, setIsRestored] = useState(false);
  const requiredUpdateUrl = useAtomValue(requiredUpdateUrlAtom);
  useEffect(() => {
    void restoreState().then(() => setIsRestored(true));
  }, []);
  if (!isRestored) return null;
  return (
    <SafeAreaProvider>
      <StatusBar />
      {requiredUpdateUrl ? <UpdateRequiredScreen storeUrl={requiredUpdateUrl} /> : <AppShell />}
    </SafeAreaProvider>
  );
}
