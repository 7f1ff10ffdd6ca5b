import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/payments.ts';

export default {
  payments: {
    title: 'Оплата',
    methods: {
      cash: 'Оплата в клубі',
      card: 'Карткою',
    },
    payCoach: 'Заплатити тренеру',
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
    payAtClub: 'Сплатити в клубі',
    tryAgain: 'Спробувати ще раз',
    openCheckout: 'Відкрити сторінку оплати',
    declined: 'Оплата карткою не пройшла',
    declinedHint: 'Кошти не списано.',
    checking: 'Перевіряємо оплату',
    checkingHint: 'Якщо ви вже сплатили, платіж з’явиться тут, щойно банк його підтвердить.',
    notPaid: 'Оплати не було',
    courtCosts: 'Оплата кортів',
    tournamentCourts: 'Корти, заброньовані для турніру',
  },
  errors: {
    price_changed: 'Ціна змінилася: {{priceTetri, price}}. Бронювання не створено.',
    card_payments_disabled: 'Оплату карткою не підключено. Сплатіть у клубі.',
    card_payment_unavailable: 'Банк не відповідає. Повторіть або сплатіть у клубі.',
  },
} satisfies Translation<typeof english>;
