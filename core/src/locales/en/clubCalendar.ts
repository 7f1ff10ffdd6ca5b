export default {
  errors: {
    external_club_has_no_calendar:
      'This club takes its bookings outside the app, so it has no calendar here.',
    booking_court_archived: 'This court is archived and takes no new bookings.',
    booking_not_confirmed: 'This booking is cancelled or is still awaiting its card payment.',
    booking_not_started: "This booking hasn't started yet.",
    booking_sport_mismatch: 'Choose a court for the same sport.',
    booking_price_required:
      'This time is outside opening hours or has no price. Enter a price to book it anyway.',
    booking_price_below_card_payment:
      "The price can't be lower than the {{cardPaidTetri, price}} paid by card.",
    series_conflict: "Some of these weeks aren't free. Nothing was booked.",
    desk_payment_exceeds_due: 'Only {{maxTetri, price}} is due.',
    desk_return_exceeds_paid: 'Only {{maxTetri, price}} was paid at the desk.',
    block_span_invalid: 'A block must end after it starts, and last at most {{maxDays}} days.',
  },
  adminActions: {
    calendarChanged: "Changed a club's calendar",
  },
  messages: {
    bookings: {
      bookedByClub: {
        title: 'The club booked a court for you',
        body: '{{clubName}}, {{courtName}}, {{startsAt, dateAndTime}}',
      },
      seriesBookedByClub: {
        title: 'The club booked a weekly court for you',
        body: '{{clubName}}, {{courtName}}. First game: {{startsAt, dateAndTime}}',
      },
      movedByClub: {
        title: 'The club moved your booking',
        body: '{{clubName}}. Now: {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
      },
      changedByClub: {
        title: 'The club changed your booking',
        body: '{{clubName}}. Now: {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
      },
      markedNoShow: {
        title: 'The club marked your booking as missed',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. If you did play, tell the club.',
      },
      seriesCancelledByClub: {
        title: 'The club cancelled your weekly booking',
        body: '{{clubName}}, {{startsAt, dateAndTime}} and all the following weeks',
      },
    },
  },
};
