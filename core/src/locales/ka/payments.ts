import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/payments.ts';

export default {
  payments: {
    title: 'გადახდა',
    methods: {
      cash: 'გადახდა კლუბში',
      card: 'ბარათით',
    },
    payCoach: 'გადახდა მწვრთნელთან',
    dueAtClub: 'კლუბში გადასახდელი',
    payByCard: 'ბარათით გადახდა: {{priceTetri, price}}',
    heldFor: 'გადახდისთვის დარჩა {{time}}',
    holdHint: 'გადაიხადეთ დროის ამოწურვამდე, თორემ ჯავშანი გაუქმდება.',
    statuses: {
      pending: 'გადახდის მოლოდინში',
      paid: 'გადახდილია ბარათით',
      failed: 'არ ჩამოჭრილა',
      refund_pending: 'თანხა ბრუნდება',
      refunded: 'თანხა დაბრუნდა',
    },
    returnTitle: 'დაბრუნდით აპში',
    returnMessage: 'ეს გვერდი შეგიძლიათ დახუროთ. გადახდის შედეგს აპში ნახავთ.',
    openApp: 'აპის გახსნა',
    payAtClub: 'გადავიხდი კლუბში',
    tryAgain: 'ხელახლა ცდა',
    openCheckout: 'გადახდის გვერდის გახსნა',
    declined: 'ბარათით გადახდა ვერ შესრულდა',
    declinedHint: 'თანხა არ ჩამოჭრილა.',
    checking: 'გადახდას ვამოწმებთ',
    checkingHint: 'თუ უკვე გადაიხადეთ, ბანკის დადასტურებისთანავე აქ გამოჩნდება.',
    notPaid: 'არ გადამიხდია',
    courtCosts: 'კორტების საფასური',
    tournamentCourts: 'ტურნირისთვის დაჯავშნილი კორტები',
  },
  errors: {
    price_changed: 'ფასი შეიცვალა: {{priceTetri, price}}. ჯავშანი არ შექმნილა.',
    card_payments_disabled: 'ბარათით გადახდა არ მიიღება. გადაიხადეთ კლუბში.',
    card_payment_unavailable: 'ბანკი არ პასუხობს. სცადეთ ხელახლა ან გადაიხადეთ კლუბში.',
  },
} satisfies Translation<typeof english>;
