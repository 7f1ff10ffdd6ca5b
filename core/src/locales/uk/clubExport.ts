import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubExport.ts';

export default {
  bookingExport: {
    title: 'Експорт бронювань',
    download: 'Завантажити CSV',
    statuses: {
      confirmed: 'Підтверджено',
      cancelled: 'Скасовано',
      noShow: 'Неявка',
    },
  },
} satisfies Translation<typeof english>;
