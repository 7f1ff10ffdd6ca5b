import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/courtBlocks.ts';

export default {
  errors: {
    block_move_unavailable:
      'Корт, на який переносилася гра, щойно зайняли. Нічого не змінено. Перевірте список ще раз.',
  },
  effects: {
    movedToCourt: 'Переноситься на інший корт ({{courtName}}): {{name}}, {{startsAt, dateAndTime}}',
    tournamentCourtsWithdrawn:
      'Турнір ({{startsAt, dateAndTime}}) відбудеться, але втрачає: {{courtNames}}',
  },
  messages: {
    lessons: {
      movedByClub: {
        title: 'Клуб переніс заняття на інший корт',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Тепер: {{courtName}}',
      },
    },
    tournaments: {
      courtsWithdrawn: {
        title: 'Турнір пройде на меншій кількості кортів',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Клуб закрив: {{courtNames}}.',
      },
      courtsWithdrawnWithReduction: {
        title: 'Турнір пройде на меншій кількості кортів',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Клуб закрив: {{courtNames}}. Корти коштують на {{reductionTetri, price}} менше.',
      },
    },
  },
  blockPlan: {
    title: 'Ігри в цей час',
    moveGames: 'Перенести ігри на вільні корти',
    willMove: 'Перенесемо: {{courtName}}',
    moved: 'Перенесено: {{courtName}}',
    reduced: 'Пройде на меншій кількості кортів',
    started: 'Гра вже триває й залишається',
    tournamentCancelled:
      'Турнір скасовується повністю: без цих кортів його не провести ({{courtNames}}).',
    tournamentReduced: 'Втрачає на весь час: {{courtNames}}.',
    tournamentReducedWithReduction:
      'Втрачає на весь час: {{courtNames}}. Ціна знижується на {{reductionTetri, price}}.',
    createAndMove_one: 'Закрити й перенести {{count}} бронювання',
    createAndMove_few: 'Закрити й перенести {{count}} бронювання',
    createAndMove_many: 'Закрити й перенести {{count}} бронювань',
    createAndMove_other: 'Закрити й перенести {{count}} бронювання',
    createMoveAndCancel: 'Закрити, перенести {{moveCount}} і скасувати {{cancellationCount}}',
    confirmTitle: 'Закрити корти?',
  },
} satisfies Translation<typeof english>;
