import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/products.ts';

export default {
  products: {
    title: 'პროდუქტები',
    listTitle: 'ქირა და საქონელი',
    add: 'პროდუქტის დამატება',
    name: 'დასახელება',
    price: 'ფასი',
    empty: 'პროდუქტები ჯერ არ არის',
    hint: 'ჩოგნის ქირა, ბურთები ან წყალი. თანამშრომლები მათ ჯავშანს ამატებენ ან კალენდრიდან ყიდიან.',
    delete: 'წაშლა',
    deleteTitle: 'შეწყდეს გაყიდვა?',
    soldHint: 'უკვე გაყიდული არ შეიცვლება.',
    packages: {
      title: 'დეპოზიტის პაკეტები',
      add: 'პაკეტის დამატება',
      amount: 'კლიენტი იხდის',
      bonus: 'ბონუსი',
      empty: 'პაკეტები ჯერ არ არის',
      hint: 'კლიენტი წინასწარ იხდის და თანხას კორტებსა და პროდუქტებზე ხარჯავს. დასაწყებად დაამატეთ პაკეტი, ბონუსით ან მის გარეშე.',
    },
  },
  sales: {
    sell: 'გაყიდვა',
    recent: 'ბოლო',
    empty: 'ჯერ არაფერი გაყიდულა',
    chooseProduct: 'აირჩიეთ პროდუქტი',
    chooseCustomer: 'კლიენტის არჩევა',
    removeCustomer: 'გაყიდვა სახელის გარეშე',
    walkIn: 'სტუმარი',
    sold: 'გაიყიდა: {{amountTetri, price}}',
    cancel: 'გაყიდვის გაუქმება',
    cancelTitle: 'გაუქმდეს ეს გაყიდვა?',
    keep: 'დატოვება',
  },
  effects: {
    saleCancelled: 'გაუქმდება გაყიდვა: {{startsAt, dateAndTime}}',
  },
  errors: {
    product_name_taken: 'ეს დასახელება სხვა პროდუქტს აქვს.',
    credit_package_amount_taken: 'ეს ფასი სხვა პაკეტს აქვს.',
    offering_limit_reached: 'სიაში მაქსიმუმ {{limit}} ჩანაწერი ეტევა. ჯერ ერთი წაშალეთ.',
    products_not_editable:
      'პროდუქტი ემატება მხოლოდ კორტის დადასტურებულ ჯავშანს, რომელიც არ გაცდენილა.',
    sale_paid_in_full:
      'გაყიდვის თანხას სრულად იხდიან. სხვა თანხისთვის გააუქმეთ და ხელახლა გაყიდეთ.',
  },
  messages: {
    bookings: {
      productsChanged: {
        title: 'პროდუქტები თქვენს ჯავშანზე: {{productTetri, price}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
} satisfies Translation<typeof english>;
