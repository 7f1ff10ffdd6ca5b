export default {
  errors: {
    invitation_required: 'The organiser removed you. You can return only if they invite you.',
    co_player_required: "One of these players can't be invited here. Send them the link instead.",
    invitee_limit_reached: 'Up to {{limit}} invitations can await an answer. Withdraw one first.',
  },
  messages: {
    matches: {
      invited: {
        title: '{{actorName}} invites you to a match',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      invitationDeclined: {
        title: "{{actorName}} can't play",
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      seatAvailable: {
        title: 'A seat has become free',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. The first to take it has it.',
      },
    },
  },
  invitations: {
    invite: 'Invite',
    inviteFriends: 'Invite friends',
    samePlayers: 'Same players again',
    playedOn: 'You played on {{startsAt, date}}',
    shareOf4: 'With four players it is {{shareTetri, price}} each',
    shareOf2: 'With two players it is {{shareTetri, price}} each',
    hint: 'The first to accept are seated.',
    send_one: 'Invite {{count}} player',
    send_other: 'Invite {{count}} players',
    shareLink: 'Share the link',
    coPlayers: 'People you have played with',
    search: 'Search by name',
    sharedGames_one: '{{count}} game together',
    sharedGames_other: '{{count}} games together',
    noCoPlayers: 'Nobody to invite here',
    noCoPlayersHint:
      'Send your friends the link. After one game together they appear in this list.',
    invitees: 'Invited',
    seatInvitee: '{{name}} is invited',
    seatInvitees: '{{inviteeCount}} invited',
    withdraw: 'Withdraw the invitation: {{name}}',
    from: '{{name}} invites you',
    received: "You're invited",
    decline: "I can't play",
    subscribe: 'Tell me if a seat frees up',
    subscribed: "We'll tell you if a seat frees up.",
    waiting: 'Watching for a seat',
    unsubscribe: 'Stop watching',
  },
};
