import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/classes.ts';

export default {
  classes: {
    title: 'ჯგუფური ვარჯიშები',
    thisWeek: 'ჯგუფები ამ კვირაში',
    seeAll: 'ყველა ({{countText}})',
    emptyTitle: 'ჯგუფური ვარჯიშები ჯერ არ არის',
    emptyMessage: 'ნახეთ სხვა კვირა ან დაჯავშნეთ ვარჯიში მწვრთნელთან.',
    spotsLeft_one: 'დარჩა {{count}} ადგილი',
    spotsLeft_other: 'დარჩა {{count}} ადგილი',
    full: 'შევსებულია',
    joined: 'ჩაწერილი ხართ',
    pricePerPerson: 'ფასი ერთ ადამიანზე',
    courtIncluded: 'კორტის საფასურს არ იხდით.',
    students: 'მოსწავლეები',
    noStudents: 'ჯერ არავინ ჩაწერილა.',
    weeks: 'ყოველ კვირას',
    minimum:
      'მოსწავლეების მინიმუმი: {{minStudents}}. ვადა: {{minimumCheckAt, dateAndTime}}. თუ ჯგუფი არ შეიკრიბა, ვარჯიში გაუქმდება და თანხა დაბრუნდება.',
    enroll: 'ჩაწერა: {{priceTetri, price}}',
    openSpot: 'ჩემი ადგილის ნახვა',
    confirmed: 'ადგილი დადასტურებულია',
    cancel: 'ჩაწერის გაუქმება',
    cancelTitle: 'გავაუქმოთ ჩაწერა?',
    keep: 'ადგილის შენარჩუნება',
    form: {
      title: 'ჯგუფის დაგეგმვა',
      name: 'სათაური',
      namePlaceholder: 'პირველი ნაბიჯები პადელში',
      maxStudents: 'ადგილები',
      minStudents: 'მინიმუმი',
      minimumHint:
        'თუ წინა დღის {{time}} საათისთვის მინიმუმი არ შეიკრიბა, ვარჯიში გაუქმდება და კორტის საფასურს არ გადაიხდით. უფრო გვიან დაგეგმილს მინიმუმი არ აქვს.',
      priceHint: 'მოსწავლეები მხოლოდ ამას იხდიან. კორტის საფასურს თქვენ იხდით.',
      courtCost: 'კორტის საფასურს კლუბს უხდით',
      courtTotal: 'კორტი სულ დაგიჯდებათ {{priceTetri, price}}.',
      lateFee: 'თუ დაწყებამდე {{hours}} სთ-ზე ნაკლებია, გაუქმებისას კორტის ფასს იხდით.',
      submit_one: '{{count}} ვარჯიშის დაგეგმვა',
      submit_other: '{{count}} ვარჯიშის დაგეგმვა',
    },
    coach: {
      addStudent: 'მოსწავლის დამატება',
      addFor: 'დამატება: {{priceTetri, price}}',
      invite: 'მოსწავლეების მოწვევა',
      attendance: 'ვინ მოვიდა',
      ignoreMinimum: 'მაინც ჩატარდეს',
      edit: 'ვარჯიშის რედაქტირება',
      move: 'დროის შეცვლა',
      moveHint:
        'აპის მომხმარებლები შეტყობინებას მიიღებენ და უფასოდ გაუქმებას მინიმუმ 24 საათის განმავლობაში ან დაწყებამდე შეძლებენ. სახელით დამატებულებს თავად აცნობეთ.',
      newPriceHint: 'უკვე ჩაწერილი მოსწავლეებისთვის ფასი არ შეიცვლება.',
      cancel: 'ვარჯიშის გაუქმება',
      cancelHint: 'აპის მომხმარებლები შეტყობინებას მიიღებენ. სახელით დამატებულებს თავად აცნობეთ.',
      removeStudent: 'ჯგუფიდან ამოშლა',
    },
  },
  statement: {
    orderKinds: {
      class: 'ჯგუფური ვარჯიშის კორტი',
      enrollment: 'ადგილი ჯგუფში',
    },
  },
  clubSettings: {
    hours: {
      kinds: {
        class: 'ჯგუფური ვარჯიში',
      },
    },
  },
  lessons: {
    studentCount: 'მოსწავლეები',
    students: 'მოსწავლეები: {{studentCount}}',
    extraStudentPrice: 'დამატებითი მოსწავლე: {{priceTetri, price}}',
  },
  coaches: {
    languages: 'ენები, რომლებზეც ავარჯიშებთ',
  },
  coachConsole: {
    prices: {
      extraStudent: 'დამატებითი მოსწავლის ფასი',
      extraStudentHint:
        'არასავალდებულოა. მოსწავლე შეძლებს მაქსიმუმ {{limit}} პარტნიორის მოყვანას და ერთად გადაიხდის.',
    },
    earnings: {
      classCourtTetri: 'ჯგუფების კორტების ხარჯი',
      classCourtDueTetri: 'აქედან გადასახდელია',
      enrollmentCount: 'ადგილები ჯგუფებში',
    },
  },
  series: {
    conflicts: {
      busy: 'დაკავებული ხართ',
    },
  },
  calendar: {
    legend: {
      coaching: 'ვარჯიში ან ჯგუფი',
    },
    class: {
      students: 'ჯგუფი {{playerCount}}/{{maxPlayers}}',
      cancel: 'ვარჯიშის გაუქმება',
      cancelMessage: 'კორტი გათავისუფლდება, მწვრთნელი და მოსწავლეები შეტყობინებას მიიღებენ.',
    },
  },
  clubReport: {
    kinds: {
      class: 'ჯგუფების კორტები',
    },
  },
  effects: {
    classOverlaps: 'ამ დროს ჯგუფს ავარჯიშებთ: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    enrollmentOverlaps:
      'ამ დროს უკვე გაქვთ ჯგუფური ვარჯიში: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    classOrderCancelled:
      'უქმდება ჯგუფური ვარჯიში: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    enrollmentOrderCancelled:
      'უქმდება ადგილი ჯგუფში: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    classCourtAssigned: 'ჯგუფს უფასოდ გამოეყოფა {{courtName}}: {{name}}, {{startsAt, dateAndTime}}',
    classMoved: 'იყო: {{startsAt, dateAndTime}}. იქნება: {{newStartsAt, dateAndTime}}',
    classMovedAndRepriced:
      'იყო: {{startsAt, dateAndTime}}. იქნება: {{newStartsAt, dateAndTime}}. კორტის ფასი: {{priceTetri, price}} (იყო {{previousPriceTetri, price}})',
    classNotMoved: 'არ გადაიტანება, რადგან ახალი დრო მიუწვდომელია: {{startsAt, dateAndTime}}',
    fullClassSkipped: 'შევსებული კვირა გამოტოვდება: {{startsAt, dateAndTime}}',
  },
  errors: {
    class_full: 'ჯგუფი შევსებულია.',
    class_cancelled: 'ეს ვარჯიში გაუქმებულია.',
    class_started: 'ეს ვარჯიში უკვე დაიწყო.',
    already_enrolled: 'ეს მოსწავლე უკვე ჩაწერილია ჯგუფში.',
    class_has_more_students: 'უკვე მეტი მოსწავლეა ჩაწერილი.',
    class_move_deadline_passed:
      'კორტის უფასო გაუქმების ვადა გავიდა, ამიტომ ამ ვარჯიშს ვეღარ გადაიტანთ.',
    class_move_limit_reached:
      'ამ ვარჯიშის გადატანის ლიმიტი ამოიწურა ({{limit}}). გააუქმეთ და ახალი დაგეგმეთ.',
    class_limit_reached:
      'მომავალი ჯგუფური ვარჯიშები ჯამში მაქსიმუმ {{limit}} საათი შეიძლება იყოს. დაგეგმეთ ნაკლები კვირა ან სთხოვეთ კლუბს, სანდო კლიენტად მოგნიშნოთ.',
    lapsed_class_limit_reached:
      'ბოლო ჯგუფური ვარჯიშები არ შეივსო. სანამ ერთი მაინც არ ჩატარდება, მომავალი ვარჯიშები ჯამში მაქსიმუმ {{limit}} საათი შეიძლება იყოს. დაგეგმეთ ნაკლები კვირა ან სთხოვეთ კლუბს, სანდო კლიენტად მოგნიშნოთ.',
    enrollment_limit_reached:
      'ჯგუფებში გადაუხდელი ადგილების ლიმიტი ამოიწურა ({{limit}}). გადაიხადეთ ბარათით, ან სხვა ადგილი გადაიხადეთ ან გააუქმეთ.',
  },
  messages: {
    lessons: {
      addedToClass: {
        title: 'ჯგუფში ჩაგწერათ {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      addedToClasses: {
        title: 'ყოველკვირეულ ჯგუფში ჩაგწერათ {{actorName}}',
        body: '{{clubName}}. კვირები: {{weekCount}}. პირველი: {{startsAt, dateAndTime}}',
      },
      classBelowMinimum: {
        title: 'ჯგუფური ვარჯიში გაუქმდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. საკმარისი მოსწავლე არ ჩაეწერა.',
      },
      classCancelled: {
        title: 'ჯგუფური ვარჯიში გაუქმდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classesCancelled: {
        title: 'გაუქმდა ჯგუფური ვარჯიშები: {{classCount}}',
        body: '{{clubName}}. პირველი: {{startsAt, dateAndTime}}',
      },
      classCourtChanged: {
        title: 'ჯგუფურ ვარჯიშს ახალი კორტი აქვს',
        body: '{{clubName}}, {{startsAt, dateAndTime}}, {{courtName}}',
      },
      classMoved: {
        title: 'ჯგუფური ვარჯიშის დრო შეიცვალა',
        body: '{{clubName}}, {{startsAt, dateAndTime}} (იყო {{previousStartsAt, dateAndTime}}). შეგიძლიათ უფასოდ გააუქმოთ.',
      },
      classesMoved: {
        title: 'დრო შეეცვალა ჯგუფურ ვარჯიშებს: {{classCount}}',
        body: '{{clubName}}. პირველი: {{startsAt, dateAndTime}} (იყო {{previousStartsAt, dateAndTime}}). შეგიძლიათ უფასოდ გააუქმოთ.',
      },
      classJoined: {
        title: 'ჯგუფში ჩაეწერა {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classLeft: {
        title: 'მოსწავლემ ჯგუფი დატოვა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classPaymentReceived: {
        title: 'გადახდა მიღებულია: ჯგუფში ჩაწერილი ხართ',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classSpotAvailable: {
        title: 'ჯგუფში ადგილი გათავისუფლდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. ადგილი პირველ მსურველს ერგება.',
      },
      emptyClassesCancelled: {
        title: 'გაუქმდა ცარიელი ჯგუფური ვარჯიშები: {{classCount}}',
        body: 'ბოლო ვარჯიშები არ შეივსო, ამიტომ შემდეგი ვარჯიშების კორტები, რომლებზეც არავინ ჩაწერილა, უფასოდ გათავისუფლდა.',
      },
      removedFromClass: {
        title: 'თქვენი ადგილი ჯგუფში გაუქმდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      removedFromClasses: {
        title: 'თქვენი ადგილი ყოველკვირეულ ჯგუფში გაუქმდა',
        body: '{{clubName}}. კვირები: {{weekCount}}. პირველი: {{startsAt, dateAndTime}}',
      },
      seriesConfirmed: {
        title: 'ყოველკვირეული ვარჯიშები: {{actorName}}',
        body: '{{clubName}}. კვირები: {{weekCount}}. პირველი: {{startsAt, dateAndTime}}',
      },
      seriesCancelled: {
        title: 'ყოველკვირეული ვარჯიშები გაუქმდა',
        body: '{{clubName}}. კვირები: {{weekCount}}. პირველი: {{startsAt, dateAndTime}}',
      },
    },
    clubs: {
      courtReservedByCoach: {
        title: 'მწვრთნელმა კორტი დაჯავშნა: {{clubName}}',
        body: '{{startsAt, dateAndTime}}. კვირები: {{weekCount}}. მწვრთნელი: {{actorName}}.',
      },
    },
    reminders: {
      class: {
        title: 'ჯგუფური ვარჯიში იწყება: {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
} satisfies Translation<typeof english>;
