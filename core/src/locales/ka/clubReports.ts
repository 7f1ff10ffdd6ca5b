import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubReports.ts';

export default {
  clubReport: {
    title: 'ანგარიშები',
    period: 'პერიოდი',
    periods: {
      last7Days: 'ბოლო 7 დღე',
      last30Days: 'ბოლო 30 დღე',
      next30Days: 'შემდეგი 30 დღე',
      thisMonth: 'ეს თვე',
      lastMonth: 'წინა თვე',
      lastYear: 'ბოლო 12 თვე',
    },
    presets: {
      last7Days: '7 დღე',
      last30Days: '30 დღე',
      monthToDate: 'თვე',
    },
    show: 'ანგარიშის ჩვენება',
    comparedWith: 'შედარების პერიოდი: {{period}}',
    previousPeriod: 'წინა პერიოდი',
    was: 'იყო {{value}}',
    hours: '{{hours}} სთ',
    bookedHours: '{{booked}} / {{available}} სთ',
    unpaid: 'ვალები',
    creditOutstanding: 'დეპოზიტის ნაშთი',
    customersNow_one: 'ამჟამად {{count}} კლიენტი',
    customersNow_other: 'ამჟამად {{count}} კლიენტი',
    occupancyByHour: 'დატვირთვა საათების მიხედვით',
    byMethod: 'გადახდის მეთოდით',
    bySource: 'წყაროს მიხედვით',
    byKind: 'შეკვეთის ტიპით',
    sources: {
      courts: 'კორტები',
      credit: 'დეპოზიტები',
      products: 'პროდუქტები',
      fees: 'ჯარიმები',
    },
    charged: 'დარიცხული თანხები',
    chargedHint:
      'მოიცავს გადაუხდელს, დეპოზიტიდან გადახდილს და ჯარიმად დატოვებულ წინასწარ გადახდებს.',
    occupancy: 'დატვირთვა',
    revenue: 'შემოსავალი',
    occupancyHint:
      'სამუშაო დროის წილი, რომელიც ჯავშნებს, ვარჯიშებსა და ტურნირებს უკავია. დაბლოკილი დრო არ ითვლება.',
    noOpenHours: 'ამ პერიოდში კლუბს სამუშაო საათები არ აქვს.',
    revenueByDay: 'შემოსავალი დღეების მიხედვით',
    noRevenue:
      'ამ პერიოდში გადახდები არ არის. აქ გამოჩნდება ბარათით გადახდები და კალენდარში აღნიშნული თანხები.',
    kinds: {
      booking: 'ჯავშნები',
      lesson: 'ვარჯიშების კორტები',
      tournament: 'ტურნირები',
      sale: 'გაყიდვები ჯავშნის გარეშე',
      credit_purchase: 'დეპოზიტების შევსება',
    },
    previousDay: 'წინა დღე',
    nextDay: 'შემდეგი დღე',
    methods: {
      card: 'ბარათით აპში',
      credit: 'დეპოზიტი',
      cash: 'ნაღდი',
      terminal: 'ტერმინალი',
      transfer: 'გადარიცხვა',
    },
  },
} satisfies Translation<typeof english>;
