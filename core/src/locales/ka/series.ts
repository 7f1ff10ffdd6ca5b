import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/series.ts';

export default {
  errors: {
    series_ended: 'ამ ყოველკვირეულ ჯავშანს მომდევნო კვირები აღარ აქვს.',
    series_too_long: 'ყოველკვირეულ ჯავშანს წინ მაქსიმუმ {{maxWeeks}} კვირა შეიძლება ჰქონდეს.',
  },
  effects: {
    weekMoved:
      '{{oldCourtName}}, {{oldStartsAt, dateAndTime}}–{{oldEndsAt, time}} → {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
    weekRepriced: '{{startsAt, dateAndTime}}: {{oldPriceTetri, price}} → {{priceTetri, price}}',
    weeksOverpaid: 'წინასწარ გადახდილი კვირები გაიაფდა. დასაბრუნებელია: {{amountTetri, price}}',
    weekReassigned: '{{startsAt, dateAndTime}}: ახალი კლიენტია {{name}}',
  },
  messages: {
    bookings: {
      seriesChangedByClub: {
        title: 'კლუბმა თქვენი ყოველკვირეული ჯავშანი შეცვალა',
        body: '{{clubName}}. შეიცვალა {{weekCount}} კვირა. პირველი ახლა: {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
      },
      seriesCancelledOnRequestWithFee: {
        title: 'გაუქმდა თქვენი მოთხოვნით',
        body: '{{clubName}}, {{startsAt, dateAndTime}} და ყველა მომდევნო კვირა. გვიანი გაუქმების საფასური: {{feeTetri, price}}.',
      },
    },
  },
  series: {
    title: 'ყოველკვირეული ჯავშანი',
    weeks: 'კვირები',
    total: 'სულ',
    conflicts: {
      taken: 'დაკავებულია',
      closed: 'დაკეტილია',
    },
    scope: {
      label: 'რომელი კვირები',
      single: 'ეს კვირა',
      following: 'ეს და მომდევნო',
      later: 'მომდევნო კვირები',
    },
    change_one: '{{count}} კვირის შეცვლა',
    change_other: '{{count}} კვირის შეცვლა',
    confirmChange: 'შეიცვალოს ეს კვირები?',
    unchanged: 'აირჩიეთ სხვა კორტი, დრო ან ხანგრძლივობა',
    priceHint: 'დატოვეთ ცარიელი, რომ თითოეული კვირის ფასი არ შეიცვალოს.',
    pay: 'რამდენიმე კვირის გადახდა',
    extend: 'კვირების დამატება',
    cancelLater: 'მომდევნო კვირების გაუქმება',
  },
} satisfies Translation<typeof english>;
