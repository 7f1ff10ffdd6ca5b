export default {
  errors: {
    game_not_own: 'You can enter the scores of your own games only.',
    game_scored_by_organiser: 'The organiser has already entered this score.',
    round_closed: 'This round is over. Ask the organiser to correct the score.',
    round_incomplete: 'Enter every score of this round first.',
    round_not_next: "This isn't the next planned round.",
    round_too_few_players: 'A round needs at least 4 players present.',
    tournament_cancelled: 'This tournament is cancelled.',
    tournament_capacity_too_low:
      'More players have joined already ({{entryCount}}). Remove some first.',
    tournament_ended: 'This tournament is over.',
    tournament_has_no_scores: 'No game has a score yet. Enter one, or cancel the tournament.',
    tournament_limit_reached:
      "You've reached the limit of upcoming tournaments at this club ({{maxTournaments}}).",
    tournament_not_started: "The tournament hasn't started yet.",
    tournament_players_missing:
      'A start needs 8 or more players, in fours. Missing: {{missingCount}}.',
    tournament_started: 'The tournament has already started.',
    tournament_waitlist_full: 'The waitlist is full: the limit is {{limit}}.',
    game_drawn: "A King of the Hill game can't end in a draw.",
    game_total_mismatch: 'The two scores must add up to {{pointsPerGame}}.',
    tournament_needs_more_courts:
      'King of the Hill needs a court for every four players: choose {{courtCount}}.',
    tournament_too_long: 'A tournament lasts at most {{maxMinutes}} min.',
    tournament_too_many_courts:
      'One court for every four players is the limit: choose at most {{courtCount}}.',
  },
  messages: {
    tournaments: {
      roundStarted: {
        title: 'Round {{roundNumber}}: {{courtName}}',
        body: 'Your game is starting. See who you play with.',
      },
      bye: {
        title: 'Round {{roundNumber}}: you sit out',
        body: "You get half a game's points for it.",
      },
      promoted: {
        title: 'You have a spot in the tournament',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      removed: {
        title: 'The organiser removed you from the tournament',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      moved: {
        title: 'Your tournament has a new time',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelled: {
        title: 'The organiser cancelled your tournament',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledByClub: {
        title: 'The club cancelled your tournament',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    reminders: {
      tournament: {
        title: 'Your tournament starts at {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
};
