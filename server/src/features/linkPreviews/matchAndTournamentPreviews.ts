// A chat's crawler does not send its users' language, so these previews use the organiser's.
// Chats keep a preview for days, so it leaves out the number of free seats.
import type { TimeSpan } from '@padel/core/domain/dates.ts';
import { hasLevelRange } from '@padel/core/domain/ratingScale.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import type { Language, Sport } from '@padel/core/enums.ts';
import {
  appendNight,
  formatDate,
  formatPrice,
  formatTimeRange,
  joinDetails,
} from '@padel/core/i18n/format.ts';
import { isMatchListed } from '../../database/matchExpressions.ts';
import type { Database } from '../../database/schema.ts';
import type { LinkPreview } from '../../http/webApp/linkPreview.ts';
import { getTranslator } from '../../translator.ts';
import { getActiveClub } from '../clubs/clubSnapshots.ts';
import { buildPhotoUrl } from '../photos/photoStore.ts';
import type { PreviewReader } from './previewReader.ts';

const PREVIEW_COLUMNS = [
  'clubId',
  'sport',
  'status',
  'startsAt',
  'endsAt',
  'minRatingMilli',
  'maxRatingMilli',
  'language',
] as const;

type MatchOrTournamentRow = TimeSpan & {
  clubId: string;
  sport: Sport;
  status: string;
  minRatingMilli: number;
  maxRatingMilli: number;
  language: Language;
};

async function buildPreview(
  db: Database,
  row: MatchOrTournamentRow,
  name: string,
): Promise<LinkPreview> {
  const { language, minRatingMilli, maxRatingMilli } = row;
  const t = getTranslator(language);
  const club = await getActiveClub(db, row.clubId);
  const span = formatTimeSpan(row, club.timeZone);
  const day = appendNight(formatDate(span.startsAt, language, 'long'), span.startsAt, language);
  return {
    title: joinDetails(row.status === 'cancelled' && t('linkPreviews.cancelled'), name),
    description: joinDetails(
      `${day}, ${formatTimeRange(span)}`,
      club.name,
      t(`sports.${row.sport}`),
      hasLevelRange(row) && t('linkPreviews.levels', { minRatingMilli, maxRatingMilli }),
    ),
    imagePath: buildPhotoUrl(club.photoIds[0]),
  };
}

export const readMatchPreview: PreviewReader = async ({ db, clock }, matchId) => {
  const match = await db
    .selectFrom('matches')
    .innerJoin('users', 'users.id', 'organiserId')
    .select([...PREVIEW_COLUMNS, 'matchType', isMatchListed(clock.getTime()).as('isListed')])
    .where('matches.id', '=', matchId)
    .executeTakeFirst();
  if (!match) return undefined;
  const name = getTranslator(match.language)(`linkPreviews.matchNames.${match.matchType}`);
  return { ...(await buildPreview(db, match, name)), isUnlisted: !match.isListed };
};

export const readTournamentPreview: PreviewReader = async ({ db }, tournamentId) => {
  const tournament = await db
    .selectFrom('tournaments')
    .innerJoin('users', 'users.id', 'organiserId')
    .select([...PREVIEW_COLUMNS, 'title', 'format'])
    .where('tournaments.id', '=', tournamentId)
    .executeTakeFirst();
  if (!tournament) return undefined;
  const formatName = getTranslator(tournament.language)(`tournaments.formats.${tournament.format}`);
  return buildPreview(db, tournament, tournament.title || formatName);
};

export const readClassPreview: PreviewReader = async ({ db }, classId) => {
  const row = await db
    .selectFrom('classes')
    .innerJoin('orders', 'orders.id', 'classes.id')
    .innerJoin('users', 'users.id', 'coachId')
    .select([...PREVIEW_COLUMNS, 'title', 'priceTetri'])
    .where('classes.id', '=', classId)
    .executeTakeFirst();
  if (!row) return undefined;
  const title = row.title || getTranslator(row.language)('classes.class');
  return buildPreview(db, row, joinDetails(title, formatPrice(row.priceTetri, row.language)));
};
