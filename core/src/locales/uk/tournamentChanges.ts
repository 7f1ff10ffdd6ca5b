import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/tournamentChanges.ts';

const TERMS =
  '{{clubName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}. $t(tournaments.formats.{{format}}). Внесок: {{entryFeeTetri, price}}.';

export default {
  messages: {
    tournaments: {
      changed: {
        title: 'Умови турніру змінилися',
        body: TERMS,
      },
      feeChanged: {
        title: 'Внесок за турнір змінився',
        body: TERMS,
      },
      formatChanged: {
        title: 'Формат турніру змінився',
        body: TERMS,
      },
      moved: {
        title: 'Час турніру змінився',
        body: TERMS,
      },
      movedWithConflict: {
        title: 'Турнір перенесено, і ви більше не берете в ньому участі',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. У цей час у вас інший турнір.',
      },
      cancelledWithoutOrganiser: {
        title: 'Ваш турнір скасовано',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Акаунт організатора більше не активний.',
      },
      notHeld: {
        title: 'Турнір закрито без результатів',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Не було введено жодного рахунку.',
      },
      finished: {
        title: 'Турнір завершено',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Перегляньте результати.',
      },
      startUndone: {
        title: 'Організатор скасував старт турніру',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Місце залишається за вами.',
      },
      roundUndone: {
        title: 'Організатор скасував раунд {{roundNumber}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      replaced: {
        title: 'У турнірі вас замінив інший гравець',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      partnerChanged: {
        title: 'У вас новий партнер у турнірі',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      markedAbsent: {
        title: 'Організатор позначив, що вас немає на місці',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Ви пропускаєте наступні раунди.',
      },
      markedPresent: {
        title: 'Організатор позначив, що ви на місці',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Ви берете участь у наступних раундах.',
      },
      playerLeft: {
        title: '{{actorName}} більше не бере участі у вашому турнірі',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
  effects: {
    tournamentCancelled:
      'Турнір скасовується, гравці ({{entryCount}}) отримають сповіщення: {{startsAt, dateAndTime}}',
    tournamentRepriced:
      'Корти турніру коштуватимуть {{priceTetri, price}} замість {{previousPriceTetri, price}}',
    ownBookingKept:
      'Ваше особисте бронювання залишається: {{courtName}}, {{startsAt, dateAndTime}}–{{endsAt, time}}. До сплати: {{dueTetri, price}}',
    startedCourtsKept:
      'Час кортів уже почався, тому бронювання залишається. До сплати: {{dueTetri, price}}',
    externalCourtsKept: 'Застосунок не змінює ваше бронювання в {{name}}. Зв’яжіться з клубом самі',
    playersSitOut:
      'У кожному раунді відпочивають {{byeCount}} з {{maxPlayers}} гравців. Кортів: {{courtCount}}',
    entryPromoted: '{{name}} отримує місце зі списку очікування',
    entryNotEligible: '{{name}} більше не відповідає умовам і вибуває зі списку очікування',
    entryConflicts: '{{name}} вибуває: у цей час у гравця інший турнір',
    entryFeeNotReturned:
      '{{name}}: внесок {{entryFeeTetri, price}} уже в організатора. Застосунок його не повертає',
    entryFeeChanged:
      'У тих, хто сплатив попередній внесок ({{paidCount}}), позначка залишиться. Різницю узгодьте з ними самі',
    absenceCleared: '{{name}}: позначка про відсутність знімається, у цьому форматі грають усі',
    tournamentStartsEarly: 'Ще зарано: турнір призначено на {{startsAt, dateAndTime}}',
    tournamentStartsUnfilled: 'Стартують {{entryCount}} з {{maxPlayers}} гравців',
    unusedCourtsKept: 'Залишається в бронюванні, але не використовується: {{courtNames}}',
    unusedCourtsReleased: 'Звільняється: {{courtNames}}',
    courtPriceReduced: 'Корти стануть дешевшими на {{reductionTetri, price}}',
    gamesUnscored:
      'За ігри без рахунку ({{gameCount}}) і за відпочинок у цьому раунді очки не нараховуються',
    roundDiscarded: 'У раунді {{roundNumber}} немає рахунку, тому він не ввійде в результати',
  },
} satisfies Translation<typeof english>;
