import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/invitations.ts';

export default {
  errors: {
    invitation_required: 'Организатор убрал вас. Вернуться можно только по его приглашению.',
    co_player_required: 'Одного из этих игроков отсюда пригласить нельзя. Отправьте ему ссылку.',
    invitee_limit_reached:
      'Ждать ответа могут не больше {{limit}} приглашений. Сначала отзовите одно.',
  },
  messages: {
    matches: {
      invited: {
        title: '{{actorName}} приглашает вас на матч',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      invitationDeclined: {
        title: '{{actorName}} не сможет сыграть',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      seatAvailable: {
        title: 'Освободилось место',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Оно достанется тому, кто займёт первым.',
      },
    },
  },
  invitations: {
    invite: 'Пригласить',
    inviteFriends: 'Пригласить друзей',
    samePlayers: 'Тем же составом',
    playedOn: 'Вы играли {{startsAt, date}}',
    shareOf4: 'Вчетвером выходит по {{shareTetri, price}}',
    shareOf2: 'Вдвоём выходит по {{shareTetri, price}}',
    hint: 'Места получат те, кто согласится первым.',
    send_one: 'Пригласить {{count}} игрока',
    send_few: 'Пригласить {{count}} игроков',
    send_many: 'Пригласить {{count}} игроков',
    send_other: 'Пригласить {{count}} игрока',
    shareLink: 'Поделиться ссылкой',
    coPlayers: 'С кем вы играли',
    search: 'Поиск по имени',
    sharedGames_one: '{{count}} игра вместе',
    sharedGames_few: '{{count}} игры вместе',
    sharedGames_many: '{{count}} игр вместе',
    sharedGames_other: '{{count}} игры вместе',
    noCoPlayers: 'Здесь некого пригласить',
    noCoPlayersHint:
      'Отправьте друзьям ссылку. После первой общей игры они появятся в этом списке.',
    invitees: 'Приглашены',
    seatInvitee: 'Ждём ответа: {{name}}',
    seatInvitees: 'Приглашено: {{inviteeCount}}',
    withdraw: 'Отозвать приглашение: {{name}}',
    from: '{{name}} приглашает вас',
    received: 'Вас пригласили',
    decline: 'Не смогу',
    subscribe: 'Сообщить, если появится место',
    subscribed: 'Мы сообщим, если освободится место.',
    waiting: 'Вы ждёте места',
    unsubscribe: 'Больше не следить',
  },
} satisfies Translation<typeof english>;
