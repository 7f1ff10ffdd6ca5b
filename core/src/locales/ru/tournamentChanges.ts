import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/tournamentChanges.ts';

const TERMS =
  '{{clubName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}. $t(tournaments.formats.{{format}}). Взнос: {{entryFeeTetri, price}}.';

export default {
  messages: {
    tournaments: {
      changed: {
        title: 'Условия турнира изменились',
        body: TERMS,
      },
      feeChanged: {
        title: 'Взнос за турнир изменился',
        body: TERMS,
      },
      formatChanged: {
        title: 'Формат турнира изменился',
        body: TERMS,
      },
      moved: {
        title: 'Время турнира изменилось',
        body: TERMS,
      },
      movedWithConflict: {
        title: 'Турнир перенесён, и вы больше в нём не участвуете',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. В это время у вас другой турнир.',
      },
      cancelledWithoutOrganiser: {
        title: 'Ваш турнир отменён',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Аккаунт организатора больше не активен.',
      },
      notHeld: {
        title: 'Турнир закрыт без результатов',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Не было введено ни одного счёта.',
      },
      finished: {
        title: 'Турнир завершён',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Посмотрите результаты.',
      },
      startUndone: {
        title: 'Организатор отменил старт турнира',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Место остаётся за вами.',
      },
      roundUndone: {
        title: 'Организатор отменил раунд {{roundNumber}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      replaced: {
        title: 'В турнире вас заменил другой игрок',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      partnerChanged: {
        title: 'У вас новый партнёр в турнире',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      markedAbsent: {
        title: 'Организатор отметил, что вас нет на месте',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Вы пропускаете следующие раунды.',
      },
      markedPresent: {
        title: 'Организатор отметил, что вы на месте',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Вы участвуете в следующих раундах.',
      },
      playerLeft: {
        title: '{{actorName}} больше не участвует в вашем турнире',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
  effects: {
    tournamentCancelled:
      'Турнир отменяется, игроки ({{entryCount}}) получат уведомление: {{startsAt, dateAndTime}}',
    tournamentRepriced:
      'Корты турнира будут стоить {{priceTetri, price}} вместо {{previousPriceTetri, price}}',
    ownBookingKept:
      'Ваша личная бронь остаётся: {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}. К оплате: {{dueTetri, price}}',
    startedCourtsKept:
      'Время кортов уже началось, поэтому бронь остаётся. К оплате: {{dueTetri, price}}',
    externalCourtsKept: 'Приложение не меняет вашу бронь в {{name}}. Свяжитесь с клубом сами',
    playersSitOut:
      'В каждом раунде отдыхают {{byeCount}} из {{maxPlayers}} игроков. Кортов: {{courtCount}}',
    entryPromoted: '{{name}} получает место из листа ожидания',
    entryNotEligible: '{{name}} больше не подходит под условия и выбывает из листа ожидания',
    entryConflicts: '{{name}} выбывает: в это время у игрока другой турнир',
    entryFeeNotReturned:
      '{{name}}: взнос {{entryFeeTetri, price}} уже у организатора. Приложение его не возвращает',
    entryFeeChanged:
      'У оплативших прежний взнос ({{paidCount}}) отметка останется. Разницу уладьте с ними сами',
    absenceCleared: '{{name}}: отметка об отсутствии снимается, в этом формате играют все',
    tournamentStartsEarly: 'Ещё рано: турнир назначен на {{startsAt, dateAndTime}}',
    tournamentStartsUnfilled: 'Стартуют {{entryCount}} из {{maxPlayers}} игроков',
    unusedCourtsKept: 'Остаётся в брони, но не используется: {{courtNames}}',
    unusedCourtsReleased: 'Освобождается: {{courtNames}}',
    courtPriceReduced: 'Корты станут дешевле на {{reductionTetri, price}}',
    gamesUnscored: 'За игры без счёта ({{gameCount}}) и за отдых в этом раунде очки не начисляются',
    roundDiscarded: 'В раунде {{roundNumber}} нет счёта, поэтому он не войдёт в результаты',
  },
} satisfies Translation<typeof english>;
