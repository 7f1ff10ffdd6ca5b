export default {
  errors: {
    series_ended: 'This weekly booking has no later weeks.',
    series_too_long: 'A weekly booking can have at most {{maxWeeks}} weeks ahead.',
  },
  effects: {
    weekMoved:
      '{{oldCourtName}}, {{oldStartsAt, dateAndTime}}–{{oldEndsAt, time}} → {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
    weekRepriced: '{{startsAt, dateAndTime}}: {{oldPriceTetri, price}} → {{priceTetri, price}}',
    weeksOverpaid: 'Prepaid weeks now cost less. To return: {{amountTetri, price}}',
    weekReassigned: '{{startsAt, dateAndTime}}: goes to {{name}}',
  },
  messages: {
    bookings: {
      seriesChangedByClub: {
        title: 'The club changed your weekly booking',
        body: '{{clubName}}. {{weekCount}} weeks have changed. The first is now: {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
      },
      seriesCancelledOnRequestWithFee: {
        title: 'Cancelled at your request',
        body: '{{clubName}}, {{startsAt, dateAndTime}} and all the following weeks. Late cancellation fee: {{feeTetri, price}}.',
      },
    },
  },
  series: {
    title: 'Weekly booking',
    weeks: 'Weeks',
    total: 'Total',
    conflicts: {
      taken: 'Taken',
      closed: 'Closed',
    },
    scope: {
      label: 'Which weeks',
      single: 'This week',
      following: 'This and later weeks',
      later: 'Later weeks',
    },
    change_one: 'Change {{count}} week',
    change_other: 'Change {{count}} weeks',
    confirmChange: 'Change these weeks?',
    unchanged: 'Choose another court, time or duration',
    priceHint: "Leave it empty to keep each week's price.",
    pay: 'Pay for several weeks',
    extend: 'Add weeks',
    cancelLater: 'Cancel later weeks',
  },
};
