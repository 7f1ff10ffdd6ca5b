import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/bookingMoves.ts';

export default {
  bookingMoves: {
    current:
      'ახლა: {{startsAt, dateAndTime}}–{{endsAt, time}}, {{courtName}}, {{priceTetri, price}}',
    confirmTitle: 'გადავიტანოთ ჯავშანი?',
    confirm: 'გადატანა: {{priceTetri, price}}',
    sameSlot: 'ეს დრო უკვე დაჯავშნილი გაქვთ',
    lastMove: 'ამ ჯავშნის გადატანა ბოლოჯერ შეგიძლიათ.',
    done: 'ჯავშანი გადატანილია',
    openBooking: 'ჯავშნის გახსნა',
  },
  effects: {
    bookingRepriced: 'ფასი იცვლება: {{oldPriceTetri, price}} → {{priceTetri, price}}',
    differenceDue: 'გადასახდელი დარჩება {{dueTetri, price}}',
    moneyReturnedAfterEnd:
      '$t(orders.pendingReturn.{{route}}) თამაშის შემდეგ: {{amountTetri, price}}',
    shareExcessReturned: 'სხვა მოთამაშეებს ახალ წილზე მეტად გადახდილი დაუბრუნდებათ',
    freeCancellationMoved: 'უფასო გაუქმების ბოლო ვადა იქნება {{deadline, dateAndTime}}',
    freeCancellationLost: 'ახალი დრო ახლოსაა: ჯავშანს უფასოდ ვეღარ გააუქმებთ და ვეღარც გადაიტანთ',
  },
  errors: {
    booking_made_by_club: 'ეს ჯავშანი კლუბმა გააკეთა. გადატანა კლუბს სთხოვეთ.',
    move_deadline_passed:
      'უფასო გაუქმების ვადა ამოიწურა, ამიტომ ჯავშნის გადატანა მხოლოდ კლუბს შეუძლია.',
    move_limit_reached:
      'ერთი ჯავშნის გადატანების ლიმიტი ({{limit}}) ამოწურეთ. გადატანა კლუბს სთხოვეთ.',
  },
} satisfies Translation<typeof english>;
