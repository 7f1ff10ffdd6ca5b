import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/orders.ts';

export default {
  orders: {
    title: 'Начисления и платежи',
    chargesTitle: 'Начисления',
    paymentsTitle: 'Платежи',
    charges: {
      court: 'Корт',
      coaching: 'Тренер',
      credit: 'Депозит',
      extension: 'Продление',
      shortening: 'Сокращение',
      adjustment: 'Изменение цены',
      reversal: 'Отмена',
      no_show: 'Пропуск',
      cancellation_fee: 'Плата за позднюю отмену',
      no_show_fee: 'Плата за неявку',
      write_off: 'Списано',
      waiver: 'Плата отменена',
    },
    total: 'Итого',
    paidOfTotal: '{{paidTetri, price}} из {{totalTetri, price}}',
    due: 'К оплате',
    unpaid: 'Не оплачено',
    payment: {
      card: 'Оплачено картой',
      credit: 'Оплачено с депозита',
      cash: 'Оплачено наличными',
      terminal: 'Оплачено через терминал',
      transfer: 'Оплачено переводом',
      coach: 'Оплачено тренеру наличными',
    },
    return: {
      card: 'Возврат на карту',
      credit: 'Возвращено на депозит',
      cash: 'Возвращено наличными',
      terminal: 'Возвращено через терминал',
      transfer: 'Возвращено переводом',
      coach: 'Возвращено тренером',
    },
    reversal: 'Исправление ошибки',
    refundPending: 'В обработке',
    refundAfterEnd: 'Автоматически после окончания игры',
    pendingReturn: {
      card: 'Вернётся на карту',
      credit: 'Вернётся на депозит',
      cash: 'Клуб вернёт наличными',
      terminal: 'Клуб вернёт через терминал',
      transfer: 'Клуб вернёт переводом',
      coach: 'Тренер вернёт наличными',
    },
    outcome: {
      noFee: 'Платы за отмену нет.',
      fee: 'Плата за позднюю отмену: {{feeTetri, price}}.',
      kept: 'Уже оплаченные {{keptTetri, price}} не возвращаются.',
      due: 'Останется оплатить {{dueTetri, price}}.',
      return: '{{label}}: {{amountTetri, price}}.',
    },
    badges: {
      due: 'К оплате {{amountTetri, price}}',
      unpaid: 'Не оплачено {{amountTetri, price}}',
      overpaid: 'К возврату {{amountTetri, price}}',
      paid: 'Оплачено',
    },
    returnInPerson: 'Вам вернут лично: {{amountTetri, price}}',
    payClubHint: 'Оплатить можно в клубе.',
    payCoachHint: 'Можно заплатить тренеру наличными.',
    payClubOrCoachHint: 'Можно оплатить в клубе или наличными тренеру.',
    lateFee: 'Поздняя отмена или неявка стоит {{feeTetri, price}}.',
    freeWhileUnpaid: 'Пока вы не оплатили, отмена бесплатна.',
  },
  effects: {
    moneyReturned: '$t(orders.pendingReturn.{{route}}): {{amountTetri, price}}',
    paymentKept: 'Уже оплаченные {{feeTetri, price}} удерживаются',
    amountDue: 'Ученик снова должен {{dueTetri, price}}',
  },
  errors: {
    unpaid_limit_reached:
      'Достигнут лимит неоплаченных броней в клубе ({{maxUnpaidBookings}}). Оплатите картой или отмените одну.',
    free_cancellation_ended: 'Срок бесплатной отмены только что истёк, поэтому ничего не отменено.',
    booking_not_confirmed: 'Бронирование отменено или ещё ждёт оплаты картой.',
    booking_not_started: 'Это бронирование ещё не началось.',
    desk_payment_exceeds_due: 'К оплате только {{maxTetri, price}}.',
    cancellation_fee_changed:
      'Теперь отмена стоит {{feeTetri, price}}, поэтому ничего не отменено.',
    amount_due_changed: 'Теперь к оплате {{dueTetri, price}}. Деньги не списаны.',
    nothing_due: 'Платить больше ничего не нужно.',
    hold_ended: 'Время на оплату истекло. Забронируйте заново.',
    order_awaits_card_payment: 'Клиент сейчас оплачивает это картой.',
    return_exceeds_overpayment: 'Этим способом осталось вернуть только {{maxTetri, price}}.',
    transfer_already_reversed:
      'Эту запись только что отменили, поэтому ничего не записано. Проверьте платежи ещё раз.',
    transfer_not_reversible:
      'Эту запись нельзя отменить. Если часть платежа возвращена, сначала отмените возврат.',
  },
  messages: {
    bookings: {
      cancelledOnRequest: {
        title: 'Отменено по вашей просьбе',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledOnRequestWithFee: {
        title: 'Отменено по вашей просьбе',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Плата за позднюю отмену: {{feeTetri, price}}.',
      },
      seriesCancelledOnRequest: {
        title: 'Отменено по вашей просьбе',
        body: '{{clubName}}, {{startsAt, dateAndTime}} и все следующие недели',
      },
      paymentNotDue: {
        title: 'Пока вы платили, сумма изменилась',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Мы вернём {{refundTetri, price}} на карту.',
      },
      overpaymentRefunded: {
        title: 'Вы заплатили больше итоговой цены',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Мы вернём {{refundTetri, price}} на карту.',
      },
      feeWaived: {
        title: 'Плата {{feeTetri, price}} отменена',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      feeWaivedWithRefund: {
        title: 'Плата {{feeTetri, price}} отменена',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. {{refundTetri, price}} вернётся на вашу карту.',
      },
      paymentCorrected: {
        title: 'Запись об оплате исправлена',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Проверьте, что оплачено и сколько осталось.',
      },
    },
    lessons: {
      markedNoShow: {
        title: 'Тренер отметил занятие как пропущенное',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Если вы были на занятии, сообщите тренеру.',
      },
      noShowRemoved: {
        title: 'Отметка о пропуске занятия снята',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
} satisfies Translation<typeof english>;
