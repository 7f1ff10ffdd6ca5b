// The few texts of deferred sections that the startup bundle also shows.
export default {
  bookingMoves: {
    title: 'Change time',
  },
  classes: {
    class: 'Class',
    spot: 'Spot in a class',
    cancellationReasons: {
      player: 'This spot was given up.',
      coach: 'Cancelled by the coach.',
    },
  },
  desk: {
    kinds: {
      class: 'Class',
      enrollment: 'Spot in a class',
      lesson: 'Lesson',
      tournament: 'Tournament',
      credit_purchase: 'Credit purchase',
    },
  },
  lessons: {
    cancellationReasons: {
      below_minimum: 'Too few students signed up.',
      player: 'The student cancelled this lesson.',
      coach: 'The coach cancelled this lesson.',
      declined: 'The coach declined this request.',
      club: 'The club closed the court for this time.',
      account_suspended: 'The account was suspended before this was paid.',
      coach_unavailable: 'The coach no longer teaches at this club.',
      request_expired: "The request wasn't answered in time.",
    },
    requestExpires: 'Without an answer, the request ends on {{expiresAt, dateAndTime}}.',
    cancelledByYou: 'You cancelled this lesson.',
    freeUntilAccepted: 'Cancelling is free until the lesson is confirmed.',
  },
  clubPage: {
    events: 'Events',
  },
  clubSettings: {
    application: {
      title: 'List your club',
    },
  },
  coaches: {
    title: 'Coaches',
    clubs: 'Clubs',
  },
  matches: {
    courtNotBooked: 'Court not booked',
    title: 'Matches',
    team: 'Team {{number}}',
    guest: 'Guest',
  },
  deletion: {
    done: 'Account deleted',
  },
  products: {
    unitPrice: '{{priceTetri, price}} each',
  },
  orders: {
    returnToCard: 'Goes back to your card: {{amountTetri, price}}',
  },
  telegram: {
    downloadHint: "If the file wasn't saved, download it in a browser instead of Telegram.",
  },
  tournaments: {
    formats: {
      groups_knockout: 'Groups and knockout',
      americano: 'Americano',
      mexicano: 'Mexicano',
      king_of_hill: 'King of the Hill',
    },
    title: 'Tournaments',
    scores: {
      rejected: 'Score not saved',
      gameRemoved: 'This game was undone or redrawn.',
    },
    openPage: 'Tournament page',
  },
};
