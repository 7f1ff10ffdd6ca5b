export default {
  orders: {
    title: 'Charges and payments',
    charges: {
      court: 'Court',
      coaching: 'Coach',
      credit: 'Credit',
      extension: 'Added time',
      shortening: 'Shortened',
      adjustment: 'Price change',
      reversal: 'Cancellation',
      no_show: 'Missed',
      cancellation_fee: 'Late cancellation fee',
      no_show_fee: 'No-show fee',
      write_off: 'Written off',
      waiver: 'Fee waived',
    },
    total: 'Total',
    due: 'To pay',
    unpaid: 'Unpaid',
    payment: {
      card: 'Paid by card',
      credit: 'Paid from credit',
      cash: 'Paid in cash',
      terminal: 'Paid by terminal',
      transfer: 'Paid by transfer',
      coach: 'Paid to the coach in cash',
    },
    return: {
      card: 'Refund to the card',
      credit: 'Returned to credit',
      cash: 'Returned in cash',
      terminal: 'Returned by terminal',
      transfer: 'Returned by transfer',
      coach: 'Returned by the coach',
    },
    reversal: 'Correction of a mistake',
    refundPending: 'On its way',
    refundAfterEnd: 'Automatically, when the game ends',
    pendingReturn: {
      card: 'Goes back to the card',
      credit: 'Goes back to credit',
      cash: 'The club returns in cash',
      terminal: 'The club returns by terminal',
      transfer: 'The club returns by transfer',
      coach: 'The coach returns in cash',
    },
    outcome: {
      noFee: 'There is no fee.',
      fee: 'The late cancellation fee is {{feeTetri, price}}.',
      kept: 'The {{keptTetri, price}} already paid is kept.',
      due: '{{dueTetri, price}} will be left to pay.',
      return: '{{label}}: {{amountTetri, price}}.',
    },
    badges: {
      due: 'To pay {{amountTetri, price}}',
      unpaid: 'Unpaid {{amountTetri, price}}',
      overpaid: 'To be returned {{amountTetri, price}}',
      paid: 'Paid',
    },
    returnInPerson: 'To be returned in person: {{amountTetri, price}}',
    payClubHint: 'You can pay at the club.',
    payCoachHint: 'You can pay the coach in cash.',
    payClubOrCoachHint: 'You can pay at the club, or pay the coach in cash.',
    lateFee: 'Cancelling late or not coming costs {{feeTetri, price}}.',
    freeWhileUnpaid: 'Cancelling costs nothing until you pay.',
  },
  effects: {
    moneyReturned: '$t(orders.pendingReturn.{{route}}): {{amountTetri, price}}',
    paymentKept: 'The {{feeTetri, price}} already paid is kept as the fee',
    amountDue: 'The student owes {{dueTetri, price}} again',
  },
  errors: {
    unpaid_limit_reached:
      "You've reached this club's limit of unpaid bookings ({{maxUnpaidBookings}}). Pay by card or cancel one.",
    free_cancellation_ended: 'Free cancellation has just ended, so nothing was cancelled.',
    booking_not_confirmed: 'This booking is cancelled or is still awaiting its card payment.',
    booking_not_started: "This booking hasn't started yet.",
    desk_payment_exceeds_due: 'Only {{maxTetri, price}} is due.',
    cancellation_fee_changed: 'Cancelling now costs {{feeTetri, price}}, so nothing was cancelled.',
    amount_due_changed: 'The amount to pay is now {{dueTetri, price}}. Nothing was charged.',
    nothing_due: 'There is nothing left to pay.',
    hold_ended: 'The time to pay has run out. Please book again.',
    order_awaits_card_payment: 'The customer is paying for this by card right now.',
    return_exceeds_overpayment: 'Only {{maxTetri, price}} is left to return this way.',
    transfer_already_reversed:
      'This entry has just been undone, so nothing was recorded. Check the payments again.',
    transfer_not_reversible:
      "This entry can't be undone. If part of the payment was returned, undo the return first.",
  },
  messages: {
    bookings: {
      cancelledOnRequest: {
        title: 'Cancelled at your request',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledOnRequestWithFee: {
        title: 'Cancelled at your request',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Late cancellation fee: {{feeTetri, price}}.',
      },
      seriesCancelledOnRequest: {
        title: 'Cancelled at your request',
        body: '{{clubName}}, {{startsAt, dateAndTime}} and all the following weeks',
      },
      paymentNotDue: {
        title: 'The amount changed while you were paying',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} goes back to your card.',
      },
      overpaymentRefunded: {
        title: 'You paid more than the final price',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} goes back to your card.',
      },
      feeWaived: {
        title: 'A fee of {{feeTetri, price}} was waived',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      feeWaivedWithRefund: {
        title: 'A fee of {{feeTetri, price}} was waived',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} goes back to your card.',
      },
      paymentCorrected: {
        title: 'A payment record was corrected',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Check what is paid and due.',
      },
    },
    lessons: {
      markedNoShow: {
        title: 'The coach marked your lesson as missed',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. If you were there, tell the coach.',
      },
      noShowRemoved: {
        title: 'Your lesson is no longer marked as missed',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
};
