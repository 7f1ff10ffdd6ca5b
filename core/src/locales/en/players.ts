export default {
  players: {
    player: 'Player',
    chart: 'Rating chart, from {{fromMilli, rating}} to {{toMilli, rating}}',
    unverifiedCap: "A rating can't rise above 5.00 until a coach verifies the player's level.",
    rank: '#{{rank}}',
    ranking: 'City ranking',
    rankingRule:
      'Players with at least {{minMatchCount}} competitive matches in the last {{days}} days.',
    missingMatches_one:
      '{{count}} more competitive match to get a rank ({{minMatchCount}} in {{days}} days)',
    missingMatches_other:
      '{{count}} more competitive matches to get a rank ({{minMatchCount}} in {{days}} days)',
    origins: {
      top: 'Top',
      caller: 'Around me',
    },
    noRanking: 'Nobody is ranked yet',
    findMatch: 'Find a match',
    recentMatches: 'Last 10 matches',
    noMatches: 'No scored matches yet',
    winCount_one: '{{count}} win',
    winCount_other: '{{count}} wins',
    outcomes: {
      win: 'Win',
      loss: 'Loss',
      draw: 'Draw',
    },
    history: 'Rating history',
    reasons: {
      questionnaire: 'Questionnaire',
      match: 'Competitive match',
      verification: 'Verified by coach {{coachName}}',
      verification_undone: 'Verification undone',
    },
  },
};
