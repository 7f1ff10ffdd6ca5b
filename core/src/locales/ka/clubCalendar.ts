import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubCalendar.ts';

export default {
  errors: {
    external_club_has_no_calendar:
      'ეს კლუბი ჯავშნებს აპის გარეთ იღებს, ამიტომ აქ კალენდარი არ აქვს.',
    booking_court_archived: 'ეს კორტი დაარქივებულია და ახალ ჯავშნებს არ იღებს.',
    booking_not_confirmed: 'ეს ჯავშანი გაუქმებულია ან ჯერ ბარათით გადახდას ელოდება.',
    booking_not_started: 'ეს ჯავშანი ჯერ არ დაწყებულა.',
    booking_sport_mismatch: 'აირჩიეთ იმავე სპორტის კორტი.',
    booking_price_required:
      'ეს დრო სამუშაო საათების გარეთაა ან ფასი არ აქვს. დასაჯავშნად მიუთითეთ ფასი.',
    booking_price_below_card_payment:
      'ფასი ბარათით გადახდილზე ({{cardPaidTetri, price}}) ნაკლები ვერ იქნება.',
    series_conflict: 'ზოგიერთი კვირა დაკავებულია. არაფერი დაჯავშნილა.',
    desk_payment_exceeds_due: 'გადასახდელია მხოლოდ {{maxTetri, price}}.',
    desk_return_exceeds_paid: 'კლუბში გადახდილია მხოლოდ {{maxTetri, price}}.',
    block_span_invalid:
      'ბლოკი დაწყების შემდეგ უნდა დასრულდეს და მაქსიმუმ {{maxDays}} დღე გაგრძელდეს.',
  },
  adminActions: {
    calendarChanged: 'შეცვალა კლუბის კალენდარი',
  },
  messages: {
    bookings: {
      bookedByClub: {
        title: 'კლუბმა კორტი დაგიჯავშნათ',
        body: '{{clubName}}, {{courtName}}, {{startsAt, dateAndTime}}',
      },
      seriesBookedByClub: {
        title: 'კლუბმა ყოველკვირეული კორტი დაგიჯავშნათ',
        body: '{{clubName}}, {{courtName}}. პირველი თამაში: {{startsAt, dateAndTime}}',
      },
      movedByClub: {
        title: 'კლუბმა თქვენი ჯავშანი გადაიტანა',
        body: '{{clubName}}. ახლა: {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
      },
      changedByClub: {
        title: 'კლუბმა თქვენი ჯავშანი შეცვალა',
        body: '{{clubName}}. ახლა: {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
      },
      markedNoShow: {
        title: 'კლუბმა თქვენი ჯავშანი გაცდენილად მონიშნა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. თუ ითამაშეთ, აცნობეთ კლუბს.',
      },
      seriesCancelledByClub: {
        title: 'კლუბმა თქვენი ყოველკვირეული ჯავშანი გააუქმა',
        body: '{{clubName}}, {{startsAt, dateAndTime}} და ყველა მომდევნო კვირა',
      },
    },
  },
} satisfies Translation<typeof english>;
