import type { ReactNode } from 'react';
import { useMe } from '../api/account';
import { useUserId } from '../state/session';
import { createLazyComponent, LoadBoundary } from '../ui/LoadBoundary';
import { PlaceholderScreen, Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { ErrorState } from '../ui/StateViews';
import type { ScreenDefinition } from './screenDefinition';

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
  definition,
  params,
}: {
  definition: ScreenDefinition<object>;
  params: object | undefined;
}) {
  const content = <definition.component {...params} />;
  return (
    <LoadBoundary
      placeholder={
        <Screen>
          <Skeleton />
        </Screen>
      }
      renderFailure={(error, retry) => (
        <Screen>
          <ErrorState error={error} onRetry={retry} />
        </Screen>
      )}
    >
      {definition.access === 'user' ? <AccountGate>{content}</AccountGate> : content}
    </LoadBoundary>
  );
}
