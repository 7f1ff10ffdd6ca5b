import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/bookings.ts';

export default {
  bookings: {
    title: 'Бронювання',
    mine: 'Мої бронювання',
    confirmTitle: 'Підтвердження бронювання',
    bookFor: 'Забронювати за {{priceTetri, price}}',
    unavailable: 'Недоступно',
    slotUnavailable: 'Цей час недоступний. Виберіть інший.',
    alternatives: 'Найближчий вільний час',
    searchOtherClubs: 'Шукати в інших клубах',
    freeCancellationUntil: 'Безкоштовне скасування до {{deadline, dateAndTime}}.',
    freeCancellationEnded: 'Термін безкоштовного скасування минув.',
    graceOnly:
      'До початку менше ніж {{hours}} год. Безкоштовно скасувати можна протягом {{minutes}} хвилин після бронювання.',
    confirmed: 'Корт заброньовано',
    finishBooking: 'Завершіть бронювання',
    statuses: {
      held: 'Очікує на оплату',
      cancelled: 'Скасовано',
      completed: 'Завершено',
      requested: 'Очікує на відповідь',
      no_show: 'Неявка',
    },
    cancellationReasons: {
      player: 'Ви скасували це бронювання.',
      club: 'Клуб скасував це бронювання.',
      hold_expired: 'Оплата не надійшла за 10 хвилин.',
      hold_replaced: 'Натомість ви оформили інше бронювання.',
      payment_failed: 'Оплата карткою не пройшла.',
    },
    shareText: '{{venue}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    addToCalendar: 'Додати до календаря',
    bookAgain: 'Забронювати знову',
    openClub: 'Інший час у цьому клубі',
    cancel: 'Скасувати бронювання',
    cancelTitle: 'Скасувати бронювання?',
    keep: 'Залишити бронювання',
    periods: {
      upcoming: 'Майбутні',
      past: 'Історія',
    },
    empty: {
      upcoming: 'Майбутніх бронювань немає',
      past: 'Минулих бронювань немає',
    },
    findCourt: 'Знайти корт',
    linkRequest: {
      title: 'Це ваше бронювання?',
      accept: 'Це моє',
      reject: 'Не моє',
      rejectTitle: 'Це не ваше бронювання?',
      rejectOutcome:
        'Ми видалимо з нього ваш номер і повідомимо про помилку тому, хто його вказав. Саме бронювання не скасується.',
    },
  },
  errors: {
    cancellation_terms_changed: 'Клуб щойно змінив умови скасування. Бронювання не створено.',
    booking_started: 'Час цього бронювання вже настав.',
    booking_in_tournament: 'Це бронювання зайняте турніром. Спочатку скасуйте турнір.',
  },
  messages: {
    bookings: {
      cancelledByClub: {
        title: 'Клуб скасував ваше бронювання',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledWithRefund: {
        title: 'Клуб скасував ваше бронювання',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Ми повернемо {{refundTetri, price}} на картку.',
      },
      latePaymentRefunded: {
        title: 'Оплата надійшла запізно',
        body: 'Бронювання не створено: {{clubName}}, {{startsAt, dateAndTime}}. Ми повернемо {{refundTetri, price}} на картку.',
      },
      latePaymentConfirmed: {
        title: 'Оплату отримано, корт заброньовано',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    reminders: {
      booking: {
        title: 'Гра о {{startsAt, time}}',
        body: '{{clubName}}, {{courtName}}',
      },
    },
  },
} satisfies Translation<typeof english>;
