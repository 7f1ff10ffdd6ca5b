export default {
  lessons: {
    title: 'Lesson',
    confirmTitle: 'Confirm lesson',
    kinds: {
      private_lesson: 'Private lesson',
      play_hour: 'Play with the coach',
    },
    requestFor: 'Request for {{priceTetri, price}}',
    requestHint:
      "The coach answers within {{hours}} hours. Until then you can cancel for free, and a lesson that isn't accepted is refunded.",
    sameDayHint: "This lesson is today. Once it is confirmed, cancelling isn't free.",
    otherTimes: 'Other times with this coach',
    cancel: 'Cancel lesson',
    cancelTitle: 'Cancel this lesson?',
    keep: 'Keep lesson',
    empty: {
      upcoming: 'No upcoming lessons',
      past: 'No past lessons',
    },
    findCoach: 'Find a coach',
    priceShares: 'Coach {{coachPriceTetri, price}} + court {{courtPriceTetri, price}}',
    confirmed: 'Lesson confirmed',
  },
  effects: {
    lessonCourtAssigned:
      'Reserves {{courtName}} for a lesson, at no charge: {{name}}, {{startsAt, dateAndTime}}',
  },
  errors: {
    own_lesson: "You can't book your own lesson.",
    blocked_by_coach: "This coach doesn't accept your bookings.",
    coach_busy: 'You already have a lesson at this time, or a student is paying for one.',
    no_court_for_lesson: 'The club has no free court at this time.',
    lesson_started: 'This lesson has already started.',
    lesson_finished: 'This lesson is already over.',
    lesson_request_closed: 'This request has expired or was cancelled.',
    lesson_not_payable: 'This lesson is not confirmed, or nothing is left to pay.',
    lesson_not_offered: "The coach doesn't teach at this time.",
  },
  messages: {
    lessons: {
      requested: {
        title: 'Lesson request from {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      booked: {
        title: 'New lesson with {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      confirmed: {
        title: 'Lesson confirmed by {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledByStudent: {
        title: 'A student cancelled a lesson',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelled: {
        title: 'Your lesson is cancelled',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledWithRefund: {
        title: 'Your lesson is cancelled',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} goes back to your card.',
      },
      notAccepted: {
        title: "The coach didn't accept your request",
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      notAcceptedWithRefund: {
        title: "The coach didn't accept your request",
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} goes back to your card.',
      },
      latePaymentReceived: {
        title: 'Payment received for your lesson',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      courtAssigned: {
        title: 'A court is reserved for your lesson',
        body: '{{clubName}}, {{startsAt, dateAndTime}}, {{courtName}}. The price in the app stays the same.',
      },
      requestExpired: {
        title: 'A lesson request expired unanswered',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. The student has been told.',
      },
    },
    reminders: {
      lesson: {
        title: 'Your lesson starts at {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
};
