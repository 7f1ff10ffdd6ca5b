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
    occupancy: 'დატვირთვა',
    bookedHours: 'დაკავებული საათები',
    revenue: 'შემოსავალი',
    occupancyByHour: 'დატვირთვა დღეებისა და საათების მიხედვით',
    occupancyHint:
      'სამუშაო დროის წილი, რომელიც ჯავშნებს, ვარჯიშებსა და ტურნირებს უკავია. დაბლოკილი დრო არ ითვლება.',
    noOpenHours: 'ამ პერიოდში კლუბს სამუშაო საათები არ აქვს.',
    revenueByDay: 'შემოსავალი დღეების მიხედვით',
    revenueHint:
      'კორტის გადახდები დაბრუნებების გამოკლებით, ოპერაციის დღის მიხედვით: ჯავშნები, ტურნირები და ვარჯიშების კორტები.',
    noRevenue:
      'ამ პერიოდში გადახდები არ არის. აქ გამოჩნდება ბარათით გადახდები და კალენდარში აღნიშნული თანხები.',
    revenueByKind: 'შემოსავალი წყაროების მიხედვით',
    kinds: {
      booking: 'ჯავშნები',
      lesson: 'ვარჯიშების კორტები',
      tournament: 'ტურნირები',
      sale: 'გაყიდვები ჯავშნის გარეშე',
      credit_purchase: 'დეპოზიტების შევსება',
    },
    wholePeriod: 'მთელი პერიოდი',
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
