import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/legal.ts';

export default {
  linkPreviews: {
    appDescription:
      'Бронюйте корти для паделу й тенісу, грайте в матчах і турнірах, знаходьте тренера.',
    bookOnline: 'Вільні корти й бронювання онлайн',
  },
} satisfies Translation<typeof english>;
