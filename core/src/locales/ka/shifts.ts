import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/shifts.ts';

export default {
  errors: {
    reversal_needs_manager:
      'ამ ჩანაწერის ცვლა დახურულია, ამიტომ მისი გაუქმება მხოლოდ მენეჯერს შეუძლია.',
  },
  shifts: {
    title: 'ცვლა',
    since: 'დაიწყო: {{timestamp, dateAndTime}}',
    firstShift: 'სანამ პირველ ცვლას არ დახურავთ, ეს გვერდი ყოველდღე 06:00-ზე თავიდან იწყება.',
    previousNote: 'შენიშვნა დატოვა: {{name}}',
    total: 'სულ ცვლაში',
    transferCount_one: '{{count}} ჩანაწერი',
    transferCount_other: '{{count}} ჩანაწერი',
    moneyToReturn: 'დასაბრუნებელი: {{amountTetri, price}}',
    recordReturn: 'დაბრუნების ჩაწერა',
    moreReturns: 'სხვა დასაბრუნებელი თანხები იხილეთ „კლიენტებში“.',
    lineTypes: {
      transfers: 'გადახდები',
      reductions: 'შემცირებები',
    },
    empty: {
      transfers: 'ამ ცვლაში გადახდები არ არის',
      reductions: 'გაუქმებები და შემცირებები არ არის',
    },
    hints: {
      transfers: 'აქ ჩანს თანხა, რომელსაც თანამშრომლები სალაროში იღებენ ან აბრუნებენ.',
      reductions:
        'აქ ჩანს თანამშრომლების მიერ ჩაწერილი გაუქმებები, გამოუცხადებლობები და შემცირებული ფასები.',
    },
    columns: {
      time: 'დრო',
      method: 'მეთოდი',
      actor: 'ვინ',
    },
    kinds: {
      return: 'დაბრუნება',
      reversal: 'ჩანაწერი გაუქმდა',
      settlement: 'ანგარიშსწორება მწვრთნელთან',
      cancelled: 'გაუქმდა',
      cancelledLate: 'გვიანი გაუქმება',
      saleCancelled: 'გაყიდვა გაუქმდა',
      noShowMarked: 'არ გამოცხადდა',
      priceReduced: 'ფასი შემცირდა',
      pricedBelowList: 'დაიჯავშნა ტარიფზე იაფად',
      productRemoved: 'პროდუქტი მოიხსნა',
      feeWaived: 'საფასური მოიხსნა',
      writtenOff: 'ჩამოწერილია',
    },
    expected: 'სალაროში უნდა იყოს',
    leftByLastShift: 'წინა ცვლიდან',
    openingCash: 'ნაღდი დასაწყისში',
    cashTaken: 'მიღებული ნაღდი',
    cashReturned: 'გაცემული ნაღდი',
    counted: 'დათვლილი ნაღდი',
    differences: {
      shortage: 'აკლია {{amountTetri, price}}',
      surplus: 'ზედმეტია {{amountTetri, price}}',
      none: 'თანხა ემთხვევა',
    },
    leave: 'სალაროში რჩება',
    takeOut: 'ამოსაღები',
    left: 'სალაროში დარჩა',
    takenOut: 'ამოღებული',
    note: 'შენიშვნა შემდეგი ცვლისთვის',
    close: 'ცვლის დახურვა',
    submit: 'ცვლის დახურვა: {{amountTetri, price}}',
    countFirst: 'ჯერ დათვალეთ ნაღდი სალაროში',
    exceedsCount: 'დათვლილზე მეტს ვერ დატოვებთ',
    isFinal: 'დახურული ცვლა აღარ შეიცვლება',
    closedToast: 'ცვლა დაიხურა',
    closedShift: 'დახურული ცვლა',
    closedShifts: 'დახურული ცვლები',
    noClosedShifts: 'ჯერ არცერთი ცვლა არ დახურულა',
    closedBy: 'დახურა',
  },
} satisfies Translation<typeof english>;
