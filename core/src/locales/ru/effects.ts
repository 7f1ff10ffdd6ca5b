import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/effects.ts';

export default {
  effectList: {
    title: 'Что ещё изменится',
    overlapTitle: 'На это время у вас уже есть планы',
    confirm: 'Подтвердить',
    showAll: 'Показать все ({{effectCount}})',
  },
  effects: {
    bookingOverlaps:
      'На это время у вас уже есть корт: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    lessonOverlaps:
      'В это время у вас уже есть занятие: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    matchOverlaps:
      'В это время у вас уже есть матч: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    tournamentOverlaps:
      'В это время у вас уже есть турнир: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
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
