import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/tournamentChanges.ts';

const TERMS =
  '{{clubName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}. $t(tournaments.formats.{{format}}). შენატანი: {{entryFeeTetri, price}}.';

export default {
  messages: {
    tournaments: {
      changed: {
        title: 'თქვენი ტურნირის პირობები შეიცვალა',
        body: TERMS,
      },
      feeChanged: {
        title: 'თქვენი ტურნირის შენატანი შეიცვალა',
        body: TERMS,
      },
      formatChanged: {
        title: 'თქვენი ტურნირის ფორმატი შეიცვალა',
        body: TERMS,
      },
      moved: {
        title: 'თქვენი ტურნირის დრო შეიცვალა',
        body: TERMS,
      },
      movedWithConflict: {
        title: 'ტურნირმა გადაიწია და მასში ჩაწერილი აღარ ხართ',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. ამ დროს სხვა ტურნირი გაქვთ.',
      },
      cancelledWithoutOrganiser: {
        title: 'თქვენი ტურნირი გაუქმდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. ორგანიზატორის პროფილი აღარ არის აქტიური.',
      },
      notHeld: {
        title: 'თქვენი ტურნირი შედეგების გარეშე დაიხურა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. არცერთი ანგარიში არ შეუყვანიათ.',
      },
      finished: {
        title: 'ტურნირი დასრულდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. ნახეთ შედეგები.',
      },
      startUndone: {
        title: 'ორგანიზატორმა ტურნირის დაწყება გააუქმა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. ადგილი კვლავ თქვენია.',
      },
      roundUndone: {
        title: 'ორგანიზატორმა გააუქმა რაუნდი {{roundNumber}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      replaced: {
        title: 'ტურნირში სხვა მოთამაშემ ჩაგანაცვლათ',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      partnerChanged: {
        title: 'ტურნირში ახალი მეწყვილე გყავთ',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      markedAbsent: {
        title: 'ორგანიზატორმა მონიშნა, რომ არ ესწრებით',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. შემდეგ რაუნდებს გამოტოვებთ.',
      },
      markedPresent: {
        title: 'ორგანიზატორმა მონიშნა, რომ ესწრებით',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. შემდეგ რაუნდებში მონაწილეობთ.',
      },
      playerLeft: {
        title: '{{actorName}} თქვენს ტურნირში აღარ მონაწილეობს',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
  effects: {
    tournamentCancelled:
      'ტურნირი უქმდება და მოთამაშეებს ({{entryCount}}) ეცნობებათ: {{startsAt, dateAndTime}}',
    tournamentRepriced:
      'ტურნირის კორტების ფასი იქნება {{priceTetri, price}}, იყო {{previousPriceTetri, price}}',
    ownBookingKept:
      'თქვენი პირადი ჯავშანი რჩება: {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}. გადასახდელია: {{dueTetri, price}}',
    startedCourtsKept:
      'კორტების დრო უკვე დაიწყო, ამიტომ ჯავშანი რჩება. გადასახდელია: {{dueTetri, price}}',
    externalCourtsKept: 'აპი კორტების ჯავშანს არ ცვლის. თავად დაუკავშირდით კლუბს: {{name}}',
    playersSitOut:
      'ყოველ რაუნდში {{maxPlayers}} მოთამაშიდან {{byeCount}} დაისვენებს. კორტები: {{courtCount}}',
    entryPromoted: '{{name}} მოლოდინის სიიდან ადგილს იღებს',
    entryNotEligible: '{{name}} პირობებს ვეღარ აკმაყოფილებს და მოლოდინის სიას ტოვებს',
    entryConflicts: '{{name}} ამ დროს სხვა ტურნირშია და ამ ტურნირს ტოვებს',
    entryFeeNotReturned:
      '{{name}}: ორგანიზატორისთვის გადახდილია {{entryFeeTetri, price}}. აპი ამ თანხას არ აბრუნებს',
    entryFeeChanged:
      'ვინც ძველი შენატანი გადაიხადა ({{paidCount}}), გადახდილად რჩება. სხვაობა მათთან თავად გაასწორეთ',
    absenceCleared: '{{name}} დამსწრედ მოინიშნება: ამ ფორმატში ყველა თამაშობს',
    tournamentStartsEarly: 'ჯერ ადრეა: ტურნირის დროა {{startsAt, dateAndTime}}',
    tournamentStartsUnfilled: '{{maxPlayers}} მოთამაშიდან იწყებს {{entryCount}}',
    unusedCourtsKept: 'დაჯავშნილი რჩება, თუმცა არ გამოიყენება: {{courtNames}}',
    unusedCourtsReleased: 'თავისუფლდება: {{courtNames}}',
    courtPriceReduced: 'კორტების ფასს აკლდება {{reductionTetri, price}}',
    gamesUnscored:
      'უანგარიშო თამაშებისა ({{gameCount}}) და ამ რაუნდში დასვენებისთვის ქულები არ ირიცხება',
    roundDiscarded: 'რაუნდი {{roundNumber}} უანგარიშოა, ამიტომ შედეგებში არ ჩაითვლება',
  },
} satisfies Translation<typeof english>;
