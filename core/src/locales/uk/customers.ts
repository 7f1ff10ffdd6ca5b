import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/customers.ts';

export default {
  errors: {
    banned_from_club: 'Клуб не приймає ваші бронювання. Зв’яжіться з клубом.',
    customer_banned:
      'Цей номер заблоковано в клубі. Менеджер може зняти блокування на сторінці клієнта.',
    customer_has_no_phone: 'Для блокування потрібен номер телефону. Спершу додайте його.',
    customer_phone_taken: 'Цей номер має інший клієнт. Менеджер може їх об’єднати.',
    customer_has_payments: 'Цей клієнт має платежі, тому номер може змінити лише менеджер.',
    customers_both_linked:
      'Ці клієнти мають різні акаунти в застосунку, тому їх не можна об’єднати.',
    order_has_payments:
      'За цим бронюванням є платежі, тому його не можна передати іншому клієнту. Змініть або об’єднайте клієнта.',
  },
  messages: {
    bookings: {
      linkRequested: {
        title: 'Це ваше бронювання?',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    clubs: {
      wrongNumber: {
        title: 'Номер клієнта виявився неправильним',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Власник номера відповів, що це не його бронювання, тому номер видалено.',
      },
    },
  },
} satisfies Translation<typeof english>;
