import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/series.ts';

export default {
  errors: {
    series_ended: 'Це щотижневе бронювання не має наступних тижнів.',
    series_too_long:
      'Тижнів наперед у щотижневому бронюванні може бути не більше ніж {{maxWeeks}}.',
  },
  effects: {
    weekMoved:
      '{{oldCourtName}}, {{oldStartsAt, dateAndTime}}–{{oldEndsAt, time}} → {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
    weekRepriced: '{{startsAt, dateAndTime}}: {{oldPriceTetri, price}} → {{priceTetri, price}}',
    weeksOverpaid: 'Оплачені тижні подешевшали. До повернення: {{amountTetri, price}}',
    weekReassigned: '{{startsAt, dateAndTime}}: новий клієнт — {{name}}',
  },
  messages: {
    bookings: {
      seriesChangedByClub: {
        title: 'Клуб змінив ваше щотижневе бронювання',
        body: '{{clubName}}. Змінено тижнів: {{weekCount}}. Перший тепер: {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}, {{priceTetri, price}}',
      },
      seriesCancelledOnRequestWithFee: {
        title: 'Скасовано на ваше прохання',
        body: '{{clubName}}, {{startsAt, dateAndTime}} і всі наступні тижні. Плата за пізнє скасування: {{feeTetri, price}}.',
      },
    },
  },
  series: {
    title: 'Щотижневе бронювання',
    weeks: 'Тижні',
    total: 'Разом',
    conflicts: {
      taken: 'Зайнято',
      closed: 'Зачинено',
    },
    scope: {
      label: 'Які тижні',
      single: 'Цей тиждень',
      following: 'Цей і наступні',
      later: 'Наступні тижні',
    },
    change_one: 'Змінити {{count}} тиждень',
    change_few: 'Змінити {{count}} тижні',
    change_many: 'Змінити {{count}} тижнів',
    change_other: 'Змінити {{count}} тижні',
    confirmChange: 'Змінити ці тижні?',
    unchanged: 'Виберіть інший корт, час або тривалість',
    priceHint: 'Залиште порожнім, щоб зберегти ціну кожного тижня.',
    pay: 'Оплата за кілька тижнів',
    extend: 'Додати тижні',
    cancelLater: 'Скасувати наступні тижні',
  },
} satisfies Translation<typeof english>;
