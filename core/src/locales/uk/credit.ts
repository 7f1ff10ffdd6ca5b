import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/credit.ts';

export default {
  credit: {
    title: 'Депозит',
    own: 'Депозит у клубах',
    ownHint: 'На корти й товари цього клубу',
    ownUnconfirmed: 'Щоб витрачати його в застосунку, попросіть клуб підтвердити ваш акаунт',
    balance: 'Депозит {{creditTetri, price}}',
    none: 'Депозиту немає.',
    available: 'У вас {{creditTetri, price}}',
    tooLow: 'У вас {{creditTetri, price}}. Забронюйте, а потім сплатіть із нього частину.',
    pay: 'Сплатити {{amountTetri, price}} з депозиту',
    returned: 'Повернуто на депозит: {{amountTetri, price}}',
    sell: 'Поповнити депозит',
    package: '{{creditTetri, price}} за {{amountTetri, price}}',
    bonus: 'Бонус {{bonusTetri, price}}',
    noBonus: 'Без бонусу',
    current: 'Зараз на депозиті',
    afterSale: 'Після поповнення',
    sold: 'На депозит зараховано {{creditTetri, price}}',
    entries: {
      purchase: 'Поповнення',
      bonus: 'Бонус',
      spending: 'Оплата',
      return: 'Повернення',
      correction: 'Виправлення',
      cancelled_purchase: 'Поповнення скасовано',
      import: 'Початковий залишок',
    },
    correction: {
      action: 'Виправити',
      title: 'Виправити депозит',
      balance: 'Правильний залишок',
      submit: 'Встановити залишок {{creditTetri, price}}',
      unchanged: 'Введіть інший залишок',
      hint: 'Гроші не рухаються, виручка не змінюється. Щоб повернути гроші, відкрийте поповнення та скасуйте його.',
    },
    link: {
      message:
        'Депозит поповнено до прив’язки до застосунку, тому витрачати його можна лише в клубі. Уточніть у клієнта, що {{phone}} — його номер.',
      confirm: 'Дозволити оплату в застосунку',
    },
  },
  effects: {
    creditWithdrawn: 'З депозиту клієнта спишеться {{amountTetri, price}}',
    creditUnlinked:
      'Депозит клієнта ({{creditTetri, price}}) зникне з його застосунку й залишиться в клубі',
  },
  errors: {
    insufficient_credit: 'На депозиті доступно лише {{creditTetri, price}}.',
    credit_exceeds_club_charges:
      'З депозиту можна сплатити лише частину клубу: {{maxTetri, price}}.',
    credit_package_changed: 'Цей пакет щойно змінився. Виберіть знову.',
    purchased_credit_spent:
      'За цим поповненням зараховано {{amountTetri, price}}, а лишилося тільки {{creditTetri, price}}, тому скасувати його не можна.',
    purchase_needs_manager:
      'Скасувати поповнення може лише менеджер. Ви можете виправити спосіб оплати.',
    customer_not_linked: 'Цей клієнт не прив’язаний до застосунку.',
  },
  messages: {
    bookings: {
      creditAdded: {
        title: 'Депозит поповнено',
        body: '{{clubName}}. Новий залишок: {{creditTetri, price}}.',
      },
      creditSpent: {
        title: 'Клуб списав оплату з вашого депозиту',
        body: '{{clubName}}. Новий залишок: {{creditTetri, price}}.',
      },
      creditCorrected: {
        title: 'Клуб виправив ваш депозит',
        body: '{{clubName}}. Новий залишок: {{creditTetri, price}}.',
      },
      creditConfirmed: {
        title: 'Тепер депозит можна витрачати в застосунку',
        body: '{{clubName}}, {{creditTetri, price}}',
      },
      overpaymentCredited: {
        title: 'Ви сплатили більше за остаточну ціну',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
} satisfies Translation<typeof english>;
