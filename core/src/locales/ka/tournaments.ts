import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/tournaments.ts';

export default {
  errors: {
    game_not_own: 'ანგარიშის შეყვანა მხოლოდ საკუთარ თამაშებში შეგიძლიათ.',
    game_scored_by_organiser: 'ეს ანგარიში ორგანიზატორმა უკვე შეიყვანა.',
    round_closed: 'ეს რაუნდი დასრულდა. ანგარიშის შესწორება ორგანიზატორს სთხოვეთ.',
    round_incomplete: 'ჯერ ამ რაუნდის ყველა ანგარიში შეიყვანეთ.',
    round_not_next: 'ეს არ არის შემდეგი დაგეგმილი რაუნდი.',
    round_too_few_players: 'რაუნდისთვის ადგილზე მინიმუმ 4 მოთამაშეა საჭირო.',
    tournament_cancelled: 'ეს ტურნირი გაუქმებულია.',
    tournament_capacity_too_low:
      'უკვე მეტი მოთამაშეა ჩაწერილი ({{entryCount}}). ჯერ ზედმეტები წაშალეთ.',
    tournament_ended: 'ეს ტურნირი დასრულდა.',
    tournament_has_no_scores: 'ანგარიში ჯერ არცერთ თამაშს არ აქვს. შეიყვანეთ ან გააუქმეთ ტურნირი.',
    tournament_limit_reached:
      'ამ კლუბში დაგეგმილი ტურნირების ლიმიტს მიაღწიეთ ({{maxTournaments}}).',
    tournament_not_started: 'ტურნირი ჯერ არ დაწყებულა.',
    tournament_players_missing:
      'დასაწყებად საჭიროა მინიმუმ 8 მოთამაშე, ოთხის ჯერადი რაოდენობით. აკლია: {{missingCount}}.',
    tournament_started: 'ტურნირი უკვე დაიწყო.',
    tournament_waitlist_full: 'მოლოდინის სია შევსებულია: ლიმიტია {{limit}}.',
    game_drawn: '„მთის მეფეში“ თამაში ფრედ ვერ დასრულდება.',
    game_total_mismatch: 'ქულების ჯამი უნდა იყოს {{pointsPerGame}}.',
    tournament_needs_more_courts:
      '„მთის მეფეში“ ყოველ ოთხ მოთამაშეს კორტი სჭირდება: აირჩიეთ {{courtCount}}.',
    tournament_too_long: 'ტურნირი მაქსიმუმ {{maxMinutes}} წუთს გრძელდება.',
    tournament_too_many_courts:
      'ყოველ ოთხ მოთამაშეზე ერთი კორტია დაშვებული: აირჩიეთ მაქსიმუმ {{courtCount}}.',
  },
  messages: {
    tournaments: {
      roundStarted: {
        title: 'რაუნდი {{roundNumber}}: {{courtName}}',
        body: 'თქვენი თამაში იწყება. ნახეთ, ვისთან ერთად თამაშობთ.',
      },
      bye: {
        title: 'რაუნდი {{roundNumber}}: ისვენებთ',
        body: 'ამისთვის თამაშის ქულების ნახევარს მიიღებთ.',
      },
      promoted: {
        title: 'ტურნირში ადგილი მიიღეთ',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      removed: {
        title: 'ორგანიზატორმა ტურნირიდან ამოგწერათ',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      moved: {
        title: 'თქვენი ტურნირის დრო შეიცვალა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelled: {
        title: 'ორგანიზატორმა ტურნირი გააუქმა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      cancelledByClub: {
        title: 'კლუბმა ტურნირი გააუქმა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
    reminders: {
      tournament: {
        title: 'თქვენი ტურნირი იწყება {{startsAt, time}}-ზე',
        body: '{{clubName}}',
      },
    },
  },
} satisfies Translation<typeof english>;
