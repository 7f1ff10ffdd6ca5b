import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubExport.ts';

export default {
  clubExport: {
    title: 'ექსპორტი',
    download: 'XLSX-ის ჩამოტვირთვა',
    table: 'რისი ექსპორტი გსურთ',
    tables: {
      booking: 'ჯავშნები',
      payment: 'გადახდები',
      customer: 'კლიენტები',
      statement: 'ამონაწერი',
    },
    hints: {
      booking: 'ყველა ჯავშანი და თითოეული მეთოდით გადახდილი თანხა.',
      payment: 'ყველა გადახდა და დაბრუნება, მეთოდისა და მიმღების მითითებით.',
      customer: 'სრული სია ვიზიტებით, ვალებით, დეპოზიტებითა და შენიშვნებით.',
      statement: 'აპში ბარათით გადახდები, მათი დაბრუნებები და ჩარიცხვები.',
    },
    statuses: {
      confirmed: 'დადასტურებული',
      cancelled: 'გაუქმებული',
      noShow: 'არ გამოცხადდა',
    },
    entryKinds: {
      payment: 'გადახდა',
      return: 'დაბრუნება',
      reversal: 'გაუქმებული ჩანაწერი',
      settlement: 'ანგარიშსწორება მწვრთნელთან',
    },
    columns: {
      includedProducts: 'მათ შორის პროდუქტები',
      notCharged: 'გაუქმებული ან ჩამოწერილი',
      due: 'გადასახდელი',
      discount: 'ფასდაკლება, %',
      payer: 'გადამხდელი',
      actor: 'მიიღო',
    },
  },
} satisfies Translation<typeof english>;
