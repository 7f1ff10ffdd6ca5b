import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/customers.ts';

export default {
  errors: {
    banned_from_club: 'Клуб не принимает ваши брони. Свяжитесь с клубом.',
    customer_banned:
      'Этот номер в чёрном списке клуба. Менеджер может убрать его оттуда на странице клиента.',
    customer_has_no_phone: 'Для чёрного списка нужен номер телефона. Сначала добавьте его.',
    customer_phone_taken: 'Этот номер есть у другого клиента. Менеджер может их объединить.',
    customer_has_payments:
      'У этого клиента есть платежи, поэтому номер может изменить только менеджер.',
    customers_both_linked:
      'У этих клиентов разные аккаунты в приложении, поэтому их нельзя объединить.',
    order_has_payments:
      'По этой брони есть платежи, поэтому её нельзя передать другому клиенту. Измените или объедините клиента.',
    nothing_to_write_off:
      'Долгов перед клубом здесь нет. Свою долю за занятие может списать только тренер.',
  },
  effects: {
    debtsWrittenOff:
      'Списывает {{amountTetri, price}}. Броней: {{orderCount}}, клиентов: {{customerCount}}',
    coachDebtWrittenOff: 'Списывает {{amountTetri, price}}',
    coachDebtKept: 'Долг тренерам остаётся: {{amountTetri, price}}',
  },
  messages: {
    bookings: {
      debtWrittenOff: {
        title: 'Платить {{amountTetri, price}} не нужно',
        body: 'Клуб «{{clubName}}» списал этот долг за игры по {{startsAt, date}}.',
      },
      coachDebtWrittenOff: {
        title: 'Тренер списал ваш долг {{amountTetri, price}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      writeOffReversed: {
        title: 'Снова к оплате: {{amountTetri, price}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      linkRequested: {
        title: 'Это ваша бронь?',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    clubs: {
      wrongNumber: {
        title: 'Номер клиента оказался неверным',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Владелец номера ответил, что это не его бронь, поэтому номер удалён.',
      },
    },
  },
  debts: {
    collect: 'Принять',
    collectAmount: 'Погасить долг {{amountTetri, price}}',
    dates: 'Не отмечена полная оплата за {{dates}}',
    writeOff: 'Списать',
    writtenOff: 'Списано',
    writeOffTitle: 'Списать долг: {{name}}',
    writeOffHint:
      'Клуб больше не ждёт этих денег, и в выручку они не попадут. Списание можно отменить в каждой брони.',
    writeOffCoachPart: 'Списать свою долю',
    coachWriteOffHint:
      'Ученик больше не должен эту сумму. Списание можно отменить. Долг за корт может списать только клуб.',
    writeOffOld: 'Списать старые долги',
    beforeDate: 'Игры до',
    reverseWriteOff: 'Отменить списание',
  },
  customers: {
    title: 'Клиенты',
    search: 'Найти клиента',
    searchPlaceholder: 'Имя или телефон',
    filters: {
      all: 'Все',
      owing: 'Должники',
      owed: 'К возврату',
      withCredit: 'С депозитом',
      absent: 'Не были {{dayCount}} дней',
      overpaid: 'К возврату',
      cancelledLate: 'Поздние отмены',
      banned: 'Чёрный список',
    },
    empty: {
      cancelledLate: {
        title: 'Поздних отмен нет',
        hint: 'Здесь появятся поздние отмены за последние 30 дней и плата за них.',
      },
      all: {
        title: 'Клиентов пока нет',
        hint: 'Добавьте бронь в календаре, и клиент появится здесь.',
      },
      search: {
        title: 'Клиенты не найдены',
        hint: 'Попробуйте часть имени или последние цифры номера.',
      },
      withCredit: {
        title: 'Ни у кого нет депозита',
        hint: 'Пополнить депозит можно на странице клиента.',
      },
      absent: {
        title: 'Все недавно приходили',
        hint: 'Здесь появятся клиенты, которые перестали приходить.',
      },
      owing: {
        title: 'Долгов нет',
        hint: 'Здесь появятся неоплаченные прошедшие игры и плата за отмены.',
      },
      owed: {
        title: 'Возвращать нечего',
        hint: 'Оплаченная игра, которую отменили или сократили, остаётся здесь до возврата денег.',
      },
      banned: {
        title: 'Чёрный список пуст',
        hint: 'Чтобы добавить клиента, откройте его страницу.',
      },
    },
    open: 'Страница клиента',
    openInCalendar: 'Открыть в календаре',
    suggestions: 'Подходящие клиенты',
    phoneOwner: 'Это номер клиента «{{name}}»',
    existing: 'Клиент из вашей базы',
    deleted: 'Удалённый клиент {{reference}}',
    deletedHint: 'Клиент удалил аккаунт. Для оставшихся расчётов ему показали этот же код.',
    noPhone: 'Нет телефона',
    linked: 'Связан с приложением',
    unlinked: 'Не связан с приложением',
    unlinkWarning:
      'Другой номер отвяжет клиента от его аккаунта в приложении. Он перестанет видеть брони, которые вы для него делаете, и получать уведомления о них.',
    lastVisit: 'Последний визит',
    coachStudents: 'Занятия, которые внесли тренеры',
    book: 'Забронировать',
    newCustomer: 'Новый клиент',
    money: 'Расчёты',
    charged: 'Начислено',
    paid: 'Оплачено',
    visits: 'Визиты',
    visitCount_one: '{{count}} визит',
    visitCount_few: '{{count}} визита',
    visitCount_many: '{{count}} визитов',
    visitCount_other: '{{count}} визита',
    noShows: 'Неявки',
    noShowCount_one: '{{count}} неявка',
    noShowCount_few: '{{count}} неявки',
    noShowCount_many: '{{count}} неявок',
    noShowCount_other: '{{count}} неявки',
    owes: 'Долг {{amountTetri, price}}',
    comingOrders: 'Предстоящие брони',
    pastOrders: 'Прошлые брони',
    orderDate: 'За {{date}}',
    noOrders: 'Бронирований пока нет.',
    trusted: 'Надёжный',
    trustedHint: 'Лимиты неоплаченных броней и турниров не действуют.',
    banned: 'В чёрном списке',
    ban: 'В чёрный список',
    unban: 'Убрать из чёрного списка',
    banMessage:
      'С этим номером нельзя будет бронировать, заниматься и участвовать в играх в вашем клубе. Текущие брони сохранятся.',
    unlistedBans:
      'Номер остаётся в чёрном списке, даже если клиент удалил аккаунт или сменил номер. Чтобы убрать его, добавьте клиента с этим номером.',
    banWarning: 'В чёрном списке останется старый номер, новый туда не попадёт.',
    merge: {
      title: 'Объединить с дублем',
      search: 'Найти дубль',
      question: 'Объединить этих двух клиентов?',
      kept: 'Какого клиента оставить',
      outcome:
        'Останется «{{name}}» с бронями, платежами и заметками обоих. Дубль «{{duplicateName}}» будет удалён.',
      keptPhone: 'Останется номер {{phone}}.',
      removedPhone: 'Номер {{phone}} будет удалён.',
      trusted: 'Клиент останется надёжным.',
      banned: 'Клиент останется в чёрном списке.',
      discount: 'Останется наибольшая скидка: {{percent}}%.',
      credit: 'На депозите будет {{creditTetri, price}}.',
      irreversible: 'Это действие необратимо.',
      confirm: 'Объединить',
    },
    add: 'Добавить клиента',
    customer: 'Клиент',
    balance: 'Баланс',
  },
} satisfies Translation<typeof english>;
