import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/products.ts';

export default {
  products: {
    title: 'Товары',
    listTitle: 'Аренда и продажа',
    add: 'Добавить товар',
    name: 'Название',
    price: 'Цена',
    empty: 'Товаров пока нет',
    hint: 'Аренда ракетки, мячи или вода. Сотрудники добавляют их к брони или продают из календаря.',
    delete: 'Удалить',
    deleteTitle: 'Снять с продажи?',
    soldHint: 'Уже проданное не изменится.',
    packages: {
      title: 'Пакеты депозита',
      add: 'Добавить пакет',
      amount: 'Клиент платит',
      bonus: 'Бонус',
      empty: 'Пакетов пока нет',
      hint: 'Клиент платит заранее и тратит деньги на корты и товары. Чтобы начать, добавьте пакет с бонусом или без.',
    },
  },
  sales: {
    sell: 'Продать',
    recent: 'Недавние',
    empty: 'Продаж пока нет',
    chooseProduct: 'Выберите товар',
    chooseCustomer: 'Выбрать клиента',
    removeCustomer: 'Продать без имени',
    walkIn: 'Посетитель',
    sold: 'Продано на {{amountTetri, price}}',
    cancel: 'Отменить продажу',
    cancelTitle: 'Отменить эту продажу?',
    keep: 'Оставить',
  },
  effects: {
    saleCancelled: 'Отменяется продажа: {{startsAt, dateAndTime}}',
  },
  errors: {
    product_name_taken: 'Товар с таким названием уже есть.',
    credit_package_amount_taken: 'Пакет с такой ценой уже есть.',
    offering_limit_reached: 'В этом списке может быть не больше {{limit}}. Сначала удалите лишнее.',
    products_not_editable: 'Товары можно добавить только к подтверждённой брони корта без неявки.',
    sale_paid_in_full:
      'Продажа оплачивается целиком. Для другой суммы отмените её и продайте заново.',
  },
  messages: {
    bookings: {
      productsChanged: {
        title: 'Товары в вашей брони: {{productTetri, price}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
} satisfies Translation<typeof english>;
