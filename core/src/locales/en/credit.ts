export default {
  credit: {
    title: 'Credit',
    own: 'Credit at clubs',
    ownHint: 'Pays for courts and products here',
    ownUnconfirmed: 'To spend it in the app, ask the club to confirm your account',
    balance: '{{creditTetri, price}} credit',
    none: 'No credit.',
    available: 'You have {{creditTetri, price}}',
    tooLow: 'You have {{creditTetri, price}}. Book first, then pay that part from it.',
    pay: 'Pay {{amountTetri, price}} from credit',
    returned: 'Returned to your credit: {{amountTetri, price}}',
    sell: 'Sell credit',
    package: 'Pay {{amountTetri, price}}, get {{creditTetri, price}}',
    bonus: '{{bonusTetri, price}} bonus',
    noBonus: 'No bonus',
    current: 'Credit now',
    afterSale: 'After this sale',
    sold: '{{creditTetri, price}} of credit added',
    entries: {
      purchase: 'Bought',
      bonus: 'Bonus',
      spending: 'Spent',
      return: 'Returned',
      correction: 'Correction',
      cancelled_purchase: 'Purchase cancelled',
      import: 'Opening balance',
    },
    correction: {
      action: 'Correct',
      title: 'Correct the credit',
      balance: 'Correct balance',
      submit: 'Set the credit to {{creditTetri, price}}',
      unchanged: 'Enter another balance',
      hint: 'No money moves, and your revenue stays the same. To give money back, open the purchase and cancel it.',
    },
    link: {
      message:
        'This credit was bought before the customer linked the app, so it pays only at the desk. Check with them that {{phone}} is their number.',
      confirm: 'Allow spending in the app',
    },
  },
  effects: {
    creditWithdrawn: "Takes {{amountTetri, price}} off the customer's credit",
    creditUnlinked:
      "The customer's {{creditTetri, price}} of credit leaves their account in the app, and stays at the desk",
  },
  errors: {
    insufficient_credit: 'Only {{creditTetri, price}} of credit is available.',
    credit_exceeds_club_charges: "Credit pays only the club's part, which is {{maxTetri, price}}.",
    credit_package_changed: 'This pack has just changed. Choose one again.',
    purchased_credit_spent:
      "This purchase gave {{amountTetri, price}} of credit and only {{creditTetri, price}} is left, so it can't be undone.",
    purchase_needs_manager:
      'Only a manager can undo a credit purchase. You can correct its payment method.',
    customer_not_linked: "This customer isn't linked to the app.",
  },
  messages: {
    bookings: {
      creditAdded: {
        title: 'Credit added',
        body: '{{clubName}}. New balance: {{creditTetri, price}}.',
      },
      creditSpent: {
        title: 'The club took a payment from your credit',
        body: '{{clubName}}. New balance: {{creditTetri, price}}.',
      },
      creditCorrected: {
        title: 'The club corrected your credit',
        body: '{{clubName}}. New balance: {{creditTetri, price}}.',
      },
      creditConfirmed: {
        title: 'You can now spend your credit in the app',
        body: '{{clubName}}, {{creditTetri, price}}',
      },
      overpaymentCredited: {
        title: 'You paid more than the final price',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
};
