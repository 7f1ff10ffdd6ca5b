import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/orders.ts';

export default {
  orders: {
    title: 'დარიცხვები და გადახდები',
    chargesTitle: 'დარიცხვები',
    paymentsTitle: 'გადახდები',
    charges: {
      court: 'კორტი',
      coaching: 'მწვრთნელი',
      credit: 'დეპოზიტი',
      extension: 'დამატებული დრო',
      shortening: 'შემცირებული დრო',
      adjustment: 'ფასის ცვლილება',
      reversal: 'გაუქმება',
      no_show: 'გაცდენა',
      cancellation_fee: 'გვიანი გაუქმების საფასური',
      no_show_fee: 'გამოუცხადებლობის საფასური',
      write_off: 'ჩამოწერილია',
      waiver: 'საფასური მოიხსნა',
    },
    total: 'ჯამი',
    paidOfTotal: '{{paidTetri, price}} / {{totalTetri, price}}',
    due: 'გადასახდელი',
    unpaid: 'გადაუხდელი',
    payment: {
      card: 'გადახდილია ბარათით',
      credit: 'გადახდილია დეპოზიტით',
      cash: 'გადახდილია ნაღდით',
      terminal: 'გადახდილია ტერმინალით',
      transfer: 'გადახდილია გადარიცხვით',
      coach: 'გადახდილია მწვრთნელთან ნაღდით',
    },
    return: {
      card: 'დაბრუნება ბარათზე',
      credit: 'დაბრუნდა დეპოზიტზე',
      cash: 'დაბრუნდა ნაღდით',
      terminal: 'დაბრუნდა ტერმინალით',
      transfer: 'დაბრუნდა გადარიცხვით',
      coach: 'დააბრუნა მწვრთნელმა',
    },
    reversal: 'შეცდომის გასწორება',
    refundPending: 'მუშავდება',
    refundAfterEnd: 'ავტომატურად, თამაშის დასრულების შემდეგ',
    pendingReturn: {
      card: 'დაბრუნდება ბარათზე',
      credit: 'დაბრუნდება დეპოზიტზე',
      cash: 'კლუბი დააბრუნებს ნაღდით',
      terminal: 'კლუბი დააბრუნებს ტერმინალით',
      transfer: 'კლუბი დააბრუნებს გადარიცხვით',
      coach: 'მწვრთნელი დააბრუნებს ნაღდით',
    },
    outcome: {
      noFee: 'გაუქმება უფასოა.',
      fee: 'გვიანი გაუქმების საფასურია {{feeTetri, price}}.',
      kept: 'უკვე გადახდილი {{keptTetri, price}} არ დაბრუნდება.',
      due: 'გადასახდელი დარჩება {{dueTetri, price}}.',
      return: '{{label}}: {{amountTetri, price}}.',
    },
    badges: {
      due: 'გადასახდელია {{amountTetri, price}}',
      unpaid: 'გადაუხდელია {{amountTetri, price}}',
      overpaid: 'დასაბრუნებელია {{amountTetri, price}}',
      paid: 'გადახდილია',
    },
    returnInPerson: 'პირადად დაგიბრუნებენ: {{amountTetri, price}}',
    payClubHint: 'გადახდა კლუბში შეგიძლიათ.',
    payCoachHint: 'შეგიძლიათ მწვრთნელს ნაღდით გადაუხადოთ.',
    payClubOrCoachHint: 'შეგიძლიათ გადაიხადოთ კლუბში ან მწვრთნელთან ნაღდით.',
    lateFee: 'გვიანი გაუქმების ან გამოუცხადებლობის საფასურია {{feeTetri, price}}.',
    freeWhileUnpaid: 'სანამ არ გადაგიხდიათ, გაუქმება უფასოა.',
  },
  effects: {
    moneyReturned: '$t(orders.pendingReturn.{{route}}): {{amountTetri, price}}',
    paymentKept: 'უკვე გადახდილი {{feeTetri, price}} საფასურად რჩება',
    amountDue: 'მოსწავლეს ისევ გადასახდელი აქვს {{dueTetri, price}}',
  },
  errors: {
    unpaid_limit_reached:
      'ამ კლუბში გადაუხდელი ჯავშნების ლიმიტი ({{maxUnpaidBookings}}) ამოწურეთ. გადაიხადეთ ბარათით ან გააუქმეთ ერთ-ერთი.',
    free_cancellation_ended: 'უფასო გაუქმების ვადა ახლახან ამოიწურა, ამიტომ არაფერი გაუქმებულა.',
    booking_not_confirmed: 'ეს ჯავშანი გაუქმებულია ან ჯერ ბარათით გადახდას ელოდება.',
    booking_not_started: 'ეს ჯავშანი ჯერ არ დაწყებულა.',
    desk_payment_exceeds_due: 'გადასახდელია მხოლოდ {{maxTetri, price}}.',
    cancellation_fee_changed: 'გაუქმება ახლა {{feeTetri, price}} ღირს, ამიტომ არაფერი გაუქმებულა.',
    amount_due_changed: 'გადასახდელი თანხა ახლა არის {{dueTetri, price}}. თანხა არ ჩამოჭრილა.',
    nothing_due: 'გადასახდელი აღარაფერია.',
    hold_ended: 'გადახდის დრო ამოიწურა. დაჯავშნეთ თავიდან.',
    order_awaits_card_payment: 'კლიენტი ამას ახლა ბარათით იხდის.',
    return_exceeds_overpayment: 'ამ გზით დასაბრუნებელია მხოლოდ {{maxTetri, price}}.',
    transfer_already_reversed:
      'ეს ჩანაწერი ახლახან გაუქმდა, ამიტომ არაფერი ჩაწერილა. გადაამოწმეთ გადახდები.',
    transfer_not_reversible:
      'ამ ჩანაწერს ვერ გააუქმებთ. თუ თანხის ნაწილი დაბრუნებულია, ჯერ დაბრუნება გააუქმეთ.',
  },
  messages: {
    bookings: {
      cancelledOnRequest: {
        title: 'გაუქმდა თქვენი მოთხოვნით',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledOnRequestWithFee: {
        title: 'გაუქმდა თქვენი მოთხოვნით',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. გვიანი გაუქმების საფასური: {{feeTetri, price}}.',
      },
      seriesCancelledOnRequest: {
        title: 'გაუქმდა თქვენი მოთხოვნით',
        body: '{{clubName}}, {{startsAt, dateAndTime}} და ყველა მომდევნო კვირა',
      },
      paymentNotDue: {
        title: 'გადახდისას გადასახდელი თანხა შეიცვალა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} ბარათზე დაგიბრუნდებათ.',
      },
      overpaymentRefunded: {
        title: 'საბოლოო ფასზე მეტი გადაიხადეთ',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} ბარათზე დაგიბრუნდებათ.',
      },
      feeWaived: {
        title: 'საფასური მოგეხსნათ: {{feeTetri, price}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      feeWaivedWithRefund: {
        title: 'საფასური მოგეხსნათ: {{feeTetri, price}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} ბარათზე დაგიბრუნდებათ.',
      },
      paymentCorrected: {
        title: 'გადახდის ჩანაწერი შესწორდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. შეამოწმეთ გადახდილი და გადასახდელი თანხა.',
      },
    },
    lessons: {
      markedNoShow: {
        title: 'მწვრთნელმა ვარჯიში გაცდენილად მონიშნა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. თუ დაესწარით, შეატყობინეთ მწვრთნელს.',
      },
      noShowRemoved: {
        title: 'ვარჯიში გაცდენილად აღარ ითვლება',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
} satisfies Translation<typeof english>;
