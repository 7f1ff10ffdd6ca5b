import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/bookings.ts';

export default {
  bookings: {
    title: 'Бронирование',
    mine: 'Мои брони',
    confirmTitle: 'Подтверждение брони',
    bookFor: 'Забронировать за {{priceTetri, price}}',
    unavailable: 'Недоступно',
    slotUnavailable: 'Это время недоступно. Выберите другое.',
    alternatives: 'Ближайшее свободное время',
    searchOtherClubs: 'Искать в других клубах',
    freeCancellationUntil: 'Бесплатная отмена до {{deadline, dateAndTime}}.',
    freeCancellationEnded: 'Срок бесплатной отмены истёк.',
    graceOnly:
      'До начала меньше {{hours}} ч. Бесплатно отменить можно в течение {{minutes}} минут после бронирования.',
    confirmed: 'Корт забронирован',
    finishBooking: 'Завершите бронирование',
    statuses: {
      held: 'Ожидает оплаты',
      cancelled: 'Отменено',
      completed: 'Завершено',
      requested: 'Ожидает ответа',
      no_show: 'Неявка',
    },
    cancellationReasons: {
      player: 'Вы отменили эту бронь.',
      club: 'Клуб отменил эту бронь.',
      hold_expired: 'Оплата не поступила за 10 минут.',
      hold_replaced: 'Вместо неё вы оформили другую бронь.',
      payment_failed: 'Оплата картой не прошла.',
    },
    shareText: '{{venue}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    addToCalendar: 'Добавить в календарь',
    bookAgain: 'Забронировать снова',
    openClub: 'Другое время в этом клубе',
    cancel: 'Отменить бронь',
    cancelTitle: 'Отменить бронь?',
    keep: 'Оставить бронь',
    periods: {
      upcoming: 'Предстоящие',
      past: 'История',
    },
    empty: {
      upcoming: 'Предстоящих броней нет',
      past: 'Прошлых броней нет',
    },
    findCourt: 'Найти корт',
    linkRequest: {
      title: 'Это ваша бронь?',
      accept: 'Это моя',
      reject: 'Не моя',
      rejectTitle: 'Это не ваша бронь?',
      rejectOutcome:
        'Мы удалим из неё ваш номер и сообщим об ошибке тому, кто его указал. Сама бронь не отменится.',
    },
  },
  errors: {
    cancellation_terms_changed: 'Клуб только что изменил условия отмены. Бронь не создана.',
    booking_started: 'Время этой брони уже наступило.',
    booking_in_tournament: 'Эта бронь занята турниром. Сначала отмените турнир.',
  },
  messages: {
    bookings: {
      cancelledByClub: {
        title: 'Клуб отменил вашу бронь',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledWithRefund: {
        title: 'Клуб отменил вашу бронь',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Мы вернём {{refundTetri, price}} на карту.',
      },
      latePaymentRefunded: {
        title: 'Оплата пришла слишком поздно',
        body: 'Бронь не создана: {{clubName}}, {{startsAt, dateAndTime}}. Мы вернём {{refundTetri, price}} на карту.',
      },
      latePaymentConfirmed: {
        title: 'Оплата получена, корт забронирован',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    reminders: {
      booking: {
        title: 'Игра в {{startsAt, time}}',
        body: '{{clubName}}, {{courtName}}',
      },
    },
  },
} satisfies Translation<typeof english>;
