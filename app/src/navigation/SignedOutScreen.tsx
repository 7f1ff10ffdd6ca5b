import { useState } from 'react';
import { SignInFlow } from '../features/auth/SignInFlow';
import { MatchLinkScreen } from '../features/matches/MatchLinkScreen';
import { TournamentLinkScreen } from '../features/tournaments/TournamentLinkScreen';
import { getInitData } from '../platform/telegram';
import type { ScreenProps } from '../screenPaths/screenParams';
import type { NamedScreen } from '../screenPaths/screens';

export type HostProps = { screen: NamedScreen; params: object | undefined };

/** A link to a match or a tournament shows its subject, except in Telegram, where sign-in takes no step. */
export default function SignedOutScreen({ screen, params }: HostProps) {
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
