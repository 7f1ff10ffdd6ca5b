import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/effects.ts';

export default {
  effectList: {
    title: 'Що ще зміниться',
    overlapTitle: 'На цей час у вас уже є плани',
    confirm: 'Підтвердити',
    showAll: 'Показати всі ({{effectCount}})',
  },
  effects: {
    bookingOverlaps:
      'На цей час у вас уже є корт: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    lessonOverlaps:
      'У цей час у вас уже є заняття: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    matchOverlaps:
      'У цей час у вас уже є матч: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    tournamentOverlaps:
      'У цей час у вас уже є турнір: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    bookingOrderCancelled:
      'Бронювання скасовується: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    lessonOrderCancelled:
      'Заняття скасовується: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    tournamentOrderCancelled:
      'Корти турніру звільняються: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    matchCancelled: 'Матч скасовується: {{startsAt, dateAndTime}}',
    matchMoved: 'Матч теж переноситься, гравці отримають сповіщення: {{startsAt, dateAndTime}}',
    seatLost: 'Один гравець втрачає місце: у цей час у нього інший матч',
  },
} satisfies Translation<typeof english>;
