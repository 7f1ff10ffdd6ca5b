import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/bookingMoves.ts';

export default {
  bookingMoves: {
    current:
      'Зараз: {{startsAt, dateAndTime}}–{{endsAt, time}}, {{courtName}}, {{priceTetri, price}}',
    confirmTitle: 'Перенести бронювання?',
    confirm: 'Перенести за {{priceTetri, price}}',
    sameSlot: 'Цей час у вас уже заброньовано',
    lastMove: 'Це бронювання можна перенести востаннє.',
    done: 'Бронювання перенесено',
    openBooking: 'Відкрити бронювання',
  },
  effects: {
    bookingRepriced: 'Ціна змінюється з {{oldPriceTetri, price}} на {{priceTetri, price}}',
    differenceDue: 'Залишиться сплатити {{dueTetri, price}}',
    moneyReturnedAfterEnd: '$t(orders.pendingReturn.{{route}}) після гри: {{amountTetri, price}}',
    shareExcessReturned: 'Іншим гравцям повернеться все, що перевищує їхню нову частку',
    freeCancellationMoved: 'Строк безкоштовного скасування закінчиться: {{deadline, dateAndTime}}',
    freeCancellationLost:
      'Новий час надто близько: безкоштовно скасувати чи знову перенести бронювання буде неможливо',
  },
  errors: {
    booking_made_by_club: 'Це бронювання оформив клуб. Попросіть клуб перенести його.',
    move_deadline_passed:
      'Строк безкоштовного скасування минув, тому перенести бронювання може лише клуб.',
    move_limit_reached:
      'Ви вичерпали ліміт перенесень одного бронювання ({{limit}}). Попросіть клуб перенести його.',
  },
} satisfies Translation<typeof english>;
