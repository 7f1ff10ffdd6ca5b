import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/limits.ts';

export default {
  limits: {
    payByCard: 'Сплатити карткою',
    myMatches: 'Мої матчі',
    myTournaments: 'Мої турніри',
  },
  cities: {
    home: 'Моє місто',
    homeHint: 'Тут рахується ваше місце в рейтингу. Перегляд іншого міста його не змінює.',
    inactive: 'Ваше місто більше недоступне',
    inactiveHint: 'Поки що показуємо: {{cityName}}.',
    choose: 'Вибрати місто',
  },
  auth: {
    sentToTelegram: 'SMS надіслати не вдалося, тому код надійде в Telegram.',
    codeUnconfirmed: 'Якщо на {{phone}} надійшов код, введіть його. Він діє 5 хвилин.',
    haveCode: 'У мене є код',
  },
  messages: {
    clubs: {
      tournamentBooked: {
        title: 'Корти заброньовано для турніру: {{clubName}}',
        body: '{{startsAt, dateAndTime}}. Кортів: {{courtCount}}. Організатор: {{actorName}}.',
      },
    },
  },
  errors: {
    unpaid_hours_limit_reached:
      'У всіх клубах разом можна мати до {{limit}} год несплачених бронювань і занять. Сплатіть це бронювання карткою або сплатіть чи скасуйте інше.',
    entered_lesson_limit_reached:
      'Внесені вами майбутні заняття можуть займати до {{limit}} год на кортах. Скасуйте заняття або попросіть клуб зробити вас надійним клієнтом.',
    checkout_limit_reached:
      'Досягнуто ліміту оплат карткою за годину ({{limit}}). Повторіть через {{waitMinutes}} хв.',
    court_tournament_limit_reached:
      'Досягнуто ліміту майбутніх турнірів із заброньованими кортами ({{limit}}). Скасуйте один, дочекайтеся його початку або попросіть клуб зробити вас надійним клієнтом.',
    organised_tournament_limit_reached:
      'Досягнуто ліміту майбутніх турнірів, які ви організовуєте ({{limit}}). Скасуйте один або дочекайтеся його початку.',
    entry_limit_reached:
      'Досягнуто ліміту записів на майбутні турніри ({{limit}}). Спершу вийдіть з одного.',
    match_limit_reached:
      'Досягнуто ліміту майбутніх матчів, які ви організовуєте ({{limit}}). Скасуйте один або дочекайтеся його початку.',
    seat_limit_reached:
      'Досягнуто ліміту місць у майбутніх матчах ({{limit}}). Спершу вийдіть з одного.',
    competitive_limit_reached:
      'Досягнуто ліміту рейтингових матчів на цю дату ({{limit}}). Виберіть іншу дату або товариський матч.',
    score_edit_limit_reached: 'Досягнуто ліміту ваших змін цього рахунку ({{limit}}).',
    substitution_limit_reached: 'У цьому турнірі досягнуто ліміту замін ({{limit}}).',
    pending_club_limit_reached:
      'До схвалення клуб може зберігати до {{limit}} бронювань, клієнтів і блокувань.',
    daily_limit_reached: 'Досягнуто добового ліміту для цієї дії ({{limit}}). Повторіть завтра.',
    own_dispute: 'Це ваш матч, тому рішення ухвалить інший адміністратор.',
  },
} satisfies Translation<typeof english>;
