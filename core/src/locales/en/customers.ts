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
    nothing_to_write_off:
      'The club is owed nothing here. Only the coach can write off their part of a lesson.',
  },
  effects: {
    debtsWrittenOff:
      'Writes off {{amountTetri, price}}. Bookings: {{orderCount}}, customers: {{customerCount}}',
    coachDebtWrittenOff: 'Writes off {{amountTetri, price}}',
    coachDebtKept: "The coaches' {{amountTetri, price}} stays unpaid",
  },
  messages: {
    bookings: {
      debtWrittenOff: {
        title: "You don't need to pay {{amountTetri, price}}",
        body: '{{clubName}} no longer asks for it, for games up to {{startsAt, date}}.',
      },
      coachDebtWrittenOff: {
        title: 'Your coach wrote off {{amountTetri, price}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      writeOffReversed: {
        title: '{{amountTetri, price}} is due again',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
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
  debts: {
    collect: 'Collect',
    collectAmount: 'Collect {{amountTetri, price}}',
    dates: 'No full payment is recorded for {{dates}}',
    writeOff: 'Write off',
    writtenOff: 'Written off',
    writeOffTitle: 'Write off the debt: {{name}}',
    writeOffHint:
      "The club stops asking for this money, and it doesn't count as revenue. You can undo it on each booking.",
    writeOffCoachPart: 'Write off your part',
    coachWriteOffHint:
      'The student no longer owes it, and you can undo this. Only the club can write off its court.',
    writeOffOld: 'Write off old debts',
    beforeDate: 'Games before',
    reverseWriteOff: 'Undo the write-off',
  },
  customers: {
    title: 'Customers',
    search: 'Find a customer',
    searchPlaceholder: 'Name or phone',
    filters: {
      all: 'All',
      owing: 'Owing',
      owed: 'Owed',
      withCredit: 'With credit',
      absent: 'Not seen for {{dayCount}} days',
      overpaid: 'Money to return',
      cancelledLate: 'Late cancellations',
      banned: 'Banned',
    },
    empty: {
      cancelledLate: {
        title: 'No late cancellations',
        hint: 'Those of the last 30 days appear here, with their fees.',
      },
      all: {
        title: 'No customers yet',
        hint: 'Add a booking in the calendar, and its customer appears here.',
      },
      search: {
        title: 'No customers found',
        hint: 'Try part of the name, or the last digits of the number.',
      },
      withCredit: {
        title: 'Nobody has credit',
        hint: "Sell credit on a customer's page.",
      },
      absent: {
        title: 'Everyone has been in lately',
        hint: 'Customers who have stopped coming appear here.',
      },
      owing: {
        title: 'Nobody owes anything',
        hint: 'Games that end unpaid, and unpaid fees, appear here.',
      },
      owed: {
        title: 'Nothing to return',
        hint: 'A paid game that is cancelled or shortened stays here until its money is returned.',
      },
      banned: {
        title: 'Nobody is banned',
        hint: 'To ban a customer, open their page.',
      },
    },
    open: "Customer's page",
    openInCalendar: 'Open in the calendar',
    suggestions: 'Matching customers',
    phoneOwner: 'This number belongs to {{name}}',
    existing: 'Existing customer',
    deleted: 'Deleted customer {{reference}}',
    deletedHint:
      'This customer deleted their account. They were shown the same reference for any money that was left to settle.',
    noPhone: 'No phone number',
    linked: 'Linked to the app',
    unlinked: 'Not linked to the app',
    unlinkWarning:
      'Another number unlinks this customer from their account in the app. They will no longer see, or get messages about, the bookings that you make for them.',
    lastVisit: 'Last visit',
    coachStudents: 'Lessons that coaches entered',
    book: 'Book',
    newCustomer: 'New customer',
    money: 'Money',
    charged: 'Charged',
    paid: 'Paid',
    visits: 'Visits',
    visitCount_one: '{{count}} visit',
    visitCount_other: '{{count}} visits',
    noShows: 'No-shows',
    noShowCount_one: '{{count}} no-show',
    noShowCount_other: '{{count}} no-shows',
    owes: 'Owes {{amountTetri, price}}',
    comingOrders: 'Upcoming bookings',
    pastOrders: 'Past bookings',
    orderDate: 'For {{date}}',
    noOrders: 'No bookings yet.',
    trusted: 'Trusted',
    trustedHint: "Your limits on unpaid bookings and tournaments don't apply.",
    banned: 'Banned',
    ban: 'Ban from the club',
    unban: 'Lift ban',
    banMessage:
      "This number won't be able to book, take lessons or join games at your club. Their existing bookings stay.",
    unlistedBans:
      'A ban stays on its number after the customer deletes their account or gets another number. To lift such a ban, add a customer with that number.',
    banWarning: "The ban stays on the old number, and doesn't move to the new one.",
    merge: {
      title: 'Merge a duplicate',
      search: 'Find the duplicate',
      question: 'Merge these two customers?',
      kept: 'Customer to keep',
      outcome:
        '“{{name}}” is kept, with the bookings, payments and notes of both. The duplicate “{{duplicateName}}” is deleted.',
      keptPhone: 'The number {{phone}} is kept.',
      removedPhone: 'The number {{phone}} is removed.',
      trusted: 'The customer stays trusted.',
      banned: 'The customer stays banned.',
      discount: 'The larger discount is kept: {{percent}}%.',
      credit: 'The credit becomes {{creditTetri, price}}.',
      irreversible: "This can't be undone.",
      confirm: 'Merge',
    },
    add: 'Add a customer',
    customer: 'Customer',
    balance: 'Balance',
  },
};
