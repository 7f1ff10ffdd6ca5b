const TERMS =
  '{{clubName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}. $t(tournaments.formats.{{format}}). Entry fee: {{entryFeeTetri, price}}.';

export default {
  messages: {
    tournaments: {
      changed: {
        title: 'Your tournament has changed',
        body: TERMS,
      },
      feeChanged: {
        title: 'Your tournament has a new entry fee',
        body: TERMS,
      },
      formatChanged: {
        title: 'Your tournament has a new format',
        body: TERMS,
      },
      moved: {
        title: 'Your tournament has a new time',
        body: TERMS,
      },
      movedWithConflict: {
        title: 'A tournament moved, and you are no longer in it',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. You have another tournament then.',
      },
      cancelledWithoutOrganiser: {
        title: 'Your tournament is cancelled',
        body: "{{clubName}}, {{startsAt, dateAndTime}}. The organiser's account is no longer active.",
      },
      notHeld: {
        title: 'Your tournament closed without results',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. No score was entered.',
      },
      finished: {
        title: 'The tournament has finished',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. See the results.',
      },
      startUndone: {
        title: 'The organiser undid the start of your tournament',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. You keep your spot.',
      },
      roundUndone: {
        title: 'The organiser undid round {{roundNumber}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      replaced: {
        title: 'A substitute took your spot in the tournament',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      partnerChanged: {
        title: 'You have a new partner in the tournament',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      markedAbsent: {
        title: 'The organiser marked you absent',
        body: "{{clubName}}, {{startsAt, dateAndTime}}. You're left out of the next rounds.",
      },
      markedPresent: {
        title: 'The organiser marked you present',
        body: "{{clubName}}, {{startsAt, dateAndTime}}. You're in the next rounds.",
      },
      playerLeft: {
        title: '{{actorName}} left your tournament',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
  effects: {
    tournamentCancelled:
      'Cancels the tournament and tells its players ({{entryCount}}): {{startsAt, dateAndTime}}',
    tournamentRepriced:
      "The tournament's courts cost {{priceTetri, price}} instead of {{previousPriceTetri, price}}",
    ownBookingKept:
      'Your own booking stays: {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}. To pay: {{dueTetri, price}}',
    startedCourtsKept: 'The court time has begun, so it stays booked. To pay: {{dueTetri, price}}',
    externalCourtsKept: "The app doesn't change your courts at {{name}}. Contact the club yourself",
    playersSitOut:
      '{{byeCount}} of {{maxPlayers}} players sit out each round. Courts: {{courtCount}}',
    entryPromoted: '{{name}} gets a spot from the waitlist',
    entryNotEligible: '{{name}} no longer meets the entry conditions, and leaves the waitlist',
    entryConflicts: '{{name}} has another tournament then, and leaves this one',
    entryFeeNotReturned:
      "{{name}} has paid the organiser {{entryFeeTetri, price}}. The app doesn't return it",
    entryFeeChanged:
      'Those who paid the old fee ({{paidCount}}) stay marked as paid. Settle the difference with them',
    absenceCleared: '{{name}} is no longer marked absent: in this format everyone plays',
    tournamentStartsEarly: "It's early: the tournament is set for {{startsAt, dateAndTime}}",
    tournamentStartsUnfilled: 'Starts with {{entryCount}} of {{maxPlayers}} players',
    unusedCourtsKept: 'Stays booked but unused: {{courtNames}}',
    unusedCourtsReleased: 'Releases: {{courtNames}}',
    courtPriceReduced: 'The courts cost {{reductionTetri, price}} less',
    gamesUnscored:
      'Games without a score ({{gameCount}}) give no points, and neither does sitting out this round',
    roundDiscarded: 'Round {{roundNumber}} has no scores, so it is left out of the results',
  },
};
