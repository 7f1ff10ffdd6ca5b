import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubCalendar.ts';

export default {
  errors: {
    external_club_has_no_calendar:
      'Цей клуб приймає бронювання поза застосунком, тому календаря тут немає.',
    booking_court_archived: 'Цей корт в архіві й не приймає нових бронювань.',
    booking_not_confirmed: 'Бронювання скасовано або ще чекає на оплату карткою.',
    booking_not_started: 'Це бронювання ще не почалося.',
    booking_sport_mismatch: 'Оберіть корт для того самого виду спорту.',
    booking_price_required:
      'Цей час поза годинами роботи або без ціни. Вкажіть ціну, щоб усе одно забронювати.',
    booking_price_below_card_payment:
      'Ціна не може бути нижчою за сплачені карткою {{cardPaidTetri, price}}.',
    series_conflict: 'Деякі тижні зайняті. Нічого не заброньовано.',
    desk_payment_exceeds_due: 'До сплати лише {{maxTetri, price}}.',
    desk_return_exceeds_paid: 'У клубі сплачено лише {{maxTetri, price}}.',
    block_span_invalid:
      'Блокування має закінчуватися після початку й тривати не більше {{maxDays}} днів.',
  },
  adminActions: {
    calendarChanged: 'Змінено календар клубу',
  },
  messages: {
    bookings: {
      bookedByClub: {
        title: 'Клуб забронював вам корт',
        body: '{{clubName}}, {{courtName}}, {{startsAt, dateAndTime}}',
      },
      seriesBookedByClub: {
        title: 'Клуб забронював вам корт на кожен тиждень',
        body: '{{clubName}}, {{courtName}}. Перша гра: {{startsAt, dateAndTime}}',
      },
      movedByClub: {
        title: 'Клуб переніс ваше бронювання',
        body: '{{clubName}}. Тепер: {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
      },
      changedByClub: {
        title: 'Клуб змінив ваше бронювання',
        body: '{{clubName}}. Тепер: {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
      },
      markedNoShow: {
        title: 'Клуб позначив неявку',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Якщо ви грали, повідомте клуб.',
      },
      seriesCancelledByClub: {
        title: 'Клуб скасував ваше щотижневе бронювання',
        body: '{{clubName}}, {{startsAt, dateAndTime}} і всі наступні тижні',
      },
    },
  },
} satisfies Translation<typeof english>;
