import { type ReactNode, useState } from 'react';
import { useMe } from '../api/account';
import { getInitData } from '../platform/telegram';
import type { ScreenProps } from '../screenPaths/screenParams';
import type { NamedScreen } from '../screenPaths/screens';
import { useUserId } from '../state/session';
import { createLazyComponent, LoadBoundary } from '../ui/feedback/LoadBoundary';
import { Skeleton } from '../ui/feedback/Skeleton';
import { ErrorState } from '../ui/feedback/StateViews';
import { PlaceholderScreen, Screen } from '../ui/layout/Screen';
import { screenComponents } from './screenComponents';

const SignInFlow = createLazyComponent(() => import('../features/auth/SignInFlow'));
const OnboardingFlow = createLazyComponent(() => import('../features/auth/OnboardingFlow'));
const MatchLinkScreen = createLazyComponent(() => import('../features/matches/MatchLinkScreen'));
const TournamentLinkScreen = createLazyComponent(
  () => import('../features/tournaments/TournamentLinkScreen'),
);

type HostProps = { screen: NamedScreen; params: object | undefined };

/** A link to a match or a tournament shows its subject, except in Telegram, where sign-in takes no step. */
function SignedOutScreen({ screen, params }: HostProps) {
  const [isSigningIn, setIsSigningIn] = useState(false);
  if (isSigningIn || getInitData()) return <SignInFlow />;
  if (screen.name === 'Tournament')
    return (
      <TournamentLinkScreen
        {...(params as ScreenProps<'Tournament'>)}
        renderSignIn={(banner) => <SignInFlow banner={banner} />}
      />
    );
  if (screen.name !== 'Match') return <SignInFlow />;
  return (
    <MatchLinkScreen {...(params as ScreenProps<'Match'>)} onSignIn={() => setIsSigningIn(true)} />
  );
}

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
