import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubExport.ts';

export default {
  bookingExport: {
    title: 'Экспорт бронирований',
    download: 'Скачать CSV',
    statuses: {
      confirmed: 'Подтверждено',
      cancelled: 'Отменено',
      noShow: 'Неявка',
    },
  },
} satisfies Translation<typeof english>;
