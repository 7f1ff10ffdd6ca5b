import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/effects.ts';

export default {
  effectList: {
    title: 'ესეც შეიცვლება',
    overlapTitle: 'ამ დროს უკვე დაკავებული ხართ',
    confirm: 'დადასტურება',
    showAll: 'ყველას ჩვენება ({{effectCount}})',
  },
  effects: {
    bookingOverlaps:
      'ამ დროს უკვე გაქვთ კორტი: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    lessonOverlaps:
      'ამ დროს უკვე გაქვთ ვარჯიში: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    matchOverlaps: 'ამ დროს უკვე გაქვთ მატჩი: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    tournamentOverlaps:
      'ამ დროს უკვე გაქვთ ტურნირი: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    bookingOrderCancelled: 'ჯავშანი უქმდება: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    lessonOrderCancelled: 'ვარჯიში უქმდება: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    tournamentOrderCancelled:
      'ტურნირის კორტები თავისუფლდება: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    matchCancelled: 'მატჩი უქმდება: {{startsAt, dateAndTime}}',
    matchMoved: 'მატჩიც გადაიწევს და მოთამაშეებს ეცნობებათ: {{startsAt, dateAndTime}}',
    seatLost: 'ერთი მოთამაშე კარგავს ადგილს, რადგან ამ დროს სხვა მატჩი აქვს',
  },
} satisfies Translation<typeof english>;
