export default {
  errors: {
    game_closed: 'Play has moved on. Ask the organiser to correct the score.',
    guest_partner_not_allowed:
      'This tournament is for verified players, so your partner needs an account.',
    game_not_ready: "This game hasn't started yet.",
    game_teams_changed:
      'The teams of this game have changed. Check them before you enter its score.',
    later_game_scored: 'This changes who played a later game. Clear the score of that game first.',
    partner_unavailable:
      "This player can't be your partner in this tournament. Choose someone else.",
    team_has_no_games: 'This team has no games left.',
    team_seat_unavailable: "This team's second seat isn't available.",
    tournament_groups_too_small:
      'Each group needs 3 teams. Add {{missingCount}} more, or edit the tournament to have fewer teams.',
    tournament_partners_missing:
      'Teams without a partner: {{missingCount}}. Complete or remove them to start.',
    tournament_teams_missing:
      'A start needs 4 teams, and 3 in each group. Missing: {{missingCount}}.',
    game_score_invalid: "A game of this tournament can't end with this score.",
  },
  messages: {
    tournaments: {
      bracketChanged: {
        title: 'The bracket has changed for your team',
        body: '{{clubName}}. A corrected result or a withdrawal has changed who advances.',
      },
      drawPublished: {
        title: 'Your tournament has started',
        body: "{{clubName}}. We'll tell you when a court is ready for you.",
      },
      gameCalled: {
        title: 'Your game is on {{courtName}}',
        body: '$t(teams.stages.{{stage}}). Go to the court now.',
      },
      gameCalledOff: {
        title: 'Your game is called off',
        body: '{{clubName}}. The teams, the courts or an earlier result have changed. See what is next.',
      },
      invited: {
        title: '{{actorName}} invites you to play a tournament together',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      invitedBack: {
        title: 'The organiser invites you back to the tournament',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      invitationEnded: {
        title: "The player you invited won't be your partner",
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Invite someone else.',
      },
      partnerJoined: {
        title: 'You have a partner for the tournament',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      partnerLeft: {
        title: 'Your partner is no longer in your team',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Find another before the start.',
      },
      teamWithdrawn: {
        title: 'Your team is withdrawn from the tournament',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      teamReinstated: {
        title: 'Your team is back in the tournament',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
  effects: {
    partnerRemoved: '{{name}}, the guest in this team, leaves too',
    partnerKept: '{{name}} stays, and needs a new partner',
    pairsSplit: 'Splits the pairs ({{teamCount}}): each player gets an entry of their own',
    teamWithdrawn: 'The team loses its remaining games ({{gameCount}}) by walkover, and ranks last',
    gameInterrupted:
      'The game on this court stops and waits for another court. Its players are told',
    teamGamesUnplayed: 'Games not played: {{gameCount}}. Teams rank by how far they have come',
  },
  tournaments: {
    formatHints: {
      groups_knockout: 'Fixed pairs or singles play in groups, then a bracket decides the winner.',
    },
  },
  teams: {
    running: 'In progress',
    count: 'Teams: {{teamCount}}',
    title: 'Teams: {{teamCount}} of {{maxCount}}',
    spotsLeft_one: '{{count}} team spot left',
    spotsLeft_other: '{{count}} team spots left',
    openSeats: 'Looking for a partner: {{seatCount}}',
    winCount_one: '{{count}} win',
    winCount_other: '{{count}} wins',
    group: 'Group {{letter}}',
    seed: 'Seed {{seed}}',
    stages: {
      group: 'Group stage',
      round_of_32: 'Round of 32',
      round_of_16: 'Round of 16',
      quarter_final: 'Quarter-final',
      semi_final: 'Semi-final',
      third_place: 'Third place',
      final: 'Final',
    },
    lastStages: 'Semi-finals and final',
    sources: {
      first: '1st in group {{letter}}',
      second: '2nd in group {{letter}}',
      groupWinner: 'A group winner',
      runnerUp: 'A runner-up',
      courtWinner: 'Winner on {{courtName}}',
      unknown: 'To be decided',
    },
    tabs: {
      groups: 'Groups',
      bracket: 'Bracket',
      games: 'Games',
    },
    table: {
      played: 'P',
      won: 'W',
      legend: 'P: played. W: won. +/−: games or points won minus lost.',
    },
    games: {
      live: 'Live',
      waiting: 'Waiting',
      finished: 'Finished',
      walkover: 'Walkover',
      unplayed: 'Not played',
      onCourt: 'On court',
      offlineHint:
        "While you are offline, the app can't call the next teams. Tell them their court.",
      next: 'Next up',
      nextHint: 'A court that frees takes the first of these whose teams are both free.',
      results: 'Results',
      own: 'Your game',
      ownWaiting: "We'll tell you when a court is ready for your next game.",
      against: 'against {{names}}',
      ownCourt: 'You play on {{courtName}} against {{names}}',
    },
    scores: {
      enter: 'Enter the score',
      loserPoints: 'Points of the other team',
      walkoverHint: 'Not played. It counts as a win to nil.',
      summary: '{{score}} for {{names}}',
      changesTeams: 'This changes who plays in: {{stages}}. The players are told.',
      clear: 'Clear the score',
      clearMessage:
        'The game waits for a court again, and the games that depend on it wait for its result.',
    },
    entry: {
      enter: 'Enter a team',
      add: 'Add a team of guests',
      partnerName: "Partner's name",
      playWith: 'Play with {{name}}',
      partner: 'Your partner: {{name}}',
      needsPartner: 'Needs a partner',
      partnerInvited: 'A partner is invited',
      findPartner: 'You need a partner',
      findPartnerHint: 'Until you choose one, any player can take the seat.',
      invite: 'Invite a partner',
      nameGuest: 'Name a guest',
      awaiting: 'The seat is kept for {{name}}',
      cancelInvitation: 'Withdraw the invitation',
      pairWith: 'Pair with another player',
      swap: 'Swap in the draw',
      drawHint: 'Seeds follow the ratings, and are fixed at the start.',
      remove: 'Remove the team',
      withdraw: 'Withdraw from the tournament',
      withdrawn: 'Withdrawn',
      reinstate: 'Bring back into the tournament',
    },
    form: {
      teamSize: 'Who plays',
      pairs: 'Pairs',
      singles: 'Singles',
      teamCount: 'Teams',
      noGroups: 'None',
      qualifiers: 'Advance from each group',
      thirdPlace: 'Third-place game',
      gameLength: 'Each game',
      estimate:
        'Games: {{gameCount}}, at about {{gameMinutes}} min each. On these courts that takes {{totalMinutes}} min.',
      tooLong: "It won't fit into {{minutes}} min",
    },
    gameLengths: {
      points: 'First to {{pointsPerGame}}',
      one_set: 'One set',
      best_of_three: 'Best of three sets',
    },
  },
};
