import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/players.ts';

export default {
  players: {
    player: 'Гравець',
    chart: 'Графік рейтингу: з {{fromMilli, rating}} до {{toMilli, rating}}',
    unverifiedCap: 'Рейтинг не підніметься вище 5.00, доки тренер не підтвердить рівень.',
    rank: '№ {{rank}}',
    ranking: 'Рейтинг міста',
    rankingRule:
      'Гравці, які зіграли щонайменше {{minMatchCount}} рейтингових матчів за останні {{days}} днів.',
    missingMatches_one:
      'Бракує {{count}} рейтингового матчу (потрібно {{minMatchCount}} за {{days}} днів)',
    missingMatches_few:
      'Бракує {{count}} рейтингових матчів (потрібно {{minMatchCount}} за {{days}} днів)',
    missingMatches_many:
      'Бракує {{count}} рейтингових матчів (потрібно {{minMatchCount}} за {{days}} днів)',
    missingMatches_other:
      'Бракує {{count}} рейтингових матчів (потрібно {{minMatchCount}} за {{days}} днів)',
    origins: {
      top: 'Лідери',
      caller: 'Поруч зі мною',
    },
    noRanking: 'У рейтингу поки нікого немає',
    findMatch: 'Знайти матч',
    levels: {
      beginner: 'Новачок',
      improver: 'Аматор',
      intermediate: 'Середній рівень',
      advanced: 'Досвідчений',
      expert: 'Експерт',
      professional: 'Професіонал',
    },
    winRate: 'Перемог · {{winCount}} з {{matchCount}}',
    bestPartners: 'Найкращі партнери',
    wonTogether: 'Перемог {{winCount}}/{{matchCount}}',
    with: 'у парі',
    against: 'проти',
    sharedRecord: 'Ваші спільні матчі',
    asPartner: 'В одній парі',
    asOpponent: 'Одне проти одного',
    ownWins: 'Ви виграли {{winCount}} з {{matchCount}}',
    notPlayed: 'Ще не було',
    chooseMatch: 'Запросити на матч',
    invitationSent: 'Запрошення надіслано',
    createAndInvite: 'Створити й запросити',
    linkOnly:
      'Запрошувати тут можна після першої спільної гри. А поки надішліть посилання на матч.',
    recentMatches: 'Останні 10 матчів',
    noMatches: 'Зіграних матчів поки немає',
    winCount_one: '{{count}} перемога',
    winCount_few: '{{count}} перемоги',
    winCount_many: '{{count}} перемог',
    winCount_other: '{{count}} перемоги',
    outcomes: {
      win: 'Перемога',
      loss: 'Поразка',
      draw: 'Нічия',
    },
    history: 'Історія рейтингу',
    reasons: {
      questionnaire: 'Анкета',
      match: 'Рейтинговий матч',
      verification: 'Підтверджено тренером: {{coachName}}',
      verification_undone: 'Підтвердження скасовано',
    },
  },
} satisfies Translation<typeof english>;
