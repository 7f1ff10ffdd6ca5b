import type { ReactNode } from 'react';
import { useMe } from '../api/account';
import type { NamedScreen } from '../screenPaths/screens';
import { useUserId } from '../state/session';
import { createLazyComponent, LoadBoundary } from '../ui/feedback/LoadBoundary';
import { Skeleton } from '../ui/feedback/Skeleton';
import { ErrorState } from '../ui/feedback/StateViews';
import { PlaceholderScreen, Screen } from '../ui/layout/Screen';
import { screenComponents } from './screenComponents';

const SignInFlow = createLazyComponent(() => import('../features/auth/SignInFlow'));
const OnboardingFlow = createLazyComponent(() => import('../features/auth/OnboardingFlow'));

/** Shows sign-in and onboarding in place of `children`, so that any link resumes after them. */
function AccountGate({ children }: { children: ReactNode }) {
  const userId = useUserId();
  const me = useMe();
  if (!userId) return <SignInFlow />;
  if (!me.data) return <PlaceholderScreen query={me} />;
  const isOnboarded = me.data.displayName && me.data.cityId && me.data.ratings.length > 0;
  return isOnboarded ? children : <OnboardingFlow me={me.data} />;
}

export function ScreenHost({
  screen,
  params,
}: {
  screen: NamedScreen;
  params: object | undefined;
}) {
  const ScreenComponent = screenComponents[screen.name];
  const content = <ScreenComponent {...params} />;
  return (
    <LoadBoundary
      placeholder={
        <Screen>
          <Skeleton />
        </Screen>
      }
      renderFailure={(error, retryLoad) => (
        <Screen>
          <ErrorState error={error} onRetry={retryLoad} />
        </Screen>
      )}
    >
      {screen.access === 'user' ? <AccountGate>{content}</AccountGate> : content}
    </LoadBoundary>
  );
}
