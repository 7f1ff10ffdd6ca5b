export default {
  bookingMoves: {
    current:
      'Now: {{startsAt, dateAndTime}}–{{endsAt, time}}, {{courtName}}, {{priceTetri, price}}',
    confirmTitle: 'Move your booking?',
    confirm: 'Move for {{priceTetri, price}}',
    sameSlot: 'This is the time that you already have',
    lastMove: 'This is the last time that you can move this booking.',
    done: 'Your booking has moved',
    openBooking: 'Open the booking',
  },
  effects: {
    bookingRepriced: 'The price changes from {{oldPriceTetri, price}} to {{priceTetri, price}}',
    differenceDue: '{{dueTetri, price}} will be left to pay',
    moneyReturnedAfterEnd:
      '$t(orders.pendingReturn.{{route}}) when the game ends: {{amountTetri, price}}',
    shareExcessReturned: 'The other players get back what exceeds their new share',
    freeCancellationMoved: 'Free cancellation will end on {{deadline, dateAndTime}}',
    freeCancellationLost:
      "The new time is too soon for free cancellation, and you won't be able to move it again",
  },
  errors: {
    booking_made_by_club: 'The club made this booking. Ask the club to move it.',
    move_deadline_passed: 'Free cancellation has ended, so only the club can move this booking.',
    move_limit_reached:
      "You've reached the limit of moves for one booking ({{limit}}). Ask the club to move it.",
  },
};
