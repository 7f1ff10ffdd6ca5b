import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/players.ts';

export default {
  players: {
    player: 'Игрок',
    chart: 'График рейтинга: с {{fromMilli, rating}} до {{toMilli, rating}}',
    unverifiedCap: 'Рейтинг не поднимется выше 5.00, пока тренер не подтвердит уровень.',
    rank: '№ {{rank}}',
    ranking: 'Рейтинг города',
    rankingRule:
      'Игроки, сыгравшие не менее {{minMatchCount}} рейтинговых матчей за последние {{days}} дней.',
    missingMatches_one:
      'Не хватает {{count}} рейтингового матча (нужно {{minMatchCount}} за {{days}} дней)',
    missingMatches_few:
      'Не хватает {{count}} рейтинговых матчей (нужно {{minMatchCount}} за {{days}} дней)',
    missingMatches_many:
      'Не хватает {{count}} рейтинговых матчей (нужно {{minMatchCount}} за {{days}} дней)',
    missingMatches_other:
      'Не хватает {{count}} рейтинговых матчей (нужно {{minMatchCount}} за {{days}} дней)',
    origins: {
      top: 'Лидеры',
      caller: 'Рядом со мной',
    },
    noRanking: 'В рейтинге пока никого нет',
    findMatch: 'Найти матч',
    levels: {
      beginner: 'Новичок',
      improver: 'Любитель',
      intermediate: 'Средний уровень',
      advanced: 'Продвинутый',
      expert: 'Эксперт',
      professional: 'Профессионал',
    },
    winRate: 'Побед · {{winCount}} из {{matchCount}}',
    bestPartners: 'Лучшие партнёры',
    wonTogether: 'Побед {{winCount}}/{{matchCount}}',
    with: 'в паре',
    against: 'против',
    sharedRecord: 'Ваши общие матчи',
    asPartner: 'В одной паре',
    asOpponent: 'Друг против друга',
    ownWins: 'Вы выиграли {{winCount}} из {{matchCount}}',
    notPlayed: 'Пока не было',
    chooseMatch: 'Пригласить на матч',
    invitationSent: 'Приглашение отправлено',
    createAndInvite: 'Создать и пригласить',
    linkOnly:
      'Приглашать здесь можно после первой совместной игры. А пока отправьте ссылку на матч.',
    recentMatches: 'Последние 10 матчей',
    noMatches: 'Сыгранных матчей пока нет',
    winCount_one: '{{count}} победа',
    winCount_few: '{{count}} победы',
    winCount_many: '{{count}} побед',
    winCount_other: '{{count}} победы',
    outcomes: {
      win: 'Победа',
      loss: 'Поражение',
      draw: 'Ничья',
    },
    history: 'История рейтинга',
    reasons: {
      questionnaire: 'Анкета',
      match: 'Рейтинговый матч',
      verification: 'Подтверждено тренером: {{coachName}}',
      verification_undone: 'Подтверждение отменено',
    },
  },
} satisfies Translation<typeof english>;
