import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/shares.ts';

export default {
  shares: {
    title: 'Доли',
    unpaid: 'Не оплачено {{amountTetri, price}}',
    paidMeDirectly: 'Мне отдали лично',
    paidDirectly: 'Отдано тому, кто бронировал',
    ownFreeSeat: 'Если место не займут, платите вы',
    freeSeat: 'Если место не займут, платит тот, кто бронировал',
    retained: 'Поздний выход. Вернётся, когда заплатит новый игрок',
    returned: 'Доля возвращена',
    payHint: 'Можно заплатить и в клубе.',
    payBookerHint: 'Если вы не платили в клубе, отдайте свою долю тому, кто бронировал корт.',
    prepaidHint: 'Вы оплатили корт. То, что остальные заплатят клубу, вернётся вам после игры.',
    leaveUntil: 'Выйти с возвратом доли можно до {{deadline, dateAndTime}}.',
    leaveLate: 'Если вы выйдете, оплаченная доля вернётся, только когда новый игрок заплатит свою.',
    reminderLine: 'Ваша доля за корт не оплачена: {{amountTetri, price}}',
    changeLine: 'Доля теперь {{amountTetri, price}}.',
    moveLine:
      'Доля теперь {{amountTetri, price}}. Выйти с возвратом доли можно в течение 24 часов, до начала игры.',
    desk: {
      title: 'Кто платит',
      dueShare: 'К оплате: доля',
      dueRest: 'К оплате: остаток брони',
      dueFromBooker: 'Входит в сумму того, кто бронировал',
      covered: 'Покрыто тем, кто бронировал',
      toReturn: '{{amountTetri, price}} к\u00A0возврату другим игрокам',
      choosePayers: 'Выберите, кто платит',
    },
  },
  effects: {
    shareReturned: 'Возвращается доля игрока: {{name}}, {{amountTetri, price}}',
    guestShareReturned: 'Клуб лично вернёт долю гостя: {{amountTetri, price}}',
    ownShareReturned:
      'Доля возвращается. $t(orders.pendingReturn.{{route}}): {{amountTetri, price}}',
    shareRetained:
      'Срок бесплатной отмены прошёл. Доля ({{amountTetri, price}}) вернётся, только когда новый игрок заплатит свою',
  },
  errors: {
    share_not_payable: 'Клуб уже не может принять эту долю. Её отдают тому, кто бронировал корт.',
    share_already_paid: 'Эта доля уже оплачена, поэтому ничего не записано.',
  },
  messages: {
    matches: {
      sharePaid: {
        title: 'Доля оплачена: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      shareChanged: {
        title: 'Клуб изменил цену корта',
        body: '{{clubName}}, {{startsAt, dateAndTime}}\nДоля теперь {{amountTetri, price}}.',
      },
      shareMarkedPaid: {
        title: 'Ваша доля отмечена как оплаченная',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      shareMarkedUnpaid: {
        title: 'С вашей доли снята отметка об оплате',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      shareReturned: {
        title: 'Вам возвращаются деньги за долю',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
} satisfies Translation<typeof english>;
