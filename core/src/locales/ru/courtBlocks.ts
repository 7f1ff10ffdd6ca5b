import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/courtBlocks.ts';

export default {
  errors: {
    block_move_unavailable:
      'Корт, на который переносилась игра, только что заняли. Ничего не изменено. Проверьте список ещё раз.',
  },
  effects: {
    movedToCourt: 'Переносится на другой корт ({{courtName}}): {{name}}, {{startsAt, dateAndTime}}',
    tournamentCourtsWithdrawn:
      'Турнир ({{startsAt, dateAndTime}}) состоится, но теряет: {{courtNames}}',
  },
  messages: {
    lessons: {
      movedByClub: {
        title: 'Клуб перенёс занятие на другой корт',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Теперь: {{courtName}}',
      },
    },
    tournaments: {
      courtsWithdrawn: {
        title: 'Турнир пройдёт на меньшем числе кортов',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Клуб закрыл: {{courtNames}}.',
      },
      courtsWithdrawnWithReduction: {
        title: 'Турнир пройдёт на меньшем числе кортов',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Клуб закрыл: {{courtNames}}. Корты стоят на {{reductionTetri, price}} меньше.',
      },
    },
  },
  blockPlan: {
    title: 'Игры в это время',
    moveGames: 'Перенести игры на свободные корты',
    willMove: 'Перенесём: {{courtName}}',
    moved: 'Перенесено: {{courtName}}',
    reduced: 'Пройдёт на меньшем числе кортов',
    started: 'Игра уже идёт и остаётся',
    tournamentCancelled:
      'Турнир отменяется целиком: без этих кортов его не провести ({{courtNames}}).',
    tournamentReduced: 'Теряет на всё время: {{courtNames}}.',
    tournamentReducedWithReduction:
      'Теряет на всё время: {{courtNames}}. Цена снижается на {{reductionTetri, price}}.',
    createAndMove_one: 'Закрыть и перенести {{count}} бронь',
    createAndMove_few: 'Закрыть и перенести {{count}} брони',
    createAndMove_many: 'Закрыть и перенести {{count}} броней',
    createAndMove_other: 'Закрыть и перенести {{count}} брони',
    createMoveAndCancel: 'Закрыть, перенести {{moveCount}} и отменить {{cancellationCount}}',
    confirmTitle: 'Закрыть корты?',
  },
} satisfies Translation<typeof english>;
