export default {
  errors: {
    block_move_unavailable:
      'A court that a game was to move to has just been taken. Nothing was changed. Check the list again.',
  },
  effects: {
    movedToCourt: 'Moves to {{courtName}}: {{name}}, {{startsAt, dateAndTime}}',
    tournamentCourtsWithdrawn:
      'The tournament goes on without {{courtNames}}: {{startsAt, dateAndTime}}',
  },
  messages: {
    lessons: {
      movedByClub: {
        title: 'The club moved your lesson to another court',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Now: {{courtName}}',
      },
    },
    tournaments: {
      courtsWithdrawn: {
        title: 'Your tournament goes on with fewer courts',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. The club has closed {{courtNames}}.',
      },
      courtsWithdrawnWithReduction: {
        title: 'Your tournament goes on with fewer courts',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. The club has closed {{courtNames}}. The courts cost {{reductionTetri, price}} less.',
      },
    },
  },
  blockPlan: {
    title: 'Games at this time',
    moveGames: 'Move games to free courts',
    willMove: 'Moves to {{courtName}}',
    moved: 'Moved to {{courtName}}',
    reduced: 'Goes on with fewer courts',
    started: 'Has started, and stays',
    tournamentCancelled:
      "The whole tournament is cancelled: it can't go on without {{courtNames}}.",
    tournamentReduced: 'It loses {{courtNames}} from start to finish.',
    tournamentReducedWithReduction:
      'It loses {{courtNames}} from start to finish, and costs {{reductionTetri, price}} less.',
    createAndMove_one: 'Block and move {{count}} booking',
    createAndMove_other: 'Block and move {{count}} bookings',
    createMoveAndCancel: 'Block, move {{moveCount}} and cancel {{cancellationCount}}',
    confirmTitle: 'Block the courts?',
  },
};
