import type { Match } from '@padel/core/contract/matches.ts';
import {
  deriveMatchState,
  findPlayerSeat,
  getResultAction,
  isUpcomingStatus,
} from '@padel/core/domain/match.ts';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../api/useApiQuery';
import { ShareButton } from '../../components/ShareButton';
import type { ScreenProps } from '../../screenPaths/screenParams';
import { useNow } from '../../state/serverTime';
import { useUserId } from '../../state/session';
import { Stack } from '../../ui/layout/Layout';
import { PlaceholderScreen, Screen } from '../../ui/layout/Screen';
import { Heading, Text } from '../../ui/Text';
import { useFormat } from '../../ui/useFormat';
import { JoinFooter } from './JoinFooter';
import { MatchBadges } from './MatchBadges';
import { MatchExitActions } from './MatchExitActions';
import { MatchInfo } from './MatchInfo';
import { MatchPreview } from './MatchPreview';
import { MatchSeats } from './MatchSeats';
import { MatchStatusNotice } from './MatchStatusNotice';
import { RatingExplanation } from './RatingExplanation';
import { ResultFooter } from './ResultFooter';
import { Scoreboard } from './Scoreboard';
import { useMatchFormat } from './useMatchFormat';

export function MatchScreen({ matchId }: ScreenProps<'Match'>) {
  const { t } = useTranslation();
  const { formatDayAndTime } = useFormat();
  const { formatVenue } = useMatchFormat();
  const userId = useUserId();
  const nowMs = useNow();
  const query = useApiQuery(
    'GET /matches/:matchId',
    { params: { matchId } },
    { channel: `match:${matchId}` },
  );
  if (!query.data) return <PlaceholderScreen title={t('matches.match')} query={query} />;

  const match: Match = { ...query.data, ...deriveMatchState(query.data, new Date(nowMs)) };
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
      footer={renderFooter()}
    >
      <Stack gap={8}>
        <Stack gap={0}>
          <Heading variant="largeTitle">{formatDayAndTime(match.startsAt)}</Heading>
          <Text variant="caption" color="textMuted">
            {formatVenue(match)}
          </Text>
        </Stack>
        <MatchBadges match={match} />
      </Stack>
      <MatchStatusNotice match={match} />
      {result && result.status !== 'voided' && <Scoreboard seats={seats} score={result} />}
      {result?.status === 'confirmed' && <RatingExplanation match={match} score={result} />}
      <MatchSeats match={match} />
      {isUpcoming && <MatchPreview match={match} />}
      <MatchInfo match={match} />
      {isUpcoming && <MatchExitActions match={match} />}
    </Screen>
  );
}
