import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/lessons.ts';

export default {
  lessons: {
    title: 'ვარჯიში',
    confirmTitle: 'ვარჯიშის დადასტურება',
    kinds: {
      private_lesson: 'ინდივიდუალური ვარჯიში',
      play_hour: 'თამაში მწვრთნელთან',
    },
    requestFor: 'მოთხოვნა: {{priceTetri, price}}',
    requestHint:
      'მწვრთნელი {{hours}} საათში გიპასუხებთ. მანამდე გაუქმება უფასოა, უარის შემთხვევაში კი თანხა დაგიბრუნდებათ.',
    sameDayHint: 'ეს ვარჯიში დღესაა. დადასტურების შემდეგ გაუქმება უფასო აღარ არის.',
    otherTimes: 'სხვა დრო ამ მწვრთნელთან',
    cancel: 'ვარჯიშის გაუქმება',
    cancelTitle: 'გავაუქმოთ ვარჯიში?',
    keep: 'ვარჯიშის შენარჩუნება',
    empty: {
      upcoming: 'მომავალი ვარჯიშები არ არის',
      past: 'წარსული ვარჯიშები არ არის',
    },
    findCoach: 'მწვრთნელის პოვნა',
    priceShares: 'მწვრთნელი {{coachPriceTetri, price}} + კორტი {{courtPriceTetri, price}}',
    confirmed: 'ვარჯიში დადასტურებულია',
  },
  effects: {
    lessonCourtAssigned:
      'ვარჯიშს უფასოდ გამოეყოფა {{courtName}}: {{name}}, {{startsAt, dateAndTime}}',
  },
  errors: {
    own_lesson: 'საკუთარ ვარჯიშს ვერ დაჯავშნით.',
    blocked_by_coach: 'ეს მწვრთნელი თქვენს ჯავშნებს არ იღებს.',
    coach_busy: 'ამ დროს უკვე გაქვთ ვარჯიში, ან მოსწავლე მის საფასურს იხდის.',
    no_court_for_lesson: 'ამ დროს კლუბში თავისუფალი კორტი არ არის.',
    lesson_started: 'ეს ვარჯიში უკვე დაიწყო.',
    lesson_finished: 'ეს ვარჯიში უკვე დასრულდა.',
    lesson_request_closed: 'მოთხოვნას ვადა გაუვიდა ან გაუქმდა.',
    lesson_not_payable: 'ეს ვარჯიში დადასტურებული არ არის ან გადასახდელი აღარაფერია.',
    lesson_not_offered: 'მწვრთნელი ამ დროს არ ავარჯიშებს.',
  },
  messages: {
    lessons: {
      requested: {
        title: 'ვარჯიშის მოთხოვნა: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      booked: {
        title: 'ახალი ვარჯიში: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      confirmed: {
        title: 'ვარჯიში დადასტურებულია: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledByStudent: {
        title: 'მოსწავლემ ვარჯიში გააუქმა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelled: {
        title: 'თქვენი ვარჯიში გაუქმდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledWithRefund: {
        title: 'თქვენი ვარჯიში გაუქმდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} ბარათზე დაგიბრუნდებათ.',
      },
      notAccepted: {
        title: 'მწვრთნელმა თქვენი მოთხოვნა არ მიიღო',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      notAcceptedWithRefund: {
        title: 'მწვრთნელმა თქვენი მოთხოვნა არ მიიღო',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} ბარათზე დაგიბრუნდებათ.',
      },
      latePaymentReceived: {
        title: 'ვარჯიშის საფასური მიღებულია',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      courtAssigned: {
        title: 'თქვენი ვარჯიშისთვის კორტი დაიჯავშნა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}, {{courtName}}. აპში ფასი არ იცვლება.',
      },
      requestExpired: {
        title: 'ვარჯიშის მოთხოვნას პასუხის გარეშე გაუვიდა ვადა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. მოსწავლეს ეცნობა.',
      },
    },
    reminders: {
      lesson: {
        title: 'თქვენი ვარჯიში იწყება {{startsAt, time}}-ზე',
        body: '{{clubName}}',
      },
    },
  },
} satisfies Translation<typeof english>;
