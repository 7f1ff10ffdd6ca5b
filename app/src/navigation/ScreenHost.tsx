import type { ReactNode } from 'react';
import { useMe } from '../api/account';
import { useUserId } from '../state/session';
import { createLazyComponent, LoadBoundary } from '../ui/feedback/LoadBoundary';
import { Skeleton } from '../ui/feedback/Skeleton';
import { ErrorState } from '../ui/feedback/StateViews';
import { PlaceholderScreen, Screen } from '../ui/layout/Screen';
import { screenComponents, signedOutChunk } from './screenComponents';
import type { HostProps } from './SignedOutScreen';

const SignedOutScreen = signedOutChunk.getComponent('default');
const OnboardingFlow = createLazyComponent(() => import('../features/auth/OnboardingFlow'));

/** Shows sign-in and onboarding in place of `children`, so that any link resumes after them. */
function AccountGate({ children, ...host }: HostProps & { children: ReactNode }) {
  const userId = useUserId();
  const me = useMe();
  if (!userId) return <SignedOutScreen {...host} />;
  if (!me.data) return <PlaceholderScreen query={me} />;
  const isOnboarded = me.data.displayName && me.data.cityId && me.data.ratings.length > 0;
  return isOnboarded ? children : <OnboardingFlow me={me.data} />;
}

export function ScreenHost({ screen, params }: HostProps) {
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
      {screen.access === 'user' ? (
        <AccountGate screen={screen} params={params}>
          {content}
        </AccountGate>
      ) : (
        content
      )}
    </LoadBoundary>
  );
}
