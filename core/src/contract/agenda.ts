import { type } from 'arktype';
import { COMMITMENT_KINDS } from '../domain/overlaps.ts';
import { TOURNAMENT_FORMATS } from '../domain/tournaments/setup.ts';
import { ClubSummary } from './clubs.ts';
import { LinkRequest } from './customers.ts';
import { ScoreView } from './matchViews.ts';
import { OrderState } from './orderViews.ts';
import { definePage, PageQuery, Participant, SportSchema, UserSummary } from './primitives.ts';
import type { RouteTable } from './route.ts';

/** The amounts are those of the caller's own orders for the item, and 0 if they have none. */
const AgendaItem = OrderState.pick(
  'id',
  'status',
  'cancellationReason',
  'isNoShow',
  'startsAt',
  'endsAt',
  'priceTetri',
  'dueTetri',
  'overpaidTetri',
).merge({
  kind: type.enumerated(...COMMITMENT_KINDS),
  role: "'player' | 'organiser' | 'coach' | 'waitlisted'",
  sport: SportSchema,
  club: ClubSummary,
  court: type({ name: 'string' }).or('null'),
  /** A match's booking, which is not an item of its own. */
  bookingId: 'string | null',
  /** A match's occupants, a lesson's coach or student, a class's students, or a tournament's first players. */
  people: Participant.merge({ 'seatIndex?': 'number' }).array(),
  'capacity?': { playerCount: 'number', maxPlayers: 'number' },
  /** Set for a `class`, which the caller teaches, and for an `enrollment`, their seat in one. */
  'classId?': 'string',
  'title?': 'string',
  'format?': type.enumerated(...TOURNAMENT_FORMATS),
  /** A match's confirmed result. The games of the caller's team come first. */
  score: ScoreView.or('null'),
});
export type AgendaItem = typeof AgendaItem.infer;

const Game = type({ sport: SportSchema, clubName: 'string', startsAt: 'string' });

const PendingInvitation = Game.merge({
  kind: "'match' | 'tournament'",
  id: 'string',
  inviter: UserSummary,
  /** The inviter's team in a tournament. */
  'teamId?': 'string',
});
export type PendingInvitation = typeof PendingInvitation.infer;

const PendingScore = Game.merge({
  matchId: 'string',
  /** The other team's report. Null if the score is still to be reported. */
  result: ScoreView.merge({
    teamA: 'string[]',
    reporter: UserSummary,
    /** The caller's, since a report can correct the teams. Null in singles. */
    partner: Participant.or('null'),
  }).or('null'),
});
export type PendingScore = typeof PendingScore.infer;

/** The caller's share of another player's booking. */
const UnpaidShare = Game.omit('sport').merge({
  orderId: 'string',
  matchId: 'string',
  amountTetri: 'number',
});
export type UnpaidShare = typeof UnpaidShare.infer;

/** What awaits the caller's answer. Each list is ordered by start. */
const PendingActions = type({
  invitations: PendingInvitation.array(),
  scores: PendingScore.array(),
  shares: UnpaidShare.array(),
  linkRequests: LinkRequest.array(),
});
export type PendingActions = typeof PendingActions.infer;

const Agenda = definePage(AgendaItem).merge({
  /** Null except on the first page of `upcoming`. */
  pendingActions: PendingActions.or('null'),
});
export type Agenda = typeof Agenda.infer;

export const agendaRoutes = {
  'GET /me/agenda': {
    summary:
      'What the caller plays, teaches or organises: soonest first, or what is over or cancelled, newest first',
    query: PageQuery.merge({ period: "'upcoming' | 'past' = 'upcoming'" }),
    response: Agenda,
  },
} as const satisfies RouteTable;
