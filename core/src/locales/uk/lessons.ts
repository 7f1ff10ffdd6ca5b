import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/lessons.ts';

export default {
  lessons: {
    title: 'Заняття',
    confirmTitle: 'Підтвердження заняття',
    kinds: {
      private_lesson: 'Індивідуальне заняття',
      play_hour: 'Гра з тренером',
    },
    requestFor: 'Надіслати запит: {{priceTetri, price}}',
    requestHint:
      'Тренер відповість протягом {{hours}} год. До того скасування безкоштовне, а за неприйняте заняття кошти повернуться.',
    sameDayHint: 'Заняття сьогодні. Після підтвердження безкоштовного скасування не буде.',
    otherTimes: 'Інший час у цього тренера',
    cancel: 'Скасувати заняття',
    cancelTitle: 'Скасувати це заняття?',
    keep: 'Залишити заняття',
    empty: {
      upcoming: 'Немає майбутніх занять',
      past: 'Немає минулих занять',
    },
    findCoach: 'Знайти тренера',
    priceShares: 'Тренер {{coachPriceTetri, price}} + корт {{courtPriceTetri, price}}',
    confirmed: 'Заняття підтверджено',
  },
  effects: {
    lessonCourtAssigned:
      'За заняттям без доплати закріплюється {{courtName}}: {{name}}, {{startsAt, dateAndTime}}',
  },
  errors: {
    own_lesson: 'Не можна записатися до самого себе.',
    blocked_by_coach: 'Ви не можете записатися до цього тренера.',
    coach_busy: 'На цей час уже є заняття, або учень саме його оплачує.',
    no_court_for_lesson: 'У цей час у клубі немає вільного корту.',
    lesson_started: 'Заняття вже почалося.',
    lesson_finished: 'Заняття вже закінчилося.',
    lesson_request_closed: 'Термін запиту минув, або його скасовано.',
    lesson_not_payable: 'Заняття не підтверджено, або сплачувати вже нічого.',
    lesson_not_offered: 'Тренер не працює в цей час.',
  },
  messages: {
    lessons: {
      requested: {
        title: 'Запит на заняття: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      booked: {
        title: 'Нове заняття: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      confirmed: {
        title: 'Заняття підтверджено: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledByStudent: {
        title: 'Учень скасував заняття',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelled: {
        title: 'Ваше заняття скасовано',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledWithRefund: {
        title: 'Ваше заняття скасовано',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Ми повернемо {{refundTetri, price}} на картку.',
      },
      notAccepted: {
        title: 'Тренер не прийняв ваш запит',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      notAcceptedWithRefund: {
        title: 'Тренер не прийняв ваш запит',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Ми повернемо {{refundTetri, price}} на картку.',
      },
      latePaymentReceived: {
        title: 'Оплату заняття отримано',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      courtAssigned: {
        title: 'Для вашого заняття заброньовано корт',
        body: '{{clubName}}, {{startsAt, dateAndTime}}, {{courtName}}. Ціна в застосунку не змінюється.',
      },
      requestExpired: {
        title: 'Термін запиту на заняття минув без відповіді',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Учень отримав сповіщення.',
      },
    },
    reminders: {
      lesson: {
        title: 'Заняття почнеться о {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
} satisfies Translation<typeof english>;
