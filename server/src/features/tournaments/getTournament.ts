import type { Tournament } from '@padel/core/contract/tournamentViews.ts';
import { getDurationMinutes } from '@padel/core/domain/dates.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { isScoreboardCodeValid } from '@padel/core/domain/tournaments/scoreboardCode.ts';
import { expressionBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database, Tables } from '../../database/schema.ts';
import { shareReads } from '../../database/shareReads.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { memoize } from '../../memoize.ts';
import { attachClubs, getCourt } from '../clubs/clubSnapshots.ts';
import { getCourtCosts } from './courts/courtBookings.ts';
import { getFormatHandler } from './formatHandlers.ts';
import { GAME_SELECTIONS } from './history.ts';
import { TOURNAMENT_COLUMNS } from './tournamentState.ts';

const eb = expressionBuilder<Tables, 'tournaments'>();
const playerName = sql<string | null>`coalesce(guest_name, display_name)`.as('displayName');

const PEOPLE_SELECTIONS = [
  jsonObjectFrom(
    eb
      .selectFrom('users')
      .select(['users.id', 'displayName', 'photoId'])
      .whereRef('users.id', '=', 'tournaments.organiserId'),
  )
    .$notNull()
    .as('organiser'),
  jsonArrayFrom(
    eb
      .selectFrom('tournamentEntries as entries')
      .leftJoin('users', 'users.id', 'entries.userId')
      .leftJoin('ratings', (join) =>
        join
          .onRef('ratings.userId', '=', 'entries.userId')
          .onRef('ratings.sport', '=', 'tournaments.sport'),
      )
      .select(['entries.id', 'entries.userId', playerName, 'photoId', 'ratingMilli'])
      .select(['teamId', 'isWaitlisted', 'isAbsent', 'hasPaid', 'isPartnerGuest'])
      .whereRef('tournamentId', '=', 'tournaments.id')
      .orderBy('joinOrder')
      .orderBy('seatIndex'),
  ).as('allEntries'),
  jsonArrayFrom(
    eb
      .selectFrom('tournamentSubstitutions')
      .leftJoin('users', 'users.id', 'userId')
      .select(['tournamentSubstitutions.id', 'entryId', 'lastRoundNumber', 'hasReturned'])
      .select(['teamGameIds', 'userId', playerName, 'photoId', 'hasPaid'])
      .whereRef('tournamentId', '=', 'tournaments.id')
      .orderBy('tournamentSubstitutions.id'),
  ).as('substitutions'),
  jsonArrayFrom(
    eb
      .selectFrom('invitations')
      .innerJoin('users', 'users.id', 'userId')
      .select(['inviterId', 'users.id', 'displayName', 'photoId'])
      .whereRef('subjectId', '=', 'tournaments.id'),
  ).as('invitees'),
  jsonArrayFrom(
    eb
      .selectFrom('users')
      .select(['users.id', 'displayName', 'photoId'])
      .where(sql<boolean>`users.id = any(removed_user_ids) and deleted_at is null`)
      .orderBy('displayName'),
  ).as('removedPlayers'),
] as const;

/** One statement, so that the entries and games agree. */
const selectDetails = prepareQuery((db, bindParameter: ParameterBinder<{ tournamentId: string }>) =>
  db
    .selectFrom('tournaments')
    .innerJoin('clubs', 'clubs.id', 'tournaments.clubId')
    .select([...TOURNAMENT_COLUMNS, 'clubs.revision', ...GAME_SELECTIONS, ...PEOPLE_SELECTIONS])
    .where('tournaments.id', '=', bindParameter('tournamentId')),
);

async function readTournamentRow(db: Database, tournamentId: string) {
  const [row] = await attachClubs(db, (await selectDetails(db, { tournamentId })).rows);
  if (!row) throw createNotFoundError('tournamentId');
  return row;
}

type StoredRow = Awaited<ReturnType<typeof readTournamentRow>>;

function deriveDetails(row: StoredRow) {
  const entries = row.allEntries.filter(({ isWaitlisted }) => !isWaitlisted);
  return {
    ...row,
    ...formatTimeSpan(row, row.club.timeZone),
    durationMinutes: getDurationMinutes(row),
    courts: row.courtIds.map((courtId) => getCourt(row.club, courtId)),
    ...getFormatHandler(row).deriveResults({ ...row, entries }),
  };
}

type DetailsRow = ReturnType<typeof deriveDetails>;

/** Returns the users to whom `toTournament` may show more than to a spectator. */
function listInvolvedUserIds(row: DetailsRow): (string | null)[] {
  return [
    row.organiserId,
    ...[...row.allEntries, ...row.substitutions].map(({ userId }) => userId),
    ...[...row.invitees, ...row.removedPlayers].map(({ id }) => id),
  ];
}

function toTournament(row: DetailsRow, viewerId?: string): Tournament {
  const isOrganiser = row.organiserId === viewerId;
  const hidePayment = <Player extends { userId: string | null; hasPaid: boolean }>(
    player: Player,
  ) => ({
    ...player,
    hasPaid: isOrganiser || player.userId === viewerId ? player.hasPaid : null,
  });
  const allEntries = row.allEntries.map(hidePayment);
  const entries = allEntries.filter(({ isWaitlisted }) => !isWaitlisted);
  const isParticipant = isOrganiser || entries.some(({ userId }) => userId === viewerId);
  const ownTeamId = allEntries.find(({ userId }) => userId === viewerId)?.teamId;
  const invitations = row.invitees.flatMap(({ inviterId, ...invitee }) => {
    const isVisible = isOrganiser || viewerId === inviterId || viewerId === invitee.id;
    const inviter = allEntries.find(({ userId }) => userId === inviterId);
    return inviter ? { teamId: inviter.teamId, invitee: isVisible ? invitee : null } : [];
  });
  return {
    ...row,
    courtOrderIds: [],
    courtPriceTetri: null,
    courtDueTetri: null,
    chatUrl: isParticipant ? row.chatUrl : null,
    entries,
    waitlist: allEntries.filter(({ isWaitlisted }) => isWaitlisted),
    substitutions: row.substitutions.map(hidePayment),
    invitations,
    ownGuestEntryId:
      allEntries.find(({ teamId, isPartnerGuest }) => isPartnerGuest && teamId === ownTeamId)?.id ??
      null,
    removedPlayers: row.removedPlayers.filter(({ id }) => isOrganiser || id === viewerId),
  };
}

/** Spectators share a frozen object, which is serialized once per change. */
const getCachedDetails = memoize(
  (storedRow: StoredRow) => {
    const row = deriveDetails(storedRow);
    const spectatorView = Object.freeze(toTournament(row));
    return { row, involvedUserIds: listInvolvedUserIds(row), spectatorView };
  },
  // The row has its club's revision. An entry takes up to 100 kB.
  { buildKey: ({ club, ...row }) => [row], maxSize: 50 },
);

/** Every subscriber refetches after each score. */
const readSharedDetails = shareReads(async (db: Database, tournamentId: string) =>
  getCachedDetails(await readTournamentRow(db, tournamentId)),
);

export async function getTournament(
  db: Database,
  tournamentId: string,
  viewerId?: string,
): Promise<Tournament> {
  const { row, involvedUserIds, spectatorView } = await readSharedDetails(db, tournamentId);
  if (!viewerId || !involvedUserIds.includes(viewerId)) return spectatorView;
  return {
    ...toTournament(row, viewerId),
    ...(viewerId === row.organiserId && (await getCourtCosts(db, tournamentId))),
  };
}

export async function resolveScoreboardCode(
  { db, clock }: Context,
  code: string,
): Promise<{ tournamentId: string }> {
  const tournament = await db
    .selectFrom('tournaments')
    .select(['id', 'endsAt'])
    .where('scoreboardCode', '=', code.toLowerCase())
    .executeTakeFirst();
  if (!tournament || !isScoreboardCodeValid(tournament, clock.getTime()))
    throw createNotFoundError('code');
  return { tournamentId: tournament.id };
}
