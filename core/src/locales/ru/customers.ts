import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/customers.ts';

export default {
  errors: {
    banned_from_club: 'Клуб не принимает ваши брони. Свяжитесь с клубом.',
    customer_banned:
      'Этот номер заблокирован в клубе. Менеджер может снять блокировку на странице клиента.',
    customer_has_no_phone: 'Для блокировки нужен номер телефона. Сначала добавьте его.',
    customer_phone_taken: 'Этот номер есть у другого клиента. Менеджер может их объединить.',
    customer_has_payments:
      'У этого клиента есть платежи, поэтому номер может изменить только менеджер.',
    customers_both_linked:
      'У этих клиентов разные аккаунты в приложении, поэтому их нельзя объединить.',
    order_has_payments:
      'По этой брони есть платежи, поэтому её нельзя передать другому клиенту. Измените или объедините клиента.',
  },
  messages: {
    bookings: {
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
  customers: {
    title: 'Клиенты',
    search: 'Найти клиента',
    searchPlaceholder: 'Имя или телефон',
    filters: {
      all: 'Все',
      unpaid: 'Не оплачено',
      overpaid: 'К возврату',
      banned: 'Чёрный список',
    },
    empty: {
      all: {
        title: 'Клиентов пока нет',
        hint: 'Добавьте бронь в календаре, и клиент появится здесь.',
      },
      search: {
        title: 'Клиенты не найдены',
        hint: 'Попробуйте часть имени или последние цифры номера.',
      },
      unpaid: {
        title: 'Долгов нет',
        hint: 'Здесь появятся неоплаченные прошедшие игры и плата за отмены.',
      },
      overpaid: {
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
    existing: 'Клиент из вашей базы',
    deleted: 'Удалённый клиент {{reference}}',
    deletedHint: 'Клиент удалил аккаунт. Для оставшихся расчётов ему показали этот же код.',
    noPhone: 'Нет телефона',
    linked: 'Связан с приложением',
    unlinked: 'Не связан с приложением',
    unlinkWarning:
      'Другой номер отвяжет клиента от его аккаунта в приложении. Он перестанет видеть брони, которые вы для него делаете, и получать уведомления о них.',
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
    collect: 'Принять {{dueTetri, price}} за {{date, date}}',
    orders: 'Бронирования',
    noOrders: 'Бронирований пока нет.',
    trusted: 'Надёжный',
    trustedHint: 'Лимиты неоплаченных броней и турниров не действуют.',
    banned: 'В чёрном списке',
    ban: 'В чёрный список',
    unban: 'Убрать из чёрного списка',
    banMessage:
      'С этим номером нельзя будет бронировать, заниматься и участвовать в играх в вашем клубе. Текущие брони сохранятся.',
    banWarning: 'В чёрном списке останется старый номер, новый туда не попадёт.',
    merge: {
      title: 'Объединить с дублем',
      search: 'Найти дубль',
      question: 'Объединить этих двух клиентов?',
      outcome:
        'Останется «{{name}}» с бронями, платежами и заметками обоих. Дубль «{{duplicateName}}» будет удалён.',
      keptPhone: 'Останется номер {{phone}}.',
      removedPhone: 'Номер {{phone}} будет удалён.',
      trusted: 'Клиент останется надёжным.',
      banned: 'Клиент останется в чёрном списке.',
      irreversible: 'Это действие необратимо.',
      confirm: 'Объединить',
    },
    add: 'Добавить клиента',
    customer: 'Клиент',
    balance: 'Баланс',
  },
} satisfies Translation<typeof english>;
