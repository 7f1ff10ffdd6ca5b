export default {
  payments: {
    title: 'Payment',
    methods: {
      cash: 'Pay at the club',
      card: 'Card',
    },
    dueAtClub: 'To pay at the club',
    payByCard: 'Pay {{priceTetri, price}} by card',
    heldFor: 'Held for you for {{time}}',
    holdHint: 'Pay before the time runs out, or the slot is released.',
    statuses: {
      pending: 'Awaiting payment',
      paid: 'Paid by card',
      failed: 'Not charged',
      refund_pending: 'Refund on its way',
      refunded: 'Refunded',
    },
    returnTitle: 'Return to the app',
    returnMessage: 'You can close this page. The app shows the result of your payment.',
    openApp: 'Open the app',
  },
  errors: {
    price_changed: 'The price has changed to {{priceTetri, price}}. Nothing was booked.',
    card_payments_disabled: "Card payments aren't offered. Pay at the club.",
    card_payment_unavailable: 'Card payments are unavailable right now. Retry, or pay at the club.',
  },
};
