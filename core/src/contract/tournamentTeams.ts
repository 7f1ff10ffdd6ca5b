import { TEAM_LIMITS } from '../domain/tournaments/teams/teamSettings.ts';
import { Id, Precondition } from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';
import { Tournament } from './tournamentViews.ts';

export const tournamentTeamRoutes = {
  'PUT /tournaments/:tournamentId/invitations/:userId': {
    summary: "Invites a co-player to the caller's open seat, instead of any earlier invitee",
    response: Tournament,
  },
  'DELETE /tournaments/:tournamentId/invitations/:userId': {
    summary: "Declines or withdraws a partner's invitation",
    response: Tournament,
  },
  'PUT /tournaments/:tournamentId/teams/:teamId/entries/:entryId': {
    summary: 'Makes one team of two players who have no partner',
    response: Tournament,
  },
  'DELETE /tournaments/:tournamentId/teams/:teamId': {
    summary: 'Removes the entries of a team, and promotes the first on the waitlist',
    response: Tournament,
  },
  'PUT /tournaments/:tournamentId/seeds': {
    summary: 'Orders the teams for the draw, from the first seed to the last',
    body: Precondition.merge({ teamIds: Id.array().atMostLength(TEAM_LIMITS.maxCount) }),
    response: Tournament,
  },
  'PUT /tournaments/:tournamentId/teams/:teamId/withdrawal': {
    summary: 'Withdraws a team, which gives walkovers in its remaining games',
    response: Tournament,
  },
  'DELETE /tournaments/:tournamentId/teams/:teamId/withdrawal': {
    summary: 'Brings a withdrawn team back',
    response: Tournament,
  },
} as const satisfies RouteTable;

export const tournamentTeamErrors = {
  game_closed: 403,
  guest_partner_not_allowed: 403,
  game_not_ready: 409,
  game_teams_changed: 409,
  later_game_scored: 409,
  partner_unavailable: 409,
  team_has_no_games: 409,
  team_seat_unavailable: 409,
  tournament_groups_too_small: 409,
  tournament_partners_missing: 409,
  tournament_teams_missing: 409,
  game_score_invalid: 422,
} as const satisfies ErrorTable;
