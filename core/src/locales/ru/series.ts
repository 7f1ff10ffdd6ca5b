import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/series.ts';

export default {
  errors: {
    series_ended: 'У этой еженедельной брони нет следующих недель.',
    series_too_long: 'Недель вперёд у еженедельной брони может быть не больше {{maxWeeks}}.',
  },
  effects: {
    weekMoved:
      '{{oldCourtName}}, {{oldStartsAt, dateAndTime}}–{{oldEndsAt, time}} → {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
    weekRepriced: '{{startsAt, dateAndTime}}: {{oldPriceTetri, price}} → {{priceTetri, price}}',
    weeksOverpaid: 'Оплаченные недели стали дешевле. К возврату: {{amountTetri, price}}',
    weekReassigned: '{{startsAt, dateAndTime}}: новый клиент — {{name}}',
  },
  messages: {
    bookings: {
      seriesChangedByClub: {
        title: 'Клуб изменил ваше еженедельное бронирование',
        body: '{{clubName}}. Изменено недель: {{weekCount}}. Первая теперь: {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
      },
      seriesCancelledOnRequestWithFee: {
        title: 'Отменено по вашей просьбе',
        body: '{{clubName}}, {{startsAt, dateAndTime}} и все следующие недели. Плата за позднюю отмену: {{feeTetri, price}}.',
      },
    },
  },
  series: {
    title: 'Еженедельная бронь',
    weeks: 'Недели',
    total: 'Итого',
    conflicts: {
      taken: 'Занято',
      closed: 'Закрыто',
    },
    scope: {
      label: 'Какие недели',
      single: 'Эта неделя',
      following: 'Эта и следующие',
      later: 'Следующие недели',
    },
    change_one: 'Изменить {{count}} неделю',
    change_few: 'Изменить {{count}} недели',
    change_many: 'Изменить {{count}} недель',
    change_other: 'Изменить {{count}} недели',
    confirmChange: 'Изменить эти недели?',
    unchanged: 'Выберите другой корт, время или длительность',
    priceHint: 'Оставьте пустым, чтобы сохранить цену каждой недели.',
    pay: 'Оплата за несколько недель',
    extend: 'Добавить недели',
    cancelLater: 'Отменить следующие недели',
  },
} satisfies Translation<typeof english>;
