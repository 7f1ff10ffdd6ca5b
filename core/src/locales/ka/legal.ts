import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/legal.ts';

export default {
  linkPreviews: {
    appDescription:
      'დაჯავშნეთ პადელისა და ჩოგბურთის კორტები, ჩაერთეთ მატჩებსა და ტურნირებში, იპოვეთ მწვრთნელი.',
    bookOnline: 'ნახეთ თავისუფალი კორტები და დაჯავშნეთ ონლაინ',
    coach: 'მწვრთნელი',
    cancelled: 'გაუქმებულია',
    levels: 'დონე {{minRatingMilli, rating}}–{{maxRatingMilli, rating}}',
    matchNames: {
      competitive: 'სარეიტინგო მატჩი',
      friendly: 'ამხანაგური მატჩი',
    },
  },
  legal: {
    terms: 'სარგებლობის პირობები',
    privacyPolicy: 'მონაცემთა დაცვის პოლიტიკა',
    consent: 'აპით სარგებლობით ეთანხმებით მის პირობებსა და მონაცემთა დაცვის პოლიტიკას.',
    updated: 'განახლდა: {{date}}',
    operator: 'სერვისის ოპერატორი',
    contact: 'მოგვწერეთ',
  },
} satisfies Translation<typeof english>;
