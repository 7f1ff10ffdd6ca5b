import { addCoach, addPlayer } from '../population.ts';
import { sendWrite } from '../requests.ts';

function deleteAccount(simulation, actor) {
  return sendWrite(simulation, {
    actor,
    routeKey: 'DELETE /me',
    listFacts: () => [['accountDeleted', actor.id]],
  });
}

/** Prefers the sender of the latest request, which is probably still in progress. */
function pickBusyAccount({ latestActorId }, pool) {
  return pool.getItem(latestActorId) ?? pool.pickItem();
}

export const accountOperations = {
  verifyPlayer: {
    weight: 1.5,
    pickTarget: (simulation) => pickBusyAccount(simulation, simulation.players),
    executeOperation: (simulation, { id: playerId }) => {
      const actor = simulation.coaches.pickItem();
      return sendWrite(simulation, {
        actor,
        routeKey: 'POST /verifications',
        body: {
          playerId,
          sport: 'padel',
          ratingMilli: simulation.random.pickInteger(15, 60) * 100,
        },
        listFacts: ({ id }) => [['verification', id, actor.id]],
        // Only a player's latest verification can be undone.
        onSuccess: ({ id }) => simulation.players.updateItem({ id: playerId, verificationId: id }),
      });
    },
  },
  undoVerification: {
    weight: 0.3,
    pickTarget: ({ players }) => players.pickItem(({ verificationId }) => verificationId),
    executeOperation: (simulation, { verificationId }) =>
      sendWrite(simulation, {
        actor: simulation.admins.pickItem(),
        routeKey: 'DELETE /admin/verifications/:verificationId',
        params: { verificationId },
        listFacts: () => [['verificationUndone', verificationId]],
      }),
  },
  registerPushToken: {
    weight: 0.2,
    pickTarget: ({ players }) => players.pickItem(),
    executeOperation: (simulation, actor) =>
      sendWrite(simulation, {
        actor,
        routeKey: 'PUT /me/push-token',
        body: { token: `ExponentPushToken[${actor.id}]`, platform: 'ios' },
        listFacts: () => [['pushToken', actor.id]],
      }),
  },
  deletePlayer: {
    weight: 0.3,
    pickTarget: (simulation) => pickBusyAccount(simulation, simulation.players),
    executeOperation: async (simulation, player) => {
      const outcome = await deleteAccount(simulation, player);
      const { tournaments } = simulation;
      tournaments
        .listItems(({ organiser }) => organiser.id === player.id)
        .forEach(tournaments.deleteItem);
      if (simulation.players.deleteItem(player)) await addPlayer(simulation);
      return outcome;
    },
  },
  deleteCoach: {
    weight: 0.12,
    pickTarget: (simulation) => pickBusyAccount(simulation, simulation.coaches),
    executeOperation: async (simulation, coach) => {
      const outcome = await deleteAccount(simulation, coach);
      if (simulation.coaches.deleteItem(coach)) await addCoach(simulation, coach.isAutoAccepting);
      return outcome;
    },
  },
};
