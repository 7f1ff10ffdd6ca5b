export default {
  errors: {
    banned_from_club: "This club doesn't accept your bookings. Please contact the club.",
    customer_banned:
      "This number is banned at the club. A manager can remove the ban on the customer's page.",
    customer_has_no_phone: 'A ban needs a phone number. Add one first.',
    customer_phone_taken: 'Another customer has this number. A manager can merge the two.',
    customer_has_payments: 'This customer has payments, so only a manager can change the number.',
    customers_both_linked:
      "These two customers have separate accounts in the app, so they can't be merged.",
    order_has_payments:
      "This booking has payments, so it can't go to another customer. Edit or merge the customer instead.",
  },
  messages: {
    bookings: {
      linkRequested: {
        title: 'Is this your booking?',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    clubs: {
      wrongNumber: {
        title: "A customer's phone number was wrong",
        body: "{{clubName}}, {{startsAt, dateAndTime}}. The number's owner says that this booking isn't theirs, so the number was removed.",
      },
    },
  },
};
