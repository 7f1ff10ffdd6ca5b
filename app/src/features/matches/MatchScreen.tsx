import type { Match } from '@padel/core/contract/matchViews.ts';
import { deriveMatchState, getResultAction } from '@padel/core/domain/matches.ts';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findCachedItem } from '../../api/useApiList';
import { useApiQuery } from '../../api/useApiQuery';
import { ItemPlaceholderScreen } from '../../components/agenda/ItemPlaceholderScreen';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useNow } from '../../state/serverTime';
import { useUserId } from '../../state/session';
import { IconButton } from '../../ui/Button';
import { Screen } from '../../ui/layout/Screen';
import { SharePayment } from '../orders/shares/SharePayment';
import { CachedMatchScreen } from './CachedMatchScreen';
import { EditMatchSheet } from './form/EditMatchSheet';
import { InviteeList } from './invitations/InviteeList';
import { ShareCardButton } from './invitations/ShareCardButton';
import { ShareMatchButton } from './invitations/ShareMatchButton';
import { MatchCover } from './MatchCover';
import { MatchExitActions } from './MatchExitActions';
import { MatchForecast } from './MatchForecast';
import { MatchInfo } from './MatchInfo';
import { MatchStatusNotice } from './MatchStatusNotice';
import { RatingExplanation } from './result/RatingExplanation';
import { ResultFooter } from './result/ResultFooter';
import { SetScoreCard } from './result/SetScoreCard';
import { JoinFooter } from './seats/JoinFooter';
import { MatchSeats } from './seats/MatchSeats';
import { SharesCard } from './shares/SharesCard';
import { useMatchShares } from './shares/useMatchShares';
import { useMatchRole } from './useMatchRole';

function MatchView({ match, sheet }: { match: Match; sheet?: string }) {
  const { t } = useTranslation();
  const action = getResultAction(match, useUserId());
  const { isOrganiser, isUpcoming, isCandidate } = useMatchRole(match);
  const shares = useMatchShares(match);
  const [isEditing, setIsEditing] = useState(false);
  const { status, seats, result } = match;
  const isSeatingOpen = !result && status !== 'cancelled';
  const isEditable = isOrganiser && isUpcoming;

  function renderFooter() {
    if (action)
      return <ResultFooter match={match} action={action} opensScoreSheet={sheet === 'score'} />;
    if (isCandidate) return <JoinFooter match={match} />;
    if (shares.payment?.share.isBooker === false) return <SharePayment {...shares.payment} />;
    const doesLinkAdmit = status === 'open' && (isUpcoming || match.visibility === 'private');
    const shareProps = { match, variant: 'primary' } as const;
    return (
      doesLinkAdmit && (
        <ShareCardButton {...shareProps} fallback={<ShareMatchButton {...shareProps} />} />
      )
    );
  }
  return (
    <Screen
      scrollKey={result?.status ?? status}
      title={t('matches.match')}
      actions={
        <>
          {isEditable && (
            <IconButton
              icon={Pencil}
              label={t('matches.edit')}
              onPress={() => setIsEditing(true)}
            />
          )}
          {status !== 'cancelled' && <ShareMatchButton match={match} />}
        </>
      }
      cover={<MatchCover match={match}>{isSeatingOpen && <MatchSeats match={match} />}</MatchCover>}
      footer={renderFooter()}
    >
      {!isUpcoming && <MatchStatusNotice match={match} />}
      {result && result.status !== 'voided' && <SetScoreCard seats={seats} score={result} />}
      {result?.status === 'confirmed' && <RatingExplanation match={match} score={result} />}
      {!isSeatingOpen && <MatchSeats match={match} />}
      <SharesCard match={match} {...shares} />
      {isUpcoming && <MatchForecast match={match} />}
      <InviteeList match={match} />
      <MatchInfo match={match} />
      {isUpcoming && <MatchExitActions match={match} />}
      {isEditing && <EditMatchSheet match={match} onClose={() => setIsEditing(false)} />}
    </Screen>
  );
}

export default function MatchScreen({ matchId, sheet }: ScreenProps<'Match'>) {
  const { t } = useTranslation();
  const now = new Date(useNow());
  const query = useApiQuery('GET /matches/:matchId', { params: { matchId } });
  const match =
    query.data ?? (query.error?.isTransient && findCachedItem('GET /me/matches', matchId));
  const summary = !match && query.error?.isTransient && findCachedItem('GET /matches', matchId);
  if (summary) return <CachedMatchScreen match={summary} />;
  if (!match)
    return <ItemPlaceholderScreen id={matchId} title={t('matches.match')} query={query} />;
  return <MatchView match={{ ...match, ...deriveMatchState(match, now) }} sheet={sheet} />;
}
