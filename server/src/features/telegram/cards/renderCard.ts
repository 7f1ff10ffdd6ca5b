import type { Match } from '@padel/core/contract/matchViews.ts';
import {
  getTeamIndex,
  isMatchUpcoming,
  listSeatIndexes,
  TEAM_INDEXES,
} from '@padel/core/domain/matches.ts';
import { summarizeScore } from '@padel/core/domain/matchScore.ts';
import { listFreeSeatIndexes } from '@padel/core/domain/matchSeating.ts';
import { formatDistinctNames } from '@padel/core/domain/names.ts';
import { hasLevelRange } from '@padel/core/domain/ratingScale.ts';
import { encodeCardKey } from '@padel/core/domain/telegramCards.ts';
import { buildMiniAppUrl } from '@padel/core/domain/telegramLinks.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Language } from '@padel/core/enums.ts';
import {
  appendNight,
  formatDate,
  formatPrice,
  formatTimeRange,
  joinDetails,
  toSentenceCase,
} from '@padel/core/i18n/format.ts';
import type { Context } from '../../../context.ts';
import type { ChatCard } from '../../../ports.ts';
import { getTranslator } from '../../../translator.ts';
import { getClub } from '../../clubs/clubSnapshots.ts';
import type { Viewer } from '../../matches/readMatches.ts';

/** A card's match is read as by someone with no part in it. */
export const CHAT_VIEWER: Viewer = { id: '00000000-0000-0000-0000-000000000000', isAdmin: false };

const MAX_NAME_LENGTH = 20;

function listTermLines(match: Match, language: Language): string[] {
  const t = getTranslator(language);
  const { club, shareTetri, minRatingMilli, maxRatingMilli } = match;
  const unbookedKey =
    club.kind === 'external' ? 'matches.courtByOrganiser' : 'matches.courtNotBooked';
  return [
    joinDetails(
      t(`matches.types.${match.matchType}`),
      hasLevelRange(match) ? t('level.range', { minRatingMilli, maxRatingMilli }) : t('level.any'),
      match.isVerifiedOnly && t('level.verifiedOnly'),
    ),
    shareTetri === null
      ? t(unbookedKey)
      : `${formatPrice(shareTetri, language)} ${t('matches.each')}`,
  ];
}

/** Each team has a line of first names, followed by the score from its side. */
function listTeamLines({ seats, seatCount, result }: Match, language: Language): string[] {
  const t = getTranslator(language);
  const names = formatDistinctNames(
    seats.map(
      ({ userId, displayName }) =>
        displayName?.split(/\s/)[0] ?? t(userId ? 'common.unnamedPlayer' : 'matches.guest'),
    ),
    MAX_NAME_LENGTH,
  );
  function describeSeat(seatIndex: number): string {
    const name = names[seats.findIndex((seat) => seat.seatIndex === seatIndex)];
    return name ? `🟢 ${name}` : `⚪ ${t('matches.freeSeat')}`;
  }
  return TEAM_INDEXES.map((teamIndex) =>
    joinDetails(
      listSeatIndexes(seatCount)
        .filter((seatIndex) => getTeamIndex(seatIndex) === teamIndex)
        .map(describeSeat)
        .join('  '),
      result && t('results.summary', { ...summarizeScore(result, teamIndex), lng: language }),
    ),
  );
}

function describeStatus(match: Match, language: Language, now: Date): string {
  const t = getTranslator(language);
  const { status, result } = match;
  if (status === 'scored') return t('results.confirmed');
  if (status !== 'open' && status !== 'played') return t(`matches.statuses.${status}`);
  if (isMatchUpcoming(match, now))
    return t('matches.seatsLeft', { count: listFreeSeatIndexes(match).length });
  if (result) return t('telegramCard.unconfirmed');
  return joinDetails(
    t('telegramCard.started'),
    t(`matches.statuses.${status === 'open' ? 'unfilled' : status}`),
  );
}

/** Has no name and no state of the match, so it never needs an edit. */
export function renderLinkCard({ config }: Context, match: Match, language: Language): ChatCard {
  const t = getTranslator(language);
  const sportName = t(`sports.${match.sport}`);
  return {
    key: encodeCardKey({ matchId: match.id, language }),
    title: `🎾 ${t('matches.match')}`,
    summary: sportName,
    body: sportName,
    footer: t('telegramCard.openMatchHint'),
    link: {
      label: t('telegram.bot.openApp'),
      url: buildMiniAppUrl(config.telegramBotUsername ?? '', `/matches/${match.id}`),
    },
  };
}

/** Shows what the match's link does, and the players' first names unless it is cancelled. */
export async function renderCard(
  context: Context,
  match: Match,
  language: Language,
): Promise<ChatCard> {
  const t = getTranslator(language);
  const now = context.clock.getTime();
  const { club, startsAt, status } = match;
  const { timeZone } = await getClub(context.db, club.id);
  const date = appendNight(formatDate(startsAt, language, 'long'), startsAt, language);
  const time = `${toSentenceCase(date, language)}, ${formatTimeRange(match)}`;
  const summary = joinDetails(club.name, t(`sports.${match.sport}`));
  const statusText = describeStatus(match, language, now);
  const card = {
    ...renderLinkCard(context, match, language),
    summary,
    footer: t('telegramCard.updated', { updatedAt: formatTimestamp(now, timeZone) }),
  };
  if (status === 'cancelled')
    return { ...card, title: `❌ ${joinDetails(statusText, time)}`, body: summary };

  const lines = [
    summary,
    ...listTermLines(match, language),
    '',
    ...listTeamLines(match, language),
    '',
    statusText,
  ];
  const isJoinable = status === 'open' && isMatchUpcoming(match, now);
  return {
    ...card,
    title: `🎾 ${time}`,
    body: lines.join('\n'),
    joinLabel: isJoinable ? t('telegramCard.join') : undefined,
  };
}
