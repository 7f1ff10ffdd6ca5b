import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/bookings.ts';

export default {
  bookings: {
    title: 'ჯავშანი',
    mine: 'ჩემი ჯავშნები',
    confirmTitle: 'ჯავშნის დადასტურება',
    bookFor: 'დაჯავშნა: {{priceTetri, price}}',
    unavailable: 'არ არის',
    slotUnavailable: 'ეს დრო თავისუფალი არ არის. აირჩიეთ სხვა.',
    alternatives: 'უახლოესი თავისუფალი დრო',
    searchOtherClubs: 'სხვა კლუბებში ძებნა',
    freeCancellationUntil: 'უფასო გაუქმების ბოლო ვადა: {{deadline, dateAndTime}}.',
    freeCancellationEnded: 'უფასო გაუქმების ვადა ამოიწურა.',
    graceOnly:
      'დაწყებამდე {{hours}} საათზე ნაკლებია. უფასოდ გაუქმება დაჯავშნიდან {{minutes}} წუთის განმავლობაში შეგიძლიათ.',
    confirmed: 'კორტი დაჯავშნილია',
    finishBooking: 'დაასრულეთ ჯავშანი',
    statuses: {
      held: 'გადახდის მოლოდინში',
      cancelled: 'გაუქმებულია',
      completed: 'დასრულებულია',
      requested: 'ელოდება დადასტურებას',
      no_show: 'გაცდენილია',
    },
    cancellationReasons: {
      player: 'ეს ჯავშანი თქვენ გააუქმეთ.',
      club: 'ეს ჯავშანი კლუბმა გააუქმა.',
      hold_expired: 'გადახდა 10 წუთში არ შესრულდა.',
      hold_replaced: 'ამის ნაცვლად სხვა ჯავშანი გააკეთეთ.',
      payment_failed: 'ბარათით გადახდა ვერ შესრულდა.',
    },
    shareText: '{{venue}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    addToCalendar: 'კალენდარში დამატება',
    bookAgain: 'ხელახლა დაჯავშნა',
    openClub: 'სხვა დრო ამ კლუბში',
    cancel: 'ჯავშნის გაუქმება',
    cancelTitle: 'გავაუქმოთ ჯავშანი?',
    keep: 'ჯავშნის შენარჩუნება',
    periods: {
      upcoming: 'მომავალი',
      past: 'ისტორია',
    },
    empty: {
      upcoming: 'მომავალი ჯავშნები არ გაქვთ',
      past: 'წარსული ჯავშნები არ გაქვთ',
    },
    findCourt: 'კორტის პოვნა',
    linkRequest: {
      title: 'ეს თქვენი ჯავშანია?',
      accept: 'ჩემია',
      reject: 'ჩემი არ არის',
      rejectTitle: 'ეს თქვენი ჯავშანი არ არის?',
      rejectOutcome:
        'თქვენი ნომერი ჯავშნიდან წაიშლება, ხოლო ვინც ის ჩაწერა, შეცდომის შესახებ შეტყობინებას მიიღებს. ჯავშანი არ გაუქმდება.',
    },
  },
  errors: {
    cancellation_terms_changed: 'კლუბმა გაუქმების პირობები ახლახან შეცვალა. ჯავშანი არ შექმნილა.',
    booking_started: 'ამ ჯავშნის დრო უკვე დადგა.',
    booking_in_tournament: 'ამ ჯავშანს ტურნირი იყენებს. ჯერ ტურნირი გააუქმეთ.',
  },
  messages: {
    bookings: {
      cancelledByClub: {
        title: 'კლუბმა თქვენი ჯავშანი გააუქმა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledWithRefund: {
        title: 'კლუბმა თქვენი ჯავშანი გააუქმა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} ბარათზე დაგიბრუნდებათ.',
      },
      latePaymentRefunded: {
        title: 'გადახდა დაგვიანდა',
        body: 'ამ გადახდით ჯავშანი არ შექმნილა: {{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} ბარათზე დაგიბრუნდებათ.',
      },
      latePaymentConfirmed: {
        title: 'გადახდა მიღებულია, კორტი დაჯავშნილია',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    reminders: {
      booking: {
        title: 'თამაში იწყება {{startsAt, time}}-ზე',
        body: '{{clubName}}, {{courtName}}',
      },
    },
  },
} satisfies Translation<typeof english>;
