// Each query lists its columns, so that nobody else's contact details and no staff note are exported.
import type { Database } from '../../database/schema.ts';
import { hasCustomer } from '../bookings/readBookings.ts';
import { hasParticipant } from '../matches/listMatches.ts';
import type { Account } from './ownRows.ts';

export function selectAccountData(db: Database, { id, phone }: Account) {
  return {
    sessions: db
      .selectFrom('sessions')
      .leftJoin('pushTokens', 'sessionId', 'sessions.id')
      .select(['source', 'createdAt', 'expiresAt', 'platform as pushPlatform'])
      .where('userId', '=', id)
      .orderBy('createdAt'),
    notifications: db
      .selectFrom('notifications')
      .select(['type', 'params', 'isRead', 'createdAt'])
      .where('userId', '=', id)
      .orderBy('id'),
    slotAlerts: db
      .selectFrom('slotAlerts')
      .leftJoin('clubs', 'clubs.id', 'clubId')
      .select(['name as clubName', 'sport', 'date', 'fromMinute', 'toMinute', 'durationMinutes'])
      .where('userId', '=', id),
    blockedPlayers: db
      .selectFrom('userBlocks')
      .select(['blockedId', 'createdAt'])
      .where('blockerId', '=', id),
    sentReports: db
      .selectFrom('userReports')
      .select(['reportedId', 'reason', 'comment', 'createdAt'])
      .where('reporterId', '=', id),
    managedClubs: db
      .selectFrom('clubStaff')
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .select(['name as clubName', 'clubStaff.createdAt'])
      .where('userId', '=', id),
    clubInvitations: db
      .selectFrom('clubInvitations')
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .select(['name as clubName', 'isDeclined', 'expiresAt'])
      .where('clubInvitations.phone', '=', phone),
    clubBans: db
      .selectFrom('clubBans')
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .select(['name as clubName', 'clubBans.createdAt'])
      .where('userId', '=', id),
  };
}

export function selectBookingData(db: Database, account: Account) {
  const lessons = db
    .selectFrom('lessons')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['lessons.id', 'name as clubName', 'sport', 'lessons.kind', 'startsAt', 'endsAt'])
    .select(['lessons.status', 'coachPriceTetri', 'courtPriceTetri', 'paymentMethod'])
    .orderBy('startsAt');
  return {
    bookings: db
      .selectFrom('bookings')
      .innerJoin('clubs', 'clubs.id', 'bookings.clubId')
      .innerJoin('courts', 'courts.id', 'courtId')
      .select(['bookings.id', 'clubs.name as clubName', 'courts.name as courtName'])
      .select(['startsAt', 'endsAt', 'bookings.status', 'customerName', 'isNoShow'])
      .select(['priceTetri', 'deskPaidTetri', 'paymentMethod'])
      .where(hasCustomer('bookings', account))
      .orderBy('startsAt'),
    lessons: lessons.select(['coachId', 'customerName']).where(hasCustomer('lessons', account)),
    taughtLessons: lessons.where('coachId', '=', account.id),
    payments: db
      .selectFrom('payments')
      .leftJoin('refunds', 'paymentId', 'payments.id')
      .select(['purpose', 'subjectId', 'amountTetri', 'status', 'paidAt'])
      .select('completedAt as refundedAt')
      .where('userId', '=', account.id)
      .orderBy('payments.createdAt'),
  };
}

export function selectPlayerData(db: Database, { id }: Account) {
  const matches = db.selectFrom('matches').select('matches.id').orderBy('matches.startsAt');
  const tournaments = db
    .selectFrom('tournaments')
    .innerJoin('clubs', 'clubs.id', 'clubId')
    .select(['tournaments.id', 'name as clubName', 'format', 'startsAt', 'tournaments.status'])
    .orderBy('startsAt');
  return {
    ratings: db
      .selectFrom('ratings')
      .select(['sport', 'ratingMilli', 'reliability', 'ratedMatchCount', 'isVerified'])
      .where('userId', '=', id),
    ratingHistory: db
      .selectFrom('ratingHistory')
      .select(['sport', 'reason', 'matchId', 'beforeMilli', 'afterMilli', 'createdAt'])
      .where('userId', '=', id)
      .orderBy('id'),
    matches: matches
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .leftJoin('matchResults', 'matchResults.matchId', 'matches.id')
      .leftJoin('matchSeats', (join) =>
        join.onRef('matchSeats.matchId', '=', 'matches.id').on('userId', '=', id),
      )
      .select(['name as clubName', 'sport', 'matchType', 'matches.startsAt', 'matches.status'])
      .select(['seatIndex', 'sets'])
      .where(hasParticipant(id)),
    organisedMatches: matches.select(['description', 'chatUrl']).where('organiserId', '=', id),
    disputes: db
      .selectFrom('matchResults')
      .select(['matchId', 'disputeReason', 'resolution'])
      .where('disputedBy', '=', id),
    tournamentEntries: tournaments
      .innerJoin('tournamentEntries', 'tournamentId', 'tournaments.id')
      .select(['isWaitlisted', 'isAbsent', 'hasPaid'])
      .where('userId', '=', id),
    organisedTournaments: tournaments
      .select(['title', 'tournaments.description', 'chatUrl'])
      .where('organiserId', '=', id),
  };
}

export function selectCoachData(db: Database, { id }: Account) {
  return {
    coachProfiles: db
      .selectFrom('coaches')
      .innerJoin('coachApplications', 'coachId', 'userId')
      .select(['coaches.sports', 'bios', 'status', 'reviewNote', 'submittedAt'])
      .where('userId', '=', id),
    coachClubs: db
      .selectFrom('coachClubs')
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .select(['name as clubName', 'isAccepted', 'coachClubs.weeklyHours', 'hoursByDate'])
      .where('coachId', '=', id),
    lessonTypes: db
      .selectFrom('lessonTypes')
      .select(['sport', 'kind', 'durationMinutes', 'priceTetri'])
      .where('coachId', '=', id),
  };
}
