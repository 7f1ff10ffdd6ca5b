import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/discounts.ts';

export default {
  discounts: {
    title: 'ფასდაკლება',
    percent: 'კორტის ჩვეულებრივი ფასიდან',
    hint: 'ვრცელდება ახალ ჯავშნებზე, გახანგრძლივებასა და ტურნირებზე. კლიენტი აპში საკუთარ ფასებს ხედავს. არსებული ჯავშნები, ხელით შეყვანილი ფასები და ვარჯიშები არ იცვლება.',
  },
} satisfies Translation<typeof english>;
