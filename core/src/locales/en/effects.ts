export default {
  effectList: {
    title: 'This changes something else too',
    overlapTitle: 'You already have plans at this time',
    confirm: 'Confirm',
    showAll: 'Show all {{effectCount}}',
  },
  effects: {
    bookingOverlaps:
      'You already have a court then: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    lessonOverlaps:
      'You already have a lesson then: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    matchOverlaps:
      'You already have a match then: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    tournamentOverlaps:
      'You already have a tournament then: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    bookingOrderCancelled:
      'Cancels the booking: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    lessonOrderCancelled:
      'Cancels the lesson: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    tournamentOrderCancelled:
      "Releases the tournament's courts: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}",
    matchCancelled: 'Cancels the match: {{startsAt, dateAndTime}}',
    matchMoved: 'Moves the match and tells its players: {{startsAt, dateAndTime}}',
    seatLost: 'Unseats a player who has another match then',
  },
};
