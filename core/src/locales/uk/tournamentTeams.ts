import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/tournamentTeams.ts';

export default {
  errors: {
    game_closed: 'Турнір уже пішов далі. Попросіть організатора виправити рахунок.',
    guest_partner_not_allowed:
      'Це турнір для гравців із підтвердженим рівнем, тому партнерові потрібен акаунт.',
    game_not_ready: 'Ця гра ще не почалася.',
    game_teams_changed: 'Команди в цій грі змінилися. Перевірте їх, перш ніж вводити рахунок.',
    later_game_scored: 'Це змінює учасників уже зіграної наступної гри. Спершу зітріть її рахунок.',
    partner_unavailable:
      'Цей гравець не може бути вашим партнером на цьому турнірі. Виберіть іншого.',
    team_has_no_games: 'У цієї команди не залишилося ігор.',
    team_seat_unavailable: 'Друге місце в цій команді недоступне.',
    tournament_groups_too_small:
      'У кожній групі потрібно від 3 команд. Додайте ще {{missingCount}} або зменште кількість команд у налаштуваннях турніру.',
    tournament_partners_missing:
      'Команд без партнера: {{missingCount}}. Для старту доповніть або вилучіть їх.',
    tournament_teams_missing:
      'Для старту потрібно від 4 команд і від 3 у кожній групі. Бракує: {{missingCount}}.',
    game_score_invalid: 'Гра цього турніру не може закінчитися з таким рахунком.',
  },
  messages: {
    tournaments: {
      bracketChanged: {
        title: 'Сітка для вашої команди змінилася',
        body: '{{clubName}}. Через виправлений рахунок або зняття команди змінилися учасники наступного етапу.',
      },
      drawPublished: {
        title: 'Ваш турнір почався',
        body: '{{clubName}}. Ми повідомимо, коли для вас звільниться корт.',
      },
      gameCalled: {
        title: 'Ваша гра: {{courtName}}',
        body: '$t(teams.stages.{{stage}}). Виходьте на корт.',
      },
      gameCalledOff: {
        title: 'Вашу гру знято з корту',
        body: '{{clubName}}. Змінилися команди, корти або попередній результат. Подивіться, що далі.',
      },
      invited: {
        title: '{{actorName}} кличе вас у пару на турнір',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      invitedBack: {
        title: 'Організатор знову запрошує вас на турнір',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      invitationEnded: {
        title: 'Запрошений гравець не буде вашим партнером',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Запросіть іншого.',
      },
      partnerJoined: {
        title: 'У вас є партнер на турнір',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      partnerLeft: {
        title: 'Партнер більше не у вашій команді',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Знайдіть іншого до старту.',
      },
      teamWithdrawn: {
        title: 'Вашу команду знято з турніру',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      teamReinstated: {
        title: 'Ваша команда знову в турнірі',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
  effects: {
    partnerRemoved: 'Гість цієї команди теж вибуває: {{name}}',
    partnerKept: '{{name}} залишається без партнера',
    pairsSplit: 'Пари розпадаються ({{teamCount}}): кожного гравця буде записано окремо',
    teamWithdrawn: 'Команда отримує технічні поразки в решті ігор ({{gameCount}}) і останнє місце',
    gameInterrupted:
      'Гра на цьому корті перерветься й чекатиме на інший корт. Гравці отримають сповіщення',
    teamGamesUnplayed: 'Не зіграно ігор: {{gameCount}}. Місця розподіляться за досягнутим етапом',
  },
  tournaments: {
    formatHints: {
      groups_knockout: 'Постійні пари або одиночки грають у групах, а переможця визначає сітка.',
    },
  },
  teams: {
    running: 'Триває',
    count: 'Команд: {{teamCount}}',
    title: 'Команди: {{teamCount}} із {{maxCount}}',
    spotsLeft_one: 'Залишилося {{count}} місце для пари',
    spotsLeft_few: 'Залишилося {{count}} місця для пар',
    spotsLeft_many: 'Залишилося {{count}} місць для пар',
    spotsLeft_other: 'Залишилося {{count}} місця для пар',
    openSeats: 'Шукають партнера: {{seatCount}}',
    winCount_one: '{{count}} перемога',
    winCount_few: '{{count}} перемоги',
    winCount_many: '{{count}} перемог',
    winCount_other: '{{count}} перемоги',
    group: 'Група {{letter}}',
    seed: 'Посів {{seed}}',
    stages: {
      group: 'Груповий етап',
      round_of_32: '1/16 фіналу',
      round_of_16: '1/8 фіналу',
      quarter_final: 'Чвертьфінал',
      semi_final: 'Півфінал',
      third_place: 'За третє місце',
      final: 'Фінал',
    },
    lastStages: 'Півфінали та фінал',
    sources: {
      first: '1-ше місце групи {{letter}}',
      second: '2-ге місце групи {{letter}}',
      groupWinner: 'Переможець групи',
      runnerUp: '2-ге місце групи',
      courtWinner: 'Переможець: {{courtName}}',
      unknown: 'Поки невідомо',
    },
    tabs: {
      groups: 'Групи',
      bracket: 'Сітка',
      games: 'Ігри',
    },
    table: {
      played: 'І',
      won: 'В',
      legend: 'І: ігри. В: виграші. +/−: різниця геймів або очок.',
    },
    games: {
      live: 'Триває',
      waiting: 'Очікування',
      finished: 'Зіграна',
      walkover: 'Без гри',
      unplayed: 'Не зіграно',
      onCourt: 'На кортах',
      offlineHint: 'Без мережі застосунок не покличе наступні команди. Назвіть їм корт самі.',
      next: 'Далі',
      nextHint: 'На вільний корт іде перша з цих ігор, де вільні обидві команди.',
      results: 'Результати',
      own: 'Ваша гра',
      ownWaiting: 'Ми повідомимо, коли звільниться корт для вашої наступної гри.',
      against: 'суперники: {{names}}',
      ownCourt: 'Ваша гра: {{courtName}}, суперники: {{names}}',
    },
    scores: {
      enter: 'Ввести рахунок',
      loserPoints: 'Очки іншої команди',
      walkoverHint: 'Гра не відбулася й зараховується як перемога всуху.',
      summary: '{{score}}, перемога: {{names}}',
      changesTeams: 'Зміняться учасники етапу: {{stages}}. Гравці отримають сповіщення.',
      clear: 'Стерти рахунок',
      clearMessage: 'Гра знову чекатиме на корт, а залежні від неї ігри — на її результат.',
    },
    entry: {
      enter: 'Заявити команду',
      add: 'Додати команду гостей',
      partnerName: 'Ім’я партнера',
      playWith: 'Грати в парі: {{name}}',
      partner: 'Ваш партнер: {{name}}',
      needsPartner: 'Шукає партнера',
      partnerInvited: 'Партнера запрошено',
      findPartner: 'Вам потрібен партнер',
      findPartnerHint: 'Поки ви не вибрали, місце може зайняти будь-який гравець.',
      invite: 'Запросити партнера',
      nameGuest: 'Вписати гостя',
      awaiting: 'Чекаємо на відповідь: {{name}}',
      cancelInvitation: 'Відкликати запрошення',
      pairWith: 'Об’єднати з іншим гравцем',
      swap: 'Поміняти місцями в жеребкуванні',
      drawHint: 'Посів іде за рейтингом і фіксується на старті.',
      remove: 'Вилучити команду',
      withdraw: 'Зняти з турніру',
      withdrawn: 'Знята',
      reinstate: 'Повернути до турніру',
    },
    form: {
      teamSize: 'Хто грає',
      pairs: 'Пари',
      singles: 'Одиночки',
      teamCount: 'Команди',
      noGroups: 'Без груп',
      qualifiers: 'Виходять із групи',
      thirdPlace: 'Гра за третє місце',
      gameLength: 'Кожна гра',
      estimate:
        'Усього ігор: {{gameCount}}, приблизно по {{gameMinutes}} хв. На цих кортах це займе {{totalMinutes}} хв.',
      tooLong: 'Не вкладеться у {{minutes}} хв',
    },
    gameLengths: {
      points: 'Гра до {{pointsPerGame}}',
      one_set: 'Один сет',
      best_of_three: 'До двох перемог у сетах',
    },
  },
} satisfies Translation<typeof english>;
