export default {
  bookings: {
    title: 'Booking',
    mine: 'My bookings',
    confirmTitle: 'Confirm booking',
    bookFor: 'Book for {{priceTetri, price}}',
    unavailable: 'Unavailable',
    slotUnavailable: "This time isn't free. Choose another.",
    alternatives: 'Nearest free times',
    searchOtherClubs: 'Search other clubs',
    freeCancellationUntil: 'Free cancellation until {{deadline, dateAndTime}}.',
    freeCancellationEnded: 'Free cancellation has ended.',
    graceOnly:
      'This booking starts within {{hours}} h. You can cancel for free for {{minutes}} minutes after booking.',
    confirmed: 'Your court is booked',
    finishBooking: 'Finish your booking',
    statuses: {
      held: 'Awaiting payment',
      cancelled: 'Cancelled',
      completed: 'Completed',
      requested: 'Awaiting acceptance',
      no_show: 'Missed',
    },
    cancellationReasons: {
      player: 'You cancelled this booking.',
      club: 'The club cancelled this booking.',
      hold_expired: "The payment didn't arrive within 10 minutes.",
      hold_replaced: 'You made another booking instead.',
      payment_failed: "The card payment didn't go through.",
    },
    shareText: '{{venue}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    addToCalendar: 'Add to calendar',
    bookAgain: 'Book again',
    openClub: 'Other times at this club',
    cancel: 'Cancel booking',
    cancelTitle: 'Cancel this booking?',
    keep: 'Keep booking',
    periods: {
      upcoming: 'Upcoming',
      past: 'History',
    },
    empty: {
      upcoming: 'No upcoming bookings',
      past: 'No past bookings',
    },
    findCourt: 'Find a court',
    linkRequest: {
      title: 'Is this your booking?',
      accept: 'This is mine',
      reject: 'Not mine',
      rejectTitle: 'Not your booking?',
      rejectOutcome:
        "Your number is removed from it, and whoever entered the number is told that it was wrong. The booking isn't cancelled.",
    },
  },
  errors: {
    cancellation_terms_changed:
      'The club has just changed its cancellation terms. Nothing was booked.',
    booking_started: 'This booking has already started.',
    booking_in_tournament: 'A tournament uses this booking. Cancel the tournament first.',
  },
  messages: {
    bookings: {
      cancelledByClub: {
        title: 'The club cancelled your booking',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledWithRefund: {
        title: 'The club cancelled your booking',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} goes back to your card.',
      },
      latePaymentRefunded: {
        title: 'Your payment came too late',
        body: '{{clubName}}, {{startsAt, dateAndTime}} was not booked with it. {{refundTetri, price}} goes back to your card.',
      },
      latePaymentConfirmed: {
        title: 'Payment received, your court is booked',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    reminders: {
      booking: {
        title: 'You play at {{startsAt, time}}',
        body: '{{clubName}}, {{courtName}}',
      },
    },
  },
};
