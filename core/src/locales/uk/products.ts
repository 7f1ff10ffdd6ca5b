import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/products.ts';

export default {
  products: {
    title: 'Товари',
    listTitle: 'Оренда та продаж',
    add: 'Додати товар',
    name: 'Назва',
    price: 'Ціна',
    empty: 'Товарів поки немає',
    hint: 'Оренда ракетки, м’ячі або вода. Працівники додають їх до бронювання або продають із календаря.',
    delete: 'Видалити',
    deleteTitle: 'Зняти з продажу?',
    soldHint: 'Уже продане не зміниться.',
    packages: {
      title: 'Пакети депозиту',
      add: 'Додати пакет',
      amount: 'Клієнт сплачує',
      bonus: 'Бонус',
      empty: 'Пакетів поки немає',
      hint: 'Клієнт сплачує наперед і витрачає гроші на корти й товари. Щоб почати, додайте пакет із бонусом або без.',
    },
  },
  sales: {
    sell: 'Продати',
    recent: 'Останні',
    empty: 'Продажів поки немає',
    chooseProduct: 'Виберіть товар',
    chooseCustomer: 'Вибрати клієнта',
    removeCustomer: 'Продати без імені',
    walkIn: 'Відвідувач',
    sold: 'Продано на {{amountTetri, price}}',
    cancel: 'Скасувати продаж',
    cancelTitle: 'Скасувати цей продаж?',
    keep: 'Залишити',
  },
  effects: {
    saleCancelled: 'Скасовується продаж: {{startsAt, dateAndTime}}',
  },
  errors: {
    product_name_taken: 'Товар із такою назвою вже є.',
    credit_package_amount_taken: 'Пакет із такою ціною вже є.',
    offering_limit_reached: 'У цьому списку може бути не більше {{limit}}. Спершу видаліть зайве.',
    products_not_editable:
      'Товари можна додати лише до підтвердженого бронювання корту без неявки.',
    sale_paid_in_full:
      'Продаж сплачується повністю. Для іншої суми скасуйте його та продайте знову.',
  },
  messages: {
    bookings: {
      productsChanged: {
        title: 'Товари у вашому бронюванні: {{productTetri, price}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
} satisfies Translation<typeof english>;
