import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/effects.ts';

export default {
  effectList: {
    title: 'Что ещё изменится',
    confirm: 'Подтвердить',
    showAll: 'Показать все ({{effectCount}})',
  },
  effects: {
    bookingOrderCancelled: 'Бронь отменяется: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    lessonOrderCancelled:
      'Занятие отменяется: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    tournamentOrderCancelled:
      'Корты турнира освобождаются: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    matchCancelled: 'Матч отменяется: {{startsAt, dateAndTime}}',
    matchMoved: 'Матч тоже переносится, игроки получат уведомление: {{startsAt, dateAndTime}}',
    seatLost: 'Один игрок теряет место: в это время у него другой матч',
  },
} satisfies Translation<typeof english>;
