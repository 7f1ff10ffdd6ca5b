import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/payments.ts';

export default {
  payments: {
    title: 'Оплата',
    methods: {
      cash: 'Оплата в клубе',
      card: 'Картой',
    },
    payCoach: 'Заплатить тренеру',
    dueAtClub: 'К оплате в клубе',
    payByCard: 'Оплатить {{priceTetri, price}} картой',
    heldFor: 'На оплату осталось {{time}}',
    holdHint: 'Оплатите до конца отсчёта, иначе бронь отменится.',
    statuses: {
      pending: 'Ожидает оплаты',
      paid: 'Оплачено картой',
      failed: 'Не списано',
      refund_pending: 'Оформляем возврат',
      refunded: 'Возвращено',
    },
    returnTitle: 'Вернитесь в приложение',
    returnMessage: 'Эту страницу можно закрыть. Результат оплаты появится в приложении.',
    openApp: 'Открыть приложение',
    payAtClub: 'Оплатить в клубе',
    tryAgain: 'Попробовать снова',
    openCheckout: 'Открыть страницу оплаты',
    declined: 'Оплата картой не прошла',
    declinedHint: 'Деньги не списаны.',
    checking: 'Проверяем оплату',
    checkingHint: 'Если вы уже оплатили, платёж появится здесь, как только банк его подтвердит.',
    notPaid: 'Оплаты не было',
    courtCosts: 'Оплата кортов',
    tournamentCourts: 'Корты, забронированные для турнира',
  },
  errors: {
    price_changed: 'Цена изменилась: {{priceTetri, price}}. Бронь не создана.',
    card_payments_disabled: 'Оплата картой не подключена. Оплатите в клубе.',
    card_payment_unavailable: 'Банк не отвечает. Повторите или оплатите в клубе.',
  },
} satisfies Translation<typeof english>;
