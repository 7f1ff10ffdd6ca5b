import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/bookingMoves.ts';

export default {
  bookingMoves: {
    current:
      'Сейчас: {{startsAt, dateAndTime}}–{{endsAt, time}}, {{courtName}}, {{priceTetri, price}}',
    confirmTitle: 'Перенести бронь?',
    confirm: 'Перенести за {{priceTetri, price}}',
    sameSlot: 'Это время у вас уже забронировано',
    lastMove: 'Эту бронь можно перенести в последний раз.',
    done: 'Бронь перенесена',
    openBooking: 'Открыть бронь',
  },
  effects: {
    bookingRepriced: 'Цена меняется с {{oldPriceTetri, price}} на {{priceTetri, price}}',
    differenceDue: 'Останется заплатить {{dueTetri, price}}',
    moneyReturnedAfterEnd: '$t(orders.pendingReturn.{{route}}) после игры: {{amountTetri, price}}',
    shareExcessReturned: 'Остальным игрокам вернётся всё, что превышает их новую долю',
    freeCancellationMoved: 'Срок бесплатной отмены закончится: {{deadline, dateAndTime}}',
    freeCancellationLost:
      'Новое время слишком близко: бесплатно отменить или снова перенести бронь будет нельзя',
  },
  errors: {
    booking_made_by_club: 'Эту бронь оформил клуб. Попросите клуб перенести её.',
    move_deadline_passed:
      'Срок бесплатной отмены прошёл, поэтому перенести бронь может только клуб.',
    move_limit_reached:
      'Вы исчерпали лимит переносов одной брони ({{limit}}). Попросите клуб перенести её.',
  },
} satisfies Translation<typeof english>;
