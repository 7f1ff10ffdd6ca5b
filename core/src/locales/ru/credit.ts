import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/credit.ts';

export default {
  credit: {
    title: 'Депозит',
    own: 'Депозит в клубах',
    ownHint: 'На корты и товары этого клуба',
    ownUnconfirmed: 'Чтобы тратить его в приложении, попросите клуб подтвердить ваш аккаунт',
    balance: 'Депозит {{creditTetri, price}}',
    none: 'Депозита нет.',
    available: 'У вас {{creditTetri, price}}',
    tooLow: 'У вас {{creditTetri, price}}. Забронируйте, а затем оплатите с него часть.',
    pay: 'Оплатить {{amountTetri, price}} с депозита',
    returned: 'Возвращено на депозит: {{amountTetri, price}}',
    sell: 'Пополнить депозит',
    package: '{{creditTetri, price}} за {{amountTetri, price}}',
    bonus: 'Бонус {{bonusTetri, price}}',
    noBonus: 'Без бонуса',
    current: 'Сейчас на депозите',
    afterSale: 'После пополнения',
    sold: 'На депозит зачислено {{creditTetri, price}}',
    entries: {
      purchase: 'Пополнение',
      bonus: 'Бонус',
      spending: 'Оплата',
      return: 'Возврат',
      correction: 'Исправление',
      cancelled_purchase: 'Пополнение отменено',
      import: 'Начальный остаток',
    },
    correction: {
      action: 'Исправить',
      title: 'Исправить депозит',
      balance: 'Верный остаток',
      submit: 'Установить остаток {{creditTetri, price}}',
      unchanged: 'Введите другой остаток',
      hint: 'Деньги не движутся, выручка не меняется. Чтобы вернуть деньги, откройте пополнение и отмените его.',
    },
    link: {
      message:
        'Депозит пополнен до привязки к приложению, поэтому тратить его можно только в клубе. Уточните у клиента, что {{phone}} — его номер.',
      confirm: 'Разрешить оплату в приложении',
    },
  },
  effects: {
    creditWithdrawn: 'С депозита клиента спишется {{amountTetri, price}}',
    creditUnlinked:
      'Депозит клиента ({{creditTetri, price}}) пропадёт из его приложения и останется в клубе',
  },
  errors: {
    insufficient_credit: 'На депозите доступно только {{creditTetri, price}}.',
    credit_exceeds_club_charges:
      'С депозита можно оплатить только часть клуба: {{maxTetri, price}}.',
    credit_package_changed: 'Этот пакет только что изменился. Выберите заново.',
    purchased_credit_spent:
      'По этому пополнению зачислено {{amountTetri, price}}, а осталось только {{creditTetri, price}}, поэтому отменить его нельзя.',
    purchase_needs_manager:
      'Отменить пополнение может только менеджер. Вы можете исправить способ оплаты.',
    customer_not_linked: 'Этот клиент не привязан к приложению.',
  },
  messages: {
    bookings: {
      creditAdded: {
        title: 'Депозит пополнен',
        body: '{{clubName}}. Новый остаток: {{creditTetri, price}}.',
      },
      creditSpent: {
        title: 'Клуб списал оплату с вашего депозита',
        body: '{{clubName}}. Новый остаток: {{creditTetri, price}}.',
      },
      creditCorrected: {
        title: 'Клуб исправил ваш депозит',
        body: '{{clubName}}. Новый остаток: {{creditTetri, price}}.',
      },
      creditConfirmed: {
        title: 'Теперь депозит можно тратить в приложении',
        body: '{{clubName}}, {{creditTetri, price}}',
      },
      overpaymentCredited: {
        title: 'Вы заплатили больше итоговой цены',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
} satisfies Translation<typeof english>;
