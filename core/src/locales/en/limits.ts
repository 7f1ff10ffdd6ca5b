export default {
  limits: {
    payByCard: 'Pay by card instead',
    myMatches: 'My matches',
    myTournaments: 'My tournaments',
  },
  cities: {
    home: 'Home city',
    homeHint: "You are ranked here. Looking at another city doesn't change it.",
    inactive: 'Your city is no longer available',
    inactiveHint: 'Showing for now: {{cityName}}.',
    choose: 'Choose a city',
  },
  auth: {
    sentToTelegram: "The SMS didn't go through, so we sent the code in Telegram.",
    codeUnconfirmed: 'If a code has reached {{phone}}, enter it. It works for 5 minutes.',
    haveCode: 'I have a code',
  },
  messages: {
    clubs: {
      tournamentBooked: {
        title: 'A tournament has booked courts at {{clubName}}',
        body: '{{startsAt, dateAndTime}}. Courts: {{courtCount}}. Organiser: {{actorName}}.',
      },
    },
  },
  errors: {
    unpaid_hours_limit_reached:
      'You can have up to {{limit}} hours of unpaid bookings and lessons across all clubs. Pay for this one by card, or pay for or cancel another.',
    entered_lesson_limit_reached:
      'Upcoming lessons that you enter can hold up to {{limit}} hours of court time. Cancel one, or ask the club to mark you as trusted.',
    checkout_limit_reached:
      "You've reached the hourly limit of card payments ({{limit}}). Try again in {{waitMinutes}} min.",
    court_tournament_limit_reached:
      "You've reached the limit of upcoming tournaments with booked courts ({{limit}}). Cancel one, wait until one starts, or ask the club to mark you as trusted.",
    organised_tournament_limit_reached:
      "You've reached the limit of upcoming tournaments that you organise ({{limit}}). Cancel one, or wait until one starts.",
    entry_limit_reached:
      "You've reached the limit of upcoming tournament entries ({{limit}}). Leave one first.",
    match_limit_reached:
      "You've reached the limit of upcoming matches that you organise ({{limit}}). Cancel one, or wait until one starts.",
    seat_limit_reached:
      "You've reached the limit of seats in upcoming matches ({{limit}}). Leave one first.",
    competitive_limit_reached:
      "You've reached the limit of competitive matches on this date ({{limit}}). Choose another date or a friendly match.",
    score_edit_limit_reached: "You've reached the limit of changes to this score ({{limit}}).",
    substitution_limit_reached:
      'This tournament has reached its limit of substitutions ({{limit}}).',
    pending_club_limit_reached:
      'Until it is approved, a club can store up to {{limit}} bookings, customers and blocks.',
    daily_limit_reached:
      "You've reached the 24-hour limit for this action ({{limit}}). Try again tomorrow.",
    own_dispute: 'This is your own match, so another administrator decides it.',
  },
};
