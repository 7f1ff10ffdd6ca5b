import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubCalendar.ts';

export default {
  errors: {
    external_club_has_no_calendar:
      'Этот клуб принимает бронирования вне приложения, поэтому календаря здесь нет.',
    booking_court_archived: 'Этот корт в архиве и не принимает новые бронирования.',
    booking_not_confirmed: 'Бронирование отменено или ещё ждёт оплаты картой.',
    booking_not_started: 'Это бронирование ещё не началось.',
    booking_sport_mismatch: 'Выберите корт для того же вида спорта.',
    booking_price_required:
      'Это время вне часов работы или без цены. Укажите цену, чтобы всё равно забронировать.',
    booking_price_below_card_payment:
      'Цена не может быть ниже оплаченных картой {{cardPaidTetri, price}}.',
    series_conflict: 'Некоторые недели заняты. Ничего не забронировано.',
    desk_payment_exceeds_due: 'К оплате только {{maxTetri, price}}.',
    desk_return_exceeds_paid: 'В клубе оплачено только {{maxTetri, price}}.',
    block_span_invalid:
      'Блокировка должна заканчиваться после начала и длиться не более {{maxDays}} дней.',
  },
  adminActions: {
    calendarChanged: 'Изменён календарь клуба',
  },
  messages: {
    bookings: {
      bookedByClub: {
        title: 'Клуб забронировал вам корт',
        body: '{{clubName}}, {{courtName}}, {{startsAt, dateAndTime}}',
      },
      seriesBookedByClub: {
        title: 'Клуб забронировал вам корт на каждую неделю',
        body: '{{clubName}}, {{courtName}}. Первая игра: {{startsAt, dateAndTime}}',
      },
      movedByClub: {
        title: 'Клуб перенёс ваше бронирование',
        body: '{{clubName}}. Теперь: {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
      },
      changedByClub: {
        title: 'Клуб изменил ваше бронирование',
        body: '{{clubName}}. Теперь: {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
      },
      markedNoShow: {
        title: 'Клуб отметил неявку',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Если вы играли, сообщите клубу.',
      },
      seriesCancelledByClub: {
        title: 'Клуб отменил ваше еженедельное бронирование',
        body: '{{clubName}}, {{startsAt, dateAndTime}} и все следующие недели',
      },
    },
  },
} satisfies Translation<typeof english>;
