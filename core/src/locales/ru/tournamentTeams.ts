import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/tournamentTeams.ts';

export default {
  errors: {
    game_closed: 'Турнир уже ушёл дальше. Попросите организатора исправить счёт.',
    guest_partner_not_allowed:
      'Это турнир для игроков с подтверждённым уровнем, поэтому партнёру нужен аккаунт.',
    game_not_ready: 'Эта игра ещё не началась.',
    game_teams_changed: 'Команды в этой игре изменились. Проверьте их, прежде чем вводить счёт.',
    later_game_scored:
      'Это меняет участников уже сыгранной следующей игры. Сначала сотрите её счёт.',
    partner_unavailable:
      'Этот игрок не может быть вашим партнёром на этом турнире. Выберите другого.',
    team_has_no_games: 'У этой команды не осталось игр.',
    team_seat_unavailable: 'Второе место в этой команде недоступно.',
    tournament_groups_too_small:
      'В каждой группе нужно от 3 команд. Добавьте ещё {{missingCount}} или уменьшите число команд в настройках турнира.',
    tournament_partners_missing:
      'Команд без партнёра: {{missingCount}}. Для старта дополните или удалите их.',
    tournament_teams_missing:
      'Для старта нужно от 4 команд и от 3 в каждой группе. Не хватает: {{missingCount}}.',
    game_score_invalid: 'Игра этого турнира не может закончиться с таким счётом.',
  },
  messages: {
    tournaments: {
      bracketChanged: {
        title: 'Сетка для вашей команды изменилась',
        body: '{{clubName}}. Из-за исправленного счёта или снятия команды изменились участники следующего этапа.',
      },
      drawPublished: {
        title: 'Ваш турнир начался',
        body: '{{clubName}}. Мы сообщим, когда для вас освободится корт.',
      },
      gameCalled: {
        title: 'Ваша игра: {{courtName}}',
        body: '$t(teams.stages.{{stage}}). Выходите на корт.',
      },
      gameCalledOff: {
        title: 'Ваша игра снята с корта',
        body: '{{clubName}}. Изменились команды, корты или прошлый результат. Посмотрите, что дальше.',
      },
      invited: {
        title: '{{actorName}} зовёт вас в пару на турнир',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      invitedBack: {
        title: 'Организатор снова приглашает вас на турнир',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      invitationEnded: {
        title: 'Приглашённый игрок не будет вашим партнёром',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Пригласите другого.',
      },
      partnerJoined: {
        title: 'У вас есть партнёр на турнир',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      partnerLeft: {
        title: 'Партнёр больше не в вашей команде',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Найдите другого до старта.',
      },
      teamWithdrawn: {
        title: 'Ваша команда снята с турнира',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      teamReinstated: {
        title: 'Ваша команда снова в турнире',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
  effects: {
    partnerRemoved: 'Гость этой команды тоже выбывает: {{name}}',
    partnerKept: '{{name}} остаётся без партнёра',
    pairsSplit: 'Пары распадаются ({{teamCount}}): каждый игрок будет записан отдельно',
    teamWithdrawn:
      'Команда получает технические поражения в оставшихся играх ({{gameCount}}) и последнее место',
    gameInterrupted:
      'Игра на этом корте прервётся и будет ждать другой корт. Игроки получат уведомление',
    teamGamesUnplayed: 'Не сыграно игр: {{gameCount}}. Места распределятся по достигнутому этапу',
  },
  tournaments: {
    formatHints: {
      groups_knockout:
        'Постоянные пары или одиночки играют в группах, а победителя определяет сетка.',
    },
  },
  teams: {
    running: 'Идёт',
    count: 'Команд: {{teamCount}}',
    title: 'Команды: {{teamCount}} из {{maxCount}}',
    spotsLeft_one: 'Осталось {{count}} место для пары',
    spotsLeft_few: 'Осталось {{count}} места для пар',
    spotsLeft_many: 'Осталось {{count}} мест для пар',
    spotsLeft_other: 'Осталось {{count}} места для пар',
    openSeats: 'Ищут партнёра: {{seatCount}}',
    winCount_one: '{{count}} победа',
    winCount_few: '{{count}} победы',
    winCount_many: '{{count}} побед',
    winCount_other: '{{count}} победы',
    group: 'Группа {{letter}}',
    seed: 'Посев {{seed}}',
    stages: {
      group: 'Групповой этап',
      round_of_32: '1/16 финала',
      round_of_16: '1/8 финала',
      quarter_final: 'Четвертьфинал',
      semi_final: 'Полуфинал',
      third_place: 'За третье место',
      final: 'Финал',
    },
    lastStages: 'Полуфиналы и финал',
    sources: {
      first: '1-е место группы {{letter}}',
      second: '2-е место группы {{letter}}',
      groupWinner: 'Победитель группы',
      runnerUp: '2-е место группы',
      courtWinner: 'Победитель: {{courtName}}',
      unknown: 'Пока неизвестно',
    },
    tabs: {
      groups: 'Группы',
      bracket: 'Сетка',
      games: 'Игры',
    },
    table: {
      played: 'И',
      won: 'В',
      legend: 'И: игры. В: выигрыши. +/−: разница геймов или очков.',
    },
    games: {
      live: 'Идёт',
      waiting: 'Ожидание',
      finished: 'Сыграна',
      walkover: 'Без игры',
      unplayed: 'Не сыграно',
      onCourt: 'На кортах',
      offlineHint: 'Без сети приложение не позовёт следующие команды. Назовите им корт сами.',
      next: 'Далее',
      nextHint: 'На свободный корт идёт первая из этих игр, где свободны обе команды.',
      results: 'Результаты',
      own: 'Ваша игра',
      ownWaiting: 'Мы сообщим, когда освободится корт для вашей следующей игры.',
      against: 'соперники: {{names}}',
      ownCourt: 'Ваша игра: {{courtName}}, соперники: {{names}}',
    },
    scores: {
      enter: 'Ввести счёт',
      loserPoints: 'Очки другой команды',
      walkoverHint: 'Игра не состоялась и засчитывается как победа всухую.',
      summary: '{{score}}, победа: {{names}}',
      changesTeams: 'Изменятся участники этапа: {{stages}}. Игроки получат уведомление.',
      clear: 'Стереть счёт',
      clearMessage: 'Игра снова будет ждать корта, а зависящие от неё игры — её результата.',
    },
    entry: {
      enter: 'Заявить команду',
      add: 'Добавить команду гостей',
      partnerName: 'Имя партнёра',
      playWith: 'Играть в паре: {{name}}',
      partner: 'Ваш партнёр: {{name}}',
      needsPartner: 'Ищет партнёра',
      partnerInvited: 'Партнёр приглашён',
      findPartner: 'Вам нужен партнёр',
      findPartnerHint: 'Пока вы не выбрали, место может занять любой игрок.',
      invite: 'Пригласить партнёра',
      nameGuest: 'Вписать гостя',
      awaiting: 'Ждём ответа: {{name}}',
      cancelInvitation: 'Отозвать приглашение',
      pairWith: 'Объединить с другим игроком',
      swap: 'Поменять местами в жеребьёвке',
      drawHint: 'Посев идёт по рейтингу и фиксируется на старте.',
      remove: 'Удалить команду',
      withdraw: 'Снять с турнира',
      withdrawn: 'Снята',
      reinstate: 'Вернуть в турнир',
    },
    form: {
      teamSize: 'Кто играет',
      pairs: 'Пары',
      singles: 'Одиночки',
      teamCount: 'Команды',
      noGroups: 'Без групп',
      qualifiers: 'Выходят из группы',
      thirdPlace: 'Игра за третье место',
      gameLength: 'Каждая игра',
      estimate:
        'Игр: {{gameCount}}, примерно по {{gameMinutes}} мин. На этих кортах это займёт {{totalMinutes}} мин.',
      tooLong: 'Не уложится в {{minutes}} мин',
    },
    gameLengths: {
      points: 'Игра до {{pointsPerGame}}',
      one_set: 'Один сет',
      best_of_three: 'До двух побед в сетах',
    },
  },
} satisfies Translation<typeof english>;
