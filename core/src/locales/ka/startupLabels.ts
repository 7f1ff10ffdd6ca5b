import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/startupLabels.ts';

export default {
  bookingMoves: {
    title: 'დროის შეცვლა',
  },
  classes: {
    class: 'ჯგუფური ვარჯიში',
    spot: 'ადგილი ჯგუფში',
    cancellationReasons: {
      player: 'ჩაწერა გაუქმებულია.',
      coach: 'გააუქმა მწვრთნელმა.',
    },
  },
  desk: {
    kinds: {
      class: 'ჯგუფური ვარჯიში',
      enrollment: 'ადგილი ჯგუფში',
      lesson: 'ვარჯიში',
      tournament: 'ტურნირი',
      credit_purchase: 'დეპოზიტის შევსება',
    },
  },
  lessons: {
    cancellationReasons: {
      below_minimum: 'საკმარისი მოსწავლე არ ჩაეწერა.',
      player: 'ვარჯიში მოსწავლემ გააუქმა.',
      coach: 'ვარჯიში მწვრთნელმა გააუქმა.',
      declined: 'მწვრთნელმა მოთხოვნა უარყო.',
      club: 'კლუბმა ამ დროს კორტი დახურა.',
      account_suspended: 'ანგარიში გადახდამდე შეჩერდა.',
      coach_unavailable: 'მწვრთნელი ამ კლუბში აღარ ავარჯიშებს.',
      request_expired: 'მოთხოვნას პასუხი დროულად არ გაეცა.',
    },
    requestExpires: 'პასუხის ბოლო ვადა: {{expiresAt, dateAndTime}}.',
    cancelledByYou: 'თქვენ გააუქმეთ ეს ვარჯიში.',
    freeUntilAccepted: 'ვარჯიშის დადასტურებამდე გაუქმება უფასოა.',
  },
  clubPage: {
    events: 'აფიშა',
  },
  clubSettings: {
    application: {
      title: 'დაამატეთ თქვენი კლუბი',
    },
  },
  coaches: {
    title: 'მწვრთნელები',
    clubs: 'კლუბები',
  },
  matches: {
    courtNotBooked: 'კორტი არ არის დაჯავშნილი',
    title: 'მატჩები',
    team: 'გუნდი {{number}}',
    guest: 'სტუმარი',
  },
  deletion: {
    done: 'ანგარიში წაიშალა',
  },
  products: {
    unitPrice: 'თითო {{priceTetri, price}}',
  },
  orders: {
    returnToCard: 'ბარათზე დაგიბრუნდებათ: {{amountTetri, price}}',
  },
  telegram: {
    downloadHint: 'თუ ფაილი არ შეინახა, ჩამოტვირთეთ ის ბრაუზერით, Telegram-ის გარეთ.',
  },
  tournaments: {
    formats: {
      groups_knockout: 'ჯგუფები და პლეი-ოფი',
      americano: 'ამერიკანო',
      mexicano: 'მექსიკანო',
      king_of_hill: 'მთის მეფე',
    },
    title: 'ტურნირები',
    scores: {
      rejected: 'ანგარიში არ შეინახა',
      gameRemoved: 'ეს თამაში გაუქმდა ან თავიდან შედგა.',
    },
    openPage: 'ტურნირის გვერდი',
  },
} satisfies Translation<typeof english>;
