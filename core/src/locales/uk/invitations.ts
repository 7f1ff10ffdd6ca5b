import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/invitations.ts';

export default {
  errors: {
    invitation_required: 'Організатор вилучив вас. Повернутися можна лише за його запрошенням.',
    co_player_required: 'Одного з цих гравців звідси запросити не можна. Надішліть йому посилання.',
    invitee_limit_reached:
      'Чекати на відповідь можуть не більше {{limit}} запрошень. Спершу відкличте одне.',
  },
  messages: {
    matches: {
      invited: {
        title: '{{actorName}} запрошує вас на матч',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      invitationDeclined: {
        title: '{{actorName}} не зможе зіграти',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      seatAvailable: {
        title: 'Звільнилося місце',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Воно дістанеться тому, хто займе першим.',
      },
    },
  },
  invitations: {
    invite: 'Запросити',
    inviteFriends: 'Запросити друзів',
    samePlayers: 'Тим самим складом',
    playedOn: 'Ви грали {{startsAt, date}}',
    shareOf4: 'Учотирьох виходить по {{shareTetri, price}}',
    shareOf2: 'Удвох виходить по {{shareTetri, price}}',
    hint: 'Місця отримають ті, хто погодиться першим.',
    send_one: 'Запросити {{count}} гравця',
    send_few: 'Запросити {{count}} гравців',
    send_many: 'Запросити {{count}} гравців',
    send_other: 'Запросити {{count}} гравця',
    shareLink: 'Поділитися посиланням',
    coPlayers: 'З ким ви грали',
    search: 'Пошук за іменем',
    sharedGames_one: '{{count}} гра разом',
    sharedGames_few: '{{count}} гри разом',
    sharedGames_many: '{{count}} ігор разом',
    sharedGames_other: '{{count}} гри разом',
    noCoPlayers: 'Тут нікого запросити',
    noCoPlayersHint:
      'Надішліть друзям посилання. Після першої спільної гри вони з’являться в цьому списку.',
    invitees: 'Запрошені',
    seatInvitee: 'Чекаємо відповіді: {{name}}',
    seatInvitees: 'Запрошено: {{inviteeCount}}',
    withdraw: 'Відкликати запрошення: {{name}}',
    from: '{{name}} запрошує вас',
    received: 'Вас запросили',
    decline: 'Не зможу',
    subscribe: 'Повідомити, якщо з’явиться місце',
    subscribed: 'Ми повідомимо, якщо звільниться місце.',
    waiting: 'Ви чекаєте на місце',
    unsubscribe: 'Більше не стежити',
  },
} satisfies Translation<typeof english>;
