// Each query lists its columns, so that nobody else's contact details and no staff note are exported.
import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import { IS_SALE, selectChargeSum, selectReceivedSum } from '../ledger/readLedger.ts';
import { hasParticipant } from '../matches/listMatches.ts';
import { belongsToUser, isPayableTo } from '../orders/orderRows.ts';
import { hasPhoneHash } from '../users/phoneHashes.ts';
import { type Account, isOwnShareEntry, selectOwnShares } from './ownRows.ts';

/** Any club can invite or ban a number, also one whose name no administrator has approved. */
const LISTED_CLUB_NAME = sql`case when clubs.status = 'active' then clubs.name end`.as('clubName');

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
      .select(['name as clubName', 'role', 'clubStaff.createdAt'])
      .where('userId', '=', id),
    clubInvitations: db
      .selectFrom('clubInvitations')
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .select([LISTED_CLUB_NAME, 'role', 'isDeclined', 'expiresAt'])
      .where('clubInvitations.phone', '=', phone),
    clubBans: db
      .selectFrom('clubBans')
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .select([LISTED_CLUB_NAME, 'clubBans.createdAt'])
      .where(hasPhoneHash(sql.val(phone))),
  };
}

export function selectOrderData(db: Database, { id }: Account) {
  const orders = db
    .selectFrom('orders')
    .innerJoin('clubs', 'clubs.id', 'orders.clubId')
    .select(['orders.id', 'clubs.name as clubName', 'orders.startsAt', 'orders.endsAt'])
    .select([
      'orders.status',
      'isNoShow',
      'paymentMethod',
      selectChargeSum().as('priceTetri'),
      'dueTetri',
    ])
    .orderBy('orders.startsAt');
  const lessons = orders
    .innerJoin('lessons', 'lessons.id', 'orders.id')
    .select(['sport', 'lessons.kind', 'extraStudentCount'])
    .select([
      selectChargeSum(['coaching']).as('coachPriceTetri'),
      selectChargeSum(['court']).as('courtPriceTetri'),
    ]);
  const enrollments = orders
    .innerJoin('enrollments', 'enrollments.id', 'orders.id')
    .select('classId');
  const ownOrderIds = db.selectFrom('orders').select('id').where(belongsToUser(id));
  const entries = db
    .selectFrom('ledgerEntries')
    .select(['orderId', 'kind', 'payee', 'receivedBy', 'method', 'amountTetri', 'occurredAt'])
    .orderBy('id');
  return {
    customerRecords: db
      .selectFrom('customers')
      .leftJoin('clubs', 'clubs.id', 'clubId')
      .select([
        'clubs.name as clubName',
        'coachId',
        'customers.name',
        'customers.phone',
        'isTrusted',
        'discountPercent',
        'creditTetri',
      ])
      .where('userId', '=', id),
    bookings: orders
      .innerJoin('bookings', 'bookings.id', 'orders.id')
      .innerJoin('courts', 'courts.id', 'courtId')
      .select(['courts.name as courtName', selectReceivedSum('club').as('deskPaidTetri')])
      .where(belongsToUser(id)),
    lessons: lessons.select('lessons.coachId').where(belongsToUser(id)),
    taughtLessons: lessons.where(isPayableTo('coach', id)),
    enrollments: enrollments.select('orders.coachId').where(belongsToUser(id)),
    taughtEnrollments: enrollments.where(isPayableTo('coach', id)),
    taughtClasses: orders
      .innerJoin('classes', 'classes.id', 'orders.id')
      .select([
        'title',
        'sport',
        'minStudents',
        'maxStudents',
        'classes.priceTetri as spotPriceTetri',
      ])
      .where('orders.coachId', '=', id),
    tournamentOrders: orders.where('orders.kind', '=', 'tournament').where(belongsToUser(id)),
    purchases: orders.select('orders.kind').where(IS_SALE).where(belongsToUser(id)),
    creditEntries: db
      .selectFrom('creditEntries')
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .select(['name as clubName', 'creditEntries.kind', 'amountTetri', 'orderId', 'occurredAt'])
      .where('customerId', 'in', db.selectFrom('customers').select('id').where('userId', '=', id))
      .orderBy('sequenceNumber'),
    charges: db
      .selectFrom('charges')
      .select(['orderId', 'kind', 'payee', 'amountTetri', 'productName', 'quantity', 'occurredAt'])
      .where('orderId', 'in', ownOrderIds)
      .orderBy('id'),
    ledgerEntries: entries.where('orderId', 'in', ownOrderIds),
    shares: selectOwnShares(db, id)
      .select(['orderId', 'matchId', 'status', 'isPaidDirectly'])
      .orderBy('sequenceNumber'),
    shareEntries: entries.where(isOwnShareEntry(id)),
    coachLedgerEntries: entries.select('bankReference').where('coachId', '=', id),
    payments: db
      .selectFrom('payments')
      .select(['id', 'orderId', 'amountTetri', 'status', 'paidAt'])
      .where('payerId', '=', id)
      .orderBy('sequenceNumber'),
    refunds: db
      .selectFrom('refunds')
      .innerJoin('payments', 'payments.id', 'paymentId')
      .select(['paymentId', 'refunds.amountTetri', 'refunds.createdAt', 'completedAt'])
      .where('payerId', '=', id)
      .orderBy('refunds.sequenceNumber'),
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
    invitations: db
      .selectFrom('invitations')
      .select(['subjectKind', 'subjectId', 'userId as inviteeId', 'inviterId', 'createdAt'])
      .where((eb) => eb.or({ userId: id, inviterId: id })),
    seatSubscriptions: db
      .selectFrom('seatSubscriptions')
      .select(['subjectKind', 'subjectId', 'createdAt'])
      .where('userId', '=', id),
    disputes: db
      .selectFrom('matchResults')
      .select(['matchId', 'disputeReason', 'resolution'])
      .where('disputedBy', '=', id),
    tournamentEntries: tournaments
      .innerJoin('tournamentEntries', 'tournamentId', 'tournaments.id')
      .select(['teamId', 'isWaitlisted', 'isAbsent', 'hasPaid'])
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
      .select(['coaches.sports', 'bios', 'languages', 'status', 'reviewNote', 'submittedAt'])
      .where('userId', '=', id)
      .orderBy('isLatest', 'desc'),
    coachClubs: db
      .selectFrom('coachClubs')
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .select(['name as clubName', 'isAccepted', 'coachClubs.weeklyHours', 'hoursByDate'])
      .where('coachId', '=', id),
    lessonTypes: db
      .selectFrom('lessonTypes')
      .select(['sport', 'kind', 'durationMinutes', 'priceTetri', 'extraStudentPriceTetri'])
      .where('coachId', '=', id),
  };
}
