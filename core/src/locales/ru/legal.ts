import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/legal.ts';

export default {
  linkPreviews: {
    appDescription:
      'Бронируйте корты для падела и тенниса, играйте в матчах и турнирах, находите тренера.',
    bookOnline: 'Свободные корты и бронирование онлайн',
    coach: 'Тренер',
    cancelled: 'Отменён',
    levels: 'Уровень {{minRatingMilli, rating}}–{{maxRatingMilli, rating}}',
    matchNames: {
      competitive: 'Рейтинговый матч',
      friendly: 'Товарищеский матч',
    },
  },
  legal: {
    terms: 'Условия использования',
    privacyPolicy: 'Политика конфиденциальности',
    consent:
      'Пользуясь приложением, вы принимаете условия использования и политику конфиденциальности.',
    updated: 'Обновлено {{date}}',
    operator: 'Оператор сервиса',
    contact: 'Напишите нам',
  },
} satisfies Translation<typeof english>;
