import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/orders.ts';

export default {
  orders: {
    title: 'Нарахування та платежі',
    chargesTitle: 'Нарахування',
    paymentsTitle: 'Платежі',
    charges: {
      court: 'Корт',
      coaching: 'Тренер',
      credit: 'Депозит',
      extension: 'Продовження',
      shortening: 'Скорочення',
      adjustment: 'Зміна ціни',
      reversal: 'Скасування',
      no_show: 'Пропуск',
      cancellation_fee: 'Плата за пізнє скасування',
      no_show_fee: 'Плата за неявку',
      write_off: 'Списано',
      waiver: 'Плату скасовано',
    },
    total: 'Разом',
    paidOfTotal: '{{paidTetri, price}} із {{totalTetri, price}}',
    due: 'До сплати',
    unpaid: 'Не сплачено',
    payment: {
      card: 'Сплачено карткою',
      credit: 'Сплачено з депозиту',
      cash: 'Сплачено готівкою',
      terminal: 'Сплачено через термінал',
      transfer: 'Сплачено переказом',
      coach: 'Сплачено тренеру готівкою',
    },
    return: {
      card: 'Повернення на картку',
      credit: 'Повернуто на депозит',
      cash: 'Повернуто готівкою',
      terminal: 'Повернуто через термінал',
      transfer: 'Повернуто переказом',
      coach: 'Повернуто тренером',
    },
    reversal: 'Виправлення помилки',
    refundPending: 'В обробці',
    refundAfterEnd: 'Автоматично після завершення гри',
    pendingReturn: {
      card: 'Повернеться на картку',
      credit: 'Повернеться на депозит',
      cash: 'Клуб поверне готівкою',
      terminal: 'Клуб поверне через термінал',
      transfer: 'Клуб поверне переказом',
      coach: 'Тренер поверне готівкою',
    },
    outcome: {
      noFee: 'Плати за скасування немає.',
      fee: 'Плата за пізнє скасування: {{feeTetri, price}}.',
      kept: 'Уже сплачені {{keptTetri, price}} не повертаються.',
      due: 'Залишиться сплатити {{dueTetri, price}}.',
      return: '{{label}}: {{amountTetri, price}}.',
    },
    badges: {
      due: 'До сплати {{amountTetri, price}}',
      unpaid: 'Не сплачено {{amountTetri, price}}',
      overpaid: 'До повернення {{amountTetri, price}}',
      paid: 'Сплачено',
    },
    returnInPerson: 'Вам повернуть особисто: {{amountTetri, price}}',
    payClubHint: 'Сплатити можна в клубі.',
    payCoachHint: 'Можна заплатити тренеру готівкою.',
    payClubOrCoachHint: 'Можна сплатити в клубі або готівкою тренеру.',
    lateFee: 'Пізнє скасування або неявка коштує {{feeTetri, price}}.',
    freeWhileUnpaid: 'Поки ви не сплатили, скасування безкоштовне.',
  },
  effects: {
    moneyReturned: '$t(orders.pendingReturn.{{route}}): {{amountTetri, price}}',
    paymentKept: 'Уже сплачені {{feeTetri, price}} утримуються',
    amountDue: 'Учень знову винен {{dueTetri, price}}',
  },
  errors: {
    unpaid_limit_reached:
      'Досягнуто ліміту несплачених бронювань у клубі ({{maxUnpaidBookings}}). Сплатіть карткою або скасуйте одне.',
    free_cancellation_ended:
      'Термін безкоштовного скасування щойно минув, тому нічого не скасовано.',
    booking_not_confirmed: 'Бронювання скасовано або ще чекає на оплату карткою.',
    booking_not_started: 'Це бронювання ще не почалося.',
    desk_payment_exceeds_due: 'До сплати лише {{maxTetri, price}}.',
    cancellation_fee_changed:
      'Тепер скасування коштує {{feeTetri, price}}, тому нічого не скасовано.',
    amount_due_changed: 'Тепер до сплати {{dueTetri, price}}. Гроші не списано.',
    nothing_due: 'Сплачувати більше нічого не потрібно.',
    hold_ended: 'Час на оплату минув. Забронюйте знову.',
    order_awaits_card_payment: 'Клієнт зараз оплачує це карткою.',
    return_exceeds_overpayment: 'Цим способом залишилося повернути лише {{maxTetri, price}}.',
    transfer_already_reversed:
      'Цей запис щойно скасували, тому нічого не записано. Перевірте платежі ще раз.',
    transfer_not_reversible:
      'Цей запис не можна скасувати. Якщо частину платежу повернуто, спершу скасуйте повернення.',
  },
  messages: {
    bookings: {
      cancelledOnRequest: {
        title: 'Скасовано на ваше прохання',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledOnRequestWithFee: {
        title: 'Скасовано на ваше прохання',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Плата за пізнє скасування: {{feeTetri, price}}.',
      },
      seriesCancelledOnRequest: {
        title: 'Скасовано на ваше прохання',
        body: '{{clubName}}, {{startsAt, dateAndTime}} і всі наступні тижні',
      },
      paymentNotDue: {
        title: 'Поки ви сплачували, сума змінилася',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Ми повернемо {{refundTetri, price}} на картку.',
      },
      overpaymentRefunded: {
        title: 'Ви сплатили більше за остаточну ціну',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Ми повернемо {{refundTetri, price}} на картку.',
      },
      feeWaived: {
        title: 'Плату {{feeTetri, price}} скасовано',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      feeWaivedWithRefund: {
        title: 'Плату {{feeTetri, price}} скасовано',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} повернеться на вашу картку.',
      },
      paymentCorrected: {
        title: 'Запис про оплату виправлено',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Перевірте, що сплачено і скільки залишилося.',
      },
    },
    lessons: {
      markedNoShow: {
        title: 'Тренер позначив заняття як пропущене',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Якщо ви були на занятті, повідомте тренера.',
      },
      noShowRemoved: {
        title: 'Позначку про пропуск заняття знято',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
} satisfies Translation<typeof english>;
