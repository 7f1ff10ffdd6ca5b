import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubExport.ts';

export default {
  bookingExport: {
    title: 'ჯავშნების ექსპორტი',
    download: 'CSV-ის ჩამოტვირთვა',
    statuses: {
      confirmed: 'დადასტურებული',
      cancelled: 'გაუქმებული',
      noShow: 'არ გამოცხადდა',
    },
  },
} satisfies Translation<typeof english>;
