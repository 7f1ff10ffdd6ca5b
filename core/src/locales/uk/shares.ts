import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/shares.ts';

export default {
  shares: {
    title: 'Частки',
    unpaid: 'Не сплачено {{amountTetri, price}}',
    paidMeDirectly: 'Мені віддали особисто',
    paidDirectly: 'Віддано тому, хто бронював',
    ownFreeSeat: 'Якщо місце не займуть, платите ви',
    freeSeat: 'Якщо місце не займуть, платить той, хто бронював',
    retained: 'Пізній вихід. Повернеться, коли заплатить новий гравець',
    returned: 'Частку повернуто',
    payHint: 'Можна заплатити й у клубі.',
    payBookerHint: 'Якщо ви не платили в клубі, віддайте свою частку тому, хто бронював корт.',
    prepaidHint: 'Ви сплатили за корт. Те, що інші заплатять клубу, повернеться вам після гри.',
    leaveUntil: 'Вийти з поверненням частки можна до {{deadline, dateAndTime}}.',
    leaveLate:
      'Якщо ви вийдете, сплачена частка повернеться, лише коли новий гравець заплатить свою.',
    reminderLine: 'Вашу частку за корт не сплачено: {{amountTetri, price}}',
    changeLine: 'Частка тепер {{amountTetri, price}}.',
    moveLine:
      'Частка тепер {{amountTetri, price}}. Вийти з поверненням частки можна протягом 24 годин, до початку гри.',
    desk: {
      title: 'Хто платить',
      dueShare: 'До сплати: частка',
      dueRest: 'До сплати: решта бронювання',
      dueFromBooker: 'Входить у суму того, хто бронював',
      covered: 'Покрито тим, хто бронював',
      toReturn: '{{amountTetri, price}} до\u00A0повернення іншим гравцям',
      choosePayers: 'Оберіть, хто платить',
    },
  },
  effects: {
    shareReturned: 'Повертається частка гравця: {{name}}, {{amountTetri, price}}',
    guestShareReturned: 'Клуб особисто поверне частку гостя: {{amountTetri, price}}',
    ownShareReturned:
      'Частка повертається. $t(orders.pendingReturn.{{route}}): {{amountTetri, price}}',
    shareRetained:
      'Строк безкоштовного скасування минув. Частка ({{amountTetri, price}}) повернеться, лише коли новий гравець заплатить свою',
  },
  errors: {
    share_not_payable: 'Клуб уже не може прийняти цю частку. Її віддають тому, хто бронював корт.',
    share_already_paid: 'Цю частку вже сплачено, тому нічого не записано.',
  },
  messages: {
    matches: {
      sharePaid: {
        title: 'Частку сплачено: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      shareChanged: {
        title: 'Клуб змінив ціну корту',
        body: '{{clubName}}, {{startsAt, dateAndTime}}\nЧастка тепер {{amountTetri, price}}.',
      },
      shareMarkedPaid: {
        title: 'Вашу частку позначено як сплачену',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      shareMarkedUnpaid: {
        title: 'З вашої частки знято позначку про оплату',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      shareReturned: {
        title: 'Вам повертаються гроші за частку',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
} satisfies Translation<typeof english>;
