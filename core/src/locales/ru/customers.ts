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
} satisfies Translation<typeof english>;
