import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/payments.ts';

export default {
  payments: {
    title: 'Оплата',
    methods: {
      cash: 'Оплата в клубі',
      card: 'Карткою',
    },
    dueAtClub: 'До сплати в клубі',
    payByCard: 'Сплатити {{priceTetri, price}} карткою',
    heldFor: 'На оплату лишилося {{time}}',
    holdHint: 'Сплатіть до кінця відліку, інакше бронювання буде скасовано.',
    statuses: {
      pending: 'Очікує на оплату',
      paid: 'Сплачено карткою',
      failed: 'Не списано',
      refund_pending: 'Повертаємо кошти',
      refunded: 'Повернено',
    },
    returnTitle: 'Поверніться до застосунку',
    returnMessage: 'Цю сторінку можна закрити. Результат оплати з’явиться в застосунку.',
    openApp: 'Відкрити застосунок',
  },
  errors: {
    price_changed: 'Ціна змінилася: {{priceTetri, price}}. Бронювання не створено.',
    card_payments_disabled: 'Оплату карткою не підключено. Сплатіть у клубі.',
    card_payment_unavailable: 'Оплата карткою зараз недоступна. Повторіть або сплатіть у клубі.',
  },
} satisfies Translation<typeof english>;
