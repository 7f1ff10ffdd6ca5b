import type { Match } from '@padel/core/contract/matches.ts';
import {
  deriveMatchState,
  findPlayerSeat,
  getResultAction,
  isUpcomingStatus,
} from '@padel/core/domain/matches.ts';
import { useTranslation } from 'react-i18next';
import { findCachedItem } from '../../api/useApiList';
import { useApiQuery } from '../../api/useApiQuery';
import { ShareButton } from '../../components/ShareButton';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useNow } from '../../state/serverTime';
import { useUserId } from '../../state/session';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { JoinFooter } from './JoinFooter';
import { MatchCover } from './MatchCover';
import { MatchExitActions } from './MatchExitActions';
import { MatchInfo } from './MatchInfo';
import { MatchPreview } from './MatchPreview';
import { MatchSeats } from './MatchSeats';
import { MatchStatusNotice } from './MatchStatusNotice';
import { RatingExplanation } from './RatingExplanation';
import { ResultFooter } from './ResultFooter';
import { Scoreboard } from './Scoreboard';

export function MatchScreen({ matchId }: ScreenProps<'Match'>) {
  const { t } = useTranslation();
  const userId = useUserId();
  const nowMs = useNow();
  const query = useApiQuery(
    'GET /matches/:matchId',
    { params: { matchId } },
    { channel: `match:${matchId}` },
  );
  const storedMatch =
    query.data ?? (query.error?.isTransient && findCachedItem('GET /me/matches', matchId));
  if (!storedMatch) return <PlaceholderScreen title={t('matches.match')} query={query} />;

  const match: Match = { ...storedMatch, ...deriveMatchState(storedMatch, new Date(nowMs)) };
  const { status, seats, result, club, startsAt } = match;
  const isUpcoming = isUpcomingStatus(status);
  const link = {
    text: t('matches.shareText', {
      sport: t(`sports.${match.sport}`),
      clubName: club.name,
      startsAt,
    }),
    path: `/matches/${matchId}`,
  };

  function renderFooter() {
    const action = getResultAction(match, userId);
    if (action) return <ResultFooter match={match} action={action} />;
    if (isUpcoming && !findPlayerSeat(seats, userId)) return <JoinFooter match={match} />;
    return status === 'open' && <ShareButton {...link} label={t('matches.invite')} />;
  }
  return (
    <Screen
      scrollKey={result?.status ?? status}
      title={t('matches.match')}
      actions={status !== 'cancelled' && <ShareButton {...link} />}
      cover={<MatchCover match={match}>{isUpcoming && <MatchSeats match={match} />}</MatchCover>}
      footer={renderFooter()}
    >
      <MatchStatusNotice match={match} />
      {result && result.status !== 'voided' && <Scoreboard seats={seats} score={result} />}
      {result?.status === 'confirmed' && <RatingExplanation match={match} score={result} />}
      {isUpcoming ? <MatchPreview match={match} /> : <MatchSeats match={match} />}
      <MatchInfo match={match} />
      {isUpcoming && <MatchExitActions match={match} />}
    </Screen>
  );
}
