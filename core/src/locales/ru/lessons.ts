import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/lessons.ts';

export default {
  lessons: {
    title: 'Занятие',
    confirmTitle: 'Подтверждение занятия',
    kinds: {
      private_lesson: 'Индивидуальное занятие',
      play_hour: 'Игра с тренером',
    },
    requestFor: 'Отправить запрос: {{priceTetri, price}}',
    requestHint:
      'Тренер ответит в течение {{hours}} ч. До этого отмена бесплатна, а за непринятое занятие деньги вернутся.',
    sameDayHint: 'Занятие сегодня. После подтверждения бесплатной отмены не будет.',
    otherTimes: 'Другое время у этого тренера',
    cancel: 'Отменить занятие',
    cancelTitle: 'Отменить это занятие?',
    keep: 'Оставить занятие',
    empty: {
      upcoming: 'Нет предстоящих занятий',
      past: 'Нет прошедших занятий',
    },
    findCoach: 'Найти тренера',
    priceShares: 'Тренер {{coachPriceTetri, price}} + корт {{courtPriceTetri, price}}',
    confirmed: 'Занятие подтверждено',
  },
  effects: {
    lessonCourtAssigned:
      'За занятием без доплаты закрепляется {{courtName}}: {{name}}, {{startsAt, dateAndTime}}',
  },
  errors: {
    own_lesson: 'Нельзя записаться к самому себе.',
    blocked_by_coach: 'Вы не можете записаться к этому тренеру.',
    coach_busy: 'На это время уже есть занятие, или ученик сейчас его оплачивает.',
    no_court_for_lesson: 'В это время в клубе нет свободного корта.',
    lesson_started: 'Занятие уже началось.',
    lesson_finished: 'Занятие уже закончилось.',
    lesson_request_closed: 'Запрос истёк или был отменён.',
    lesson_not_payable: 'Занятие не подтверждено, или платить уже нечего.',
    lesson_not_offered: 'Тренер не работает в это время.',
  },
  messages: {
    lessons: {
      requested: {
        title: 'Запрос на занятие: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      booked: {
        title: 'Новое занятие: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      confirmed: {
        title: 'Занятие подтверждено: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledByStudent: {
        title: 'Ученик отменил занятие',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelled: {
        title: 'Ваше занятие отменено',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledWithRefund: {
        title: 'Ваше занятие отменено',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Мы вернём {{refundTetri, price}} на карту.',
      },
      notAccepted: {
        title: 'Тренер не принял ваш запрос',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      notAcceptedWithRefund: {
        title: 'Тренер не принял ваш запрос',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Мы вернём {{refundTetri, price}} на карту.',
      },
      latePaymentReceived: {
        title: 'Оплата занятия получена',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      courtAssigned: {
        title: 'Для вашего занятия забронирован корт',
        body: '{{clubName}}, {{startsAt, dateAndTime}}, {{courtName}}. Цена в приложении не меняется.',
      },
      requestExpired: {
        title: 'Запрос на занятие истёк без ответа',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Ученик получил уведомление.',
      },
    },
    reminders: {
      lesson: {
        title: 'Занятие начнётся в {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
} satisfies Translation<typeof english>;
