import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/customers.ts';

export default {
  errors: {
    banned_from_club: 'ეს კლუბი თქვენს ჯავშნებს არ იღებს. დაუკავშირდით კლუბს.',
    customer_banned: 'ეს ნომერი კლუბის შავ სიაშია. მენეჯერს მისი ამოღება კლიენტის გვერდზე შეუძლია.',
    customer_has_no_phone: 'შავ სიაში დასამატებლად ტელეფონის ნომერია საჭირო. ჯერ ნომერი დაამატეთ.',
    customer_phone_taken: 'ეს ნომერი სხვა კლიენტს აქვს. მენეჯერს მათი გაერთიანება შეუძლია.',
    customer_has_payments:
      'ამ კლიენტს გადახდები აქვს, ამიტომ ნომრის შეცვლა მხოლოდ მენეჯერს შეუძლია.',
    customers_both_linked:
      'ამ ორ კლიენტს აპლიკაციაში სხვადასხვა ანგარიში აქვს, ამიტომ მათ ვერ გააერთიანებთ.',
    order_has_payments:
      'ამ ჯავშანზე გადახდებია, ამიტომ სხვა კლიენტს ვერ გადაეცემა. შეცვალეთ ან გააერთიანეთ კლიენტი.',
    nothing_to_write_off:
      'აქ კლუბის მიმართ ვალი არ არის. ვარჯიშში თავის წილს მხოლოდ მწვრთნელი ჩამოწერს.',
  },
  effects: {
    debtsWrittenOff:
      'ჩამოიწერება {{amountTetri, price}}. ჯავშნები: {{orderCount}}, კლიენტები: {{customerCount}}',
    coachDebtWrittenOff: 'ჩამოიწერება {{amountTetri, price}}',
    coachDebtKept: 'მწვრთნელების {{amountTetri, price}} გადაუხდელი რჩება',
  },
  messages: {
    bookings: {
      debtWrittenOff: {
        title: '{{amountTetri, price}} აღარ გაქვთ გადასახდელი',
        body: '{{clubName}} ამ თანხას აღარ ითხოვს. ბოლო თამაში: {{startsAt, date}}.',
      },
      coachDebtWrittenOff: {
        title: 'მწვრთნელმა ვალი ჩამოგაწერათ: {{amountTetri, price}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      writeOffReversed: {
        title: '{{amountTetri, price}} ისევ გადასახდელია',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      linkRequested: {
        title: 'ეს თქვენი ჯავშანია?',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    clubs: {
      wrongNumber: {
        title: 'კლიენტის ნომერი არასწორი იყო',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. ნომრის მფლობელი ამბობს, რომ ეს ჯავშანი მისი არ არის, ამიტომ ნომერი წაიშალა.',
      },
    },
  },
  debts: {
    collect: 'მიღება',
    collectAmount: 'ვალის მიღება: {{amountTetri, price}}',
    dates: 'სრული გადახდა არ არის აღრიცხული: {{dates}}',
    writeOff: 'ჩამოწერა',
    writtenOff: 'ჩამოწერილია',
    writeOffTitle: 'ვალის ჩამოწერა: {{name}}',
    writeOffHint:
      'კლუბი ამ თანხას აღარ მოითხოვს და ის შემოსავალში არ ჩაითვლება. გაუქმება თითოეულ ჯავშანზე შეგიძლიათ.',
    writeOffCoachPart: 'თქვენი წილის ჩამოწერა',
    coachWriteOffHint:
      'მოსწავლეს ეს თანხა აღარ ექნება გადასახდელი. ჩამოწერის გაუქმება შეგიძლიათ. კორტის თანხას მხოლოდ კლუბი ჩამოწერს.',
    writeOffOld: 'ძველი ვალების ჩამოწერა',
    beforeDate: 'თამაშები ამ თარიღამდე',
    reverseWriteOff: 'ჩამოწერის გაუქმება',
  },
  customers: {
    title: 'კლიენტები',
    search: 'კლიენტის ძებნა',
    searchPlaceholder: 'სახელი ან ტელეფონი',
    filters: {
      all: 'ყველა',
      owing: 'მოვალეები',
      owed: 'დასაბრუნებელი',
      withCredit: 'დეპოზიტით',
      absent: 'არ მოსულა {{dayCount}} დღე',
      overpaid: 'დასაბრუნებელი',
      cancelledLate: 'გვიანი გაუქმებები',
      banned: 'შავი სია',
    },
    empty: {
      cancelledLate: {
        title: 'გვიანი გაუქმებები არ არის',
        hint: 'აქ გამოჩნდება ბოლო 30 დღის გვიანი გაუქმებები და მათი საფასური.',
      },
      all: {
        title: 'კლიენტები ჯერ არ არიან',
        hint: 'დაამატეთ ჯავშანი კალენდარში და კლიენტი აქ გამოჩნდება.',
      },
      search: {
        title: 'კლიენტები ვერ მოიძებნა',
        hint: 'სცადეთ სახელის ნაწილი ან ნომრის ბოლო ციფრები.',
      },
      withCredit: {
        title: 'დეპოზიტი არავის აქვს',
        hint: 'დეპოზიტის შევსება კლიენტის გვერდზე შეგიძლიათ.',
      },
      absent: {
        title: 'ბოლო დროს ყველა გესტუმრათ',
        hint: 'აქ გამოჩნდებიან კლიენტები, რომლებიც აღარ მოდიან.',
      },
      owing: {
        title: 'დავალიანება არავის აქვს',
        hint: 'აქ გამოჩნდება დასრულებული გადაუხდელი თამაშები და გაუქმების გადაუხდელი საფასური.',
      },
      owed: {
        title: 'დასაბრუნებელი არაფერია',
        hint: 'გადახდილი თამაში, რომელიც გაუქმდა ან შემოკლდა, აქ რჩება თანხის დაბრუნებამდე.',
      },
      banned: {
        title: 'შავი სია ცარიელია',
        hint: 'კლიენტის დასამატებლად გახსენით მისი გვერდი.',
      },
    },
    open: 'კლიენტის გვერდი',
    openInCalendar: 'კალენდარში გახსნა',
    suggestions: 'ნაპოვნი კლიენტები',
    phoneOwner: 'ამ ნომრის მფლობელია {{name}}',
    existing: 'არსებული კლიენტი',
    deleted: 'წაშლილი კლიენტი {{reference}}',
    deletedHint:
      'ამ კლიენტმა ანგარიში წაშალა. დარჩენილი თანხის გასასწორებლად მას იგივე კოდი ეჩვენა.',
    noPhone: 'ნომერი არ არის',
    linked: 'აპთან დაკავშირებულია',
    unlinked: 'აპთან არ არის დაკავშირებული',
    unlinkWarning:
      'ნომრის შეცვლა კლიენტს აპის ანგარიშთან კავშირს გაუწყვეტს. ის ვეღარ ნახავს თქვენ მიერ გაკეთებულ ჯავშნებს და მათზე შეტყობინებებს ვერ მიიღებს.',
    lastVisit: 'ბოლო ვიზიტი',
    coachStudents: 'მწვრთნელების დამატებული ვარჯიშები',
    book: 'დაჯავშნა',
    newCustomer: 'ახალი კლიენტი',
    money: 'ფინანსები',
    charged: 'დარიცხული',
    paid: 'გადახდილი',
    visits: 'ვიზიტები',
    visitCount_one: '{{count}} ვიზიტი',
    visitCount_other: '{{count}} ვიზიტი',
    noShows: 'გაცდენები',
    noShowCount_one: '{{count}} გაცდენა',
    noShowCount_other: '{{count}} გაცდენა',
    owes: 'ვალი {{amountTetri, price}}',
    comingOrders: 'მომავალი ჯავშნები',
    pastOrders: 'წარსული ჯავშნები',
    orderDate: 'ჯავშანი: {{date}}',
    noOrders: 'ჯავშნები ჯერ არ არის.',
    trusted: 'სანდო',
    trustedHint: 'გადაუხდელი ჯავშნებისა და ტურნირების ლიმიტები არ ეხება.',
    banned: 'შავ სიაშია',
    ban: 'შავ სიაში დამატება',
    unban: 'შავი სიიდან ამოღება',
    banMessage:
      'ამ ნომრით თქვენს კლუბში ვეღარ დაჯავშნიან, ვერ ივარჯიშებენ და თამაშებს ვერ შეუერთდებიან. არსებული ჯავშნები დარჩება.',
    unlistedBans:
      'ნომერი შავ სიაში რჩება მაშინაც, როცა კლიენტი ანგარიშს შლის ან ნომერს იცვლის. მის ამოსაღებად დაამატეთ კლიენტი ამ ნომრით.',
    banWarning: 'შავ სიაში ძველი ნომერი რჩება, ახალი კი მასში არ ემატება.',
    merge: {
      title: 'დუბლიკატთან გაერთიანება',
      search: 'დუბლიკატის ძებნა',
      question: 'გაერთიანდეს ეს ორი კლიენტი?',
      kept: 'რომელი კლიენტი დარჩეს',
      outcome:
        'დარჩება „{{name}}“ ორივეს ჯავშნებით, გადახდებითა და შენიშვნებით. დუბლიკატი „{{duplicateName}}“ წაიშლება.',
      keptPhone: 'დარჩება ნომერი {{phone}}.',
      removedPhone: 'ნომერი {{phone}} წაიშლება.',
      trusted: 'კლიენტი სანდოდ დარჩება.',
      banned: 'კლიენტი შავ სიაში დარჩება.',
      discount: 'დარჩება უფრო დიდი ფასდაკლება: {{percent}}%.',
      credit: 'დეპოზიტი იქნება {{creditTetri, price}}.',
      irreversible: 'ამის უკან დაბრუნება შეუძლებელია.',
      confirm: 'გაერთიანება',
    },
    add: 'კლიენტის დამატება',
    customer: 'კლიენტი',
    balance: 'ბალანსი',
  },
} satisfies Translation<typeof english>;
