import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/invitations.ts';

export default {
  errors: {
    invitation_required: 'ორგანიზატორმა ამოგწერათ. დაბრუნება მხოლოდ მისი მოწვევით შეგიძლიათ.',
    co_player_required: 'ერთ-ერთი მოთამაშის აქედან მოწვევა ვერ ხერხდება. გაუგზავნეთ ბმული.',
    invitee_limit_reached:
      'პასუხს მაქსიმუმ {{limit}} მოწვევა შეიძლება ელოდებოდეს. ჯერ რომელიმე გააუქმეთ.',
  },
  messages: {
    matches: {
      invited: {
        title: '{{actorName}} მატჩზე გეპატიჟებათ',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      invitationDeclined: {
        title: '{{actorName}} ვერ ითამაშებს',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      seatAvailable: {
        title: 'ადგილი გათავისუფლდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. ადგილი მისია, ვინც პირველი დაიკავებს.',
      },
    },
  },
  invitations: {
    invite: 'მოწვევა',
    inviteFriends: 'მეგობრების მოწვევა',
    samePlayers: 'იმავე შემადგენლობით',
    playedOn: 'ბოლო თამაში: {{startsAt, date}}',
    shareOf4: 'ოთხ მოთამაშეზე თითოს წილია {{shareTetri, price}}',
    shareOf2: 'ორ მოთამაშეზე თითოს წილია {{shareTetri, price}}',
    hint: 'ადგილებს პირველები დაიკავებენ, ვინც დათანხმდება.',
    send_one: '{{count}} მოთამაშის მოწვევა',
    send_other: '{{count}} მოთამაშის მოწვევა',
    shareLink: 'ბმულის გაზიარება',
    coPlayers: 'ვისთანაც გითამაშიათ',
    search: 'სახელით ძებნა',
    sharedGames_one: '{{count}} თამაში ერთად',
    sharedGames_other: '{{count}} თამაში ერთად',
    noCoPlayers: 'აქ მოსაწვევი არავინაა',
    noCoPlayersHint:
      'გაუგზავნეთ მეგობრებს ბმული. პირველი საერთო თამაშის შემდეგ ამ სიაში გამოჩნდებიან.',
    invitees: 'მოწვეულები',
    seatInvitee: 'მოწვეულია: {{name}}',
    seatInvitees: 'მოწვეულია {{inviteeCount}}',
    withdraw: 'მოწვევის გაუქმება: {{name}}',
    from: '{{name}} გეპატიჟებათ',
    received: 'მოწვეული ხართ',
    decline: 'ვერ ვითამაშებ',
    subscribe: 'შემატყობინეთ, თუ ადგილი გაჩნდება',
    subscribed: 'შეგატყობინებთ, თუ ადგილი გათავისუფლდება.',
    waiting: 'ადგილს ელოდებით',
    unsubscribe: 'აღარ შემატყობინოთ',
  },
} satisfies Translation<typeof english>;
