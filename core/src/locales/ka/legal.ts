import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/legal.ts';

export default {
  linkPreviews: {
    appDescription:
      'დაჯავშნეთ პადელისა და ჩოგბურთის კორტები, ჩაერთეთ მატჩებსა და ტურნირებში, იპოვეთ მწვრთნელი.',
    bookOnline: 'ნახეთ თავისუფალი კორტები და დაჯავშნეთ ონლაინ',
  },
} satisfies Translation<typeof english>;
