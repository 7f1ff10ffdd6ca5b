import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/courtBlocks.ts';

export default {
  errors: {
    block_move_unavailable:
      'კორტი, რომელზეც თამაში უნდა გადასულიყო, ახლახან დაიკავეს. არაფერი შეცვლილა. გადახედეთ სიას.',
  },
  effects: {
    movedToCourt: 'გადადის სხვა კორტზე ({{courtName}}): {{name}}, {{startsAt, dateAndTime}}',
    tournamentCourtsWithdrawn:
      'ტურნირი ({{startsAt, dateAndTime}}) ჩატარდება, მაგრამ აკლდება: {{courtNames}}',
  },
  messages: {
    lessons: {
      movedByClub: {
        title: 'კლუბმა ვარჯიში სხვა კორტზე გადაიტანა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. ახლა: {{courtName}}',
      },
    },
    tournaments: {
      courtsWithdrawn: {
        title: 'ტურნირი ნაკლებ კორტზე ჩატარდება',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. კლუბმა დახურა: {{courtNames}}.',
      },
      courtsWithdrawnWithReduction: {
        title: 'ტურნირი ნაკლებ კორტზე ჩატარდება',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. კლუბმა დახურა: {{courtNames}}. კორტების ფასს აკლდება {{reductionTetri, price}}.',
      },
    },
  },
  blockPlan: {
    title: 'თამაშები ამ დროს',
    moveGames: 'თამაშების გადატანა თავისუფალ კორტებზე',
    willMove: 'გადავა: {{courtName}}',
    moved: 'გადატანილია: {{courtName}}',
    reduced: 'ჩატარდება ნაკლებ კორტზე',
    started: 'დაწყებულია და რჩება',
    tournamentCancelled:
      'მთელი ტურნირი უქმდება: ამ კორტების გარეშე ვერ ჩატარდება ({{courtNames}}).',
    tournamentReduced: 'მთელი დროით აკლდება: {{courtNames}}.',
    tournamentReducedWithReduction:
      'მთელი დროით აკლდება: {{courtNames}}. ფასს აკლდება {{reductionTetri, price}}.',
    createAndMove_one: 'დაბლოკვა და {{count}} ჯავშნის გადატანა',
    createAndMove_other: 'დაბლოკვა და {{count}} ჯავშნის გადატანა',
    createMoveAndCancel: 'დაბლოკვა: გადავა {{moveCount}}, გაუქმდება {{cancellationCount}}',
    confirmTitle: 'დაიბლოკოს კორტები?',
  },
} satisfies Translation<typeof english>;
