import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/legal.ts';

export default {
  linkPreviews: {
    appDescription:
      'Бронюйте корти для паделу й тенісу, грайте в матчах і турнірах, знаходьте тренера.',
    bookOnline: 'Вільні корти й бронювання онлайн',
    coach: 'Тренер',
    cancelled: 'Скасовано',
    levels: 'Рівень {{minRatingMilli, rating}}–{{maxRatingMilli, rating}}',
    matchNames: {
      competitive: 'Рейтинговий матч',
      friendly: 'Товариський матч',
    },
  },
  legal: {
    terms: 'Умови користування',
    privacyPolicy: 'Політика конфіденційності',
    consent:
      'Користуючись застосунком, ви приймаєте умови користування та політику конфіденційності.',
    updated: 'Оновлено {{date}}',
    operator: 'Оператор сервісу',
    contact: 'Напишіть нам',
  },
} satisfies Translation<typeof english>;
