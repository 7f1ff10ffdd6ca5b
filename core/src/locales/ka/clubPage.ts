import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/clubPage.ts';

export default {
  clubPage: {
    title: 'კლუბის გვერდი',
    upcoming: 'უახლოესი',
    noEvents: 'ჯერ არაფერია დაგეგმილი',
    noEventsHint: 'აქ გამოჩნდება კლუბის ღია მატჩები, ტურნირები და ჯგუფური ვარჯიშები.',
    createMatch: 'მატჩის შექმნა',
    open: 'ნახვა მოთამაშის თვალით',
    shareLink: 'ბმულის გაზიარება',
    slug: 'მოკლე მისამართი',
    slugHint:
      'გამოიყენეთ 3-დან 40-მდე ლათინური ასო, ციფრი ან დეფისი. ძველი მისამართები და დაბეჭდილი პოსტერები კვლავ იმუშავებს.',
    listProduct: 'გამოჩნდეს კლუბის გვერდზე',
    productsHint: 'აირჩიეთ, რომელ პროდუქტებს დაინახავენ მოთამაშეები',
    amenities: 'სერვისები',
    chooseAmenities: 'რა აქვს კლუბს',
    amenityNames: {
      parking: 'პარკინგი',
      changingRooms: 'გასახდელები',
      showers: 'საშხაპეები',
      lockers: 'კარადები',
      cafe: 'კაფე',
      shop: 'მაღაზია',
      wifi: 'უფასო Wi-Fi',
      lighting: 'განათება',
      heating: 'გათბობა',
      playground: 'საბავშვო სივრცე',
      stepFreeAccess: 'ადაპტირებული შესასვლელი',
    },
    poster: {
      print: 'პოსტერის ბეჭდვა',
      share: 'პოსტერის გაზიარება',
      callsToAction: {
        managed: 'დაასკანერეთ და დაჯავშნეთ კორტი',
        external: 'დაასკანერეთ და იპოვეთ თამაში',
      },
      hint: 'მატჩები, ტურნირები და მწვრთნელები. ინსტალაციის გარეშე.',
      telegramHint: 'თუ არაფერი გაიხსნა, დაბეჭდეთ ბრაუზერიდან.',
    },
  },
  errors: {
    club_page_unlisted: 'მოკლე მისამართი და პოსტერი ხელმისაწვდომია, როცა კლუბი გამოქვეყნებულია.',
    club_slug_taken: 'ეს მისამართი სხვა კლუბს ეკუთვნის.',
    club_slug_limit_reached: 'კლუბს შეიძლება ჰქონდეს {{limit}} მისამართი. აირჩიეთ ერთ-ერთი ძველი.',
  },
} satisfies Translation<typeof english>;
