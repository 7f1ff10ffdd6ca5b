export default {
  shares: {
    title: 'Shares',
    unpaid: '{{amountTetri, price}} unpaid',
    paidMeDirectly: 'Paid me directly',
    paidDirectly: 'Paid to the booker',
    ownFreeSeat: 'You owe if nobody joins',
    freeSeat: 'The booker owes if nobody joins',
    retained: 'Left late. Goes back when a new player pays',
    returned: 'Share returned',
    payHint: 'You can also pay at the club.',
    payBookerHint: "If you haven't paid at the club, pay your share to whoever booked the court.",
    prepaidHint:
      'You have paid for the court. What the others pay the club comes back to you when the game ends.',
    leaveUntil: 'You can leave with your share until {{deadline, dateAndTime}}.',
    leaveLate: 'If you leave, a paid share comes back only when a new player pays theirs.',
    reminderLine: 'Your share of the court is unpaid: {{amountTetri, price}}',
    changeLine: 'A share is now {{amountTetri, price}}.',
    moveLine:
      'A share is now {{amountTetri, price}}. You can leave with yours within 24 hours, before the start.',
    desk: {
      title: 'Payers',
      dueShare: 'Due: share',
      dueRest: 'Due: the rest of the booking',
      dueFromBooker: "Included in the booker's amount",
      covered: 'Covered by the booker',
      toReturn: '{{amountTetri, price}} to return to other players',
      choosePayers: 'Choose who pays',
    },
  },
  effects: {
    shareReturned: 'Returns the share of {{name}}: {{amountTetri, price}}',
    guestShareReturned: "The club returns a guest's share in person: {{amountTetri, price}}",
    ownShareReturned:
      'The share is returned. $t(orders.pendingReturn.{{route}}): {{amountTetri, price}}',
    shareRetained:
      'Free cancellation has ended. The share of {{amountTetri, price}} comes back only when a new player pays theirs',
  },
  errors: {
    share_not_payable:
      'The club can no longer take this share. It is paid to whoever booked the court.',
    share_already_paid: 'This share has already been paid, so nothing was recorded.',
  },
  messages: {
    matches: {
      sharePaid: {
        title: '{{actorName}} paid their share',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      shareChanged: {
        title: 'The club changed the price of the court',
        body: '{{clubName}}, {{startsAt, dateAndTime}}\nA share is now {{amountTetri, price}}.',
      },
      shareMarkedPaid: {
        title: 'Your share is marked as paid',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      shareMarkedUnpaid: {
        title: 'Your share is no longer marked as paid',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      shareReturned: {
        title: 'You get money back from your share',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
};
