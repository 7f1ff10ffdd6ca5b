import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/credit.ts';

export default {
  credit: {
    title: 'დეპოზიტი',
    own: 'დეპოზიტი კლუბებში',
    ownHint: 'ამ კლუბის კორტებისა და პროდუქტებისთვის',
    ownUnconfirmed: 'აპში დასახარჯად სთხოვეთ კლუბს თქვენი ანგარიშის დადასტურება',
    balance: 'დეპოზიტი {{creditTetri, price}}',
    none: 'დეპოზიტი არ აქვს.',
    available: 'გაქვთ {{creditTetri, price}}',
    tooLow: 'გაქვთ {{creditTetri, price}}. ჯერ დაჯავშნეთ, შემდეგ კი ნაწილი აქედან გადაიხადეთ.',
    pay: 'დეპოზიტით გადახდა: {{amountTetri, price}}',
    returned: 'დეპოზიტზე დაგიბრუნდათ: {{amountTetri, price}}',
    sell: 'დეპოზიტის შევსება',
    package: 'იხდის {{amountTetri, price}}, იღებს {{creditTetri, price}}',
    bonus: 'ბონუსი {{bonusTetri, price}}',
    noBonus: 'ბონუსის გარეშე',
    current: 'ახლანდელი დეპოზიტი',
    afterSale: 'შევსების შემდეგ',
    sold: 'დეპოზიტს დაემატა {{creditTetri, price}}',
    entries: {
      purchase: 'შევსება',
      bonus: 'ბონუსი',
      spending: 'გადახდა',
      return: 'დაბრუნება',
      correction: 'შესწორება',
      cancelled_purchase: 'შევსება გაუქმდა',
      import: 'საწყისი ნაშთი',
    },
    correction: {
      action: 'შესწორება',
      title: 'დეპოზიტის შესწორება',
      balance: 'სწორი ნაშთი',
      submit: 'ნაშთის შეცვლა: {{creditTetri, price}}',
      unchanged: 'მიუთითეთ სხვა ნაშთი',
      hint: 'ფული არ მოძრაობს და შემოსავალი არ იცვლება. თანხის დასაბრუნებლად გახსენით შევსება და გააუქმეთ.',
    },
    link: {
      message:
        'დეპოზიტი აპთან დაკავშირებამდე შეივსო, ამიტომ მხოლოდ კლუბში იხარჯება. გადაამოწმეთ კლიენტთან, რომ {{phone}} მისი ნომერია.',
      confirm: 'აპში ხარჯვის დაშვება',
    },
  },
  effects: {
    creditWithdrawn: 'კლიენტის დეპოზიტს ჩამოაკლდება {{amountTetri, price}}',
    creditUnlinked:
      'კლიენტის დეპოზიტი ({{creditTetri, price}}) აპში აღარ გამოჩნდება და კლუბში დარჩება',
  },
  errors: {
    insufficient_credit: 'დეპოზიტზე ხელმისაწვდომია მხოლოდ {{creditTetri, price}}.',
    credit_exceeds_club_charges: 'დეპოზიტით მხოლოდ კლუბის წილი იფარება: {{maxTetri, price}}.',
    credit_package_changed: 'ეს პაკეტი ახლახან შეიცვალა. აირჩიეთ ხელახლა.',
    purchased_credit_spent:
      'ამ შევსებით დაირიცხა {{amountTetri, price}}, დარჩენილია კი მხოლოდ {{creditTetri, price}}, ამიტომ ის ვერ გაუქმდება.',
    purchase_needs_manager:
      'შევსების გაუქმება მხოლოდ მენეჯერს შეუძლია. თქვენ შეგიძლიათ გადახდის მეთოდი შეასწოროთ.',
    customer_not_linked: 'ეს კლიენტი აპთან დაკავშირებული არ არის.',
  },
  messages: {
    bookings: {
      creditAdded: {
        title: 'დეპოზიტი შეივსო',
        body: '{{clubName}}. ახალი ნაშთი: {{creditTetri, price}}.',
      },
      creditSpent: {
        title: 'კლუბმა თანხა თქვენი დეპოზიტიდან ჩამოჭრა',
        body: '{{clubName}}. ახალი ნაშთი: {{creditTetri, price}}.',
      },
      creditCorrected: {
        title: 'კლუბმა თქვენი დეპოზიტი შეასწორა',
        body: '{{clubName}}. ახალი ნაშთი: {{creditTetri, price}}.',
      },
      creditConfirmed: {
        title: 'დეპოზიტის დახარჯვა უკვე აპშიც შეგიძლიათ',
        body: '{{clubName}}, {{creditTetri, price}}',
      },
      overpaymentCredited: {
        title: 'საბოლოო ფასზე მეტი გადაიხადეთ',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
} satisfies Translation<typeof english>;
