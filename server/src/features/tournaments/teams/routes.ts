import { defineRoute } from '../../../http/defineRoute.ts';
import { changeTournament, changeTournamentAsOrganiser } from '../changeTournament.ts';
import { removeTeam } from '../entries/removeEntries.ts';
import { endPartnerInvitation, invitePartner } from './invitations.ts';
import { pairEntry } from './partners.ts';
import { arrangeSeeds } from './seeds.ts';
import { reinstateTeam, withdrawTeam } from './withdrawals.ts';

export const teamRoutes = [
  defineRoute('PUT /tournaments/:tournamentId/invitations/:userId', {
    access: 'user',
    handler: (request) => {
      const invitation = { inviteeId: request.params.userId, actorId: request.user.id };
      return changeTournament(request, (transaction, tournament) =>
        invitePartner(transaction, tournament, invitation),
      );
    },
  }),
  defineRoute('DELETE /tournaments/:tournamentId/invitations/:userId', {
    access: 'user',
    handler: (request) => {
      const invitation = { inviteeId: request.params.userId, actorId: request.user.id };
      return changeTournament(request, (transaction, tournament) =>
        endPartnerInvitation(transaction, tournament, invitation),
      );
    },
  }),
  defineRoute('PUT /tournaments/:tournamentId/teams/:teamId/entries/:entryId', {
    access: 'user',
    handler: (request) =>
      changeTournamentAsOrganiser(request, (transaction, tournament) =>
        pairEntry(transaction, tournament, request.params),
      ),
  }),
  defineRoute('DELETE /tournaments/:tournamentId/teams/:teamId', {
    access: 'user',
    handler: (request) =>
      changeTournamentAsOrganiser(request, (transaction, tournament) =>
        removeTeam(transaction, tournament, request.params.teamId),
      ),
  }),
  defineRoute('PUT /tournaments/:tournamentId/seeds', {
    access: 'user',
    handler: (request) =>
      changeTournamentAsOrganiser(request, (transaction, tournament) =>
        arrangeSeeds(transaction, tournament, request.body),
      ),
  }),
  defineRoute('PUT /tournaments/:tournamentId/teams/:teamId/withdrawal', {
    access: 'user',
    handler: (request) =>
      changeTournament(request, (transaction, tournament) =>
        withdrawTeam(transaction, tournament, request.params.teamId, request.user.id),
      ),
  }),
  defineRoute('DELETE /tournaments/:tournamentId/teams/:teamId/withdrawal', {
    access: 'user',
    handler: (request) =>
      changeTournamentAsOrganiser(request, (transaction, tournament) =>
        reinstateTeam(transaction, tournament, request.params.teamId),
      ),
  }),
];
