import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/legal.ts';

export default {
  linkPreviews: {
    appDescription:
      'Бронируйте корты для падела и тенниса, играйте в матчах и турнирах, находите тренера.',
    bookOnline: 'Свободные корты и бронирование онлайн',
  },
} satisfies Translation<typeof english>;
