import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/tournamentTeams.ts';

export default {
  errors: {
    game_closed: 'თამაშები უკვე გაგრძელდა. ანგარიშის შესწორება ორგანიზატორს სთხოვეთ.',
    guest_partner_not_allowed:
      'ეს ტურნირი დადასტურებული მოთამაშეებისთვისაა, ამიტომ მეწყვილე აპში უნდა იყოს რეგისტრირებული.',
    game_not_ready: 'ეს თამაში ჯერ არ დაწყებულა.',
    game_teams_changed: 'ამ თამაშის გუნდები შეიცვალა. ანგარიშის შეყვანამდე გადაამოწმეთ.',
    later_game_scored:
      'ეს შეცვლის უკვე ჩატარებული შემდეგი თამაშის გუნდებს. ჯერ იმ თამაშის ანგარიში წაშალეთ.',
    partner_unavailable: 'ეს მოთამაშე ამ ტურნირში თქვენი მეწყვილე ვერ იქნება. აირჩიეთ სხვა.',
    team_has_no_games: 'ამ გუნდს თამაშები აღარ დარჩა.',
    team_seat_unavailable: 'ამ გუნდში მეორე ადგილი ხელმისაწვდომი არ არის.',
    tournament_groups_too_small:
      'თითო ჯგუფში 3 გუნდია საჭირო. დაამატეთ კიდევ {{missingCount}} ან ტურნირში გუნდების რაოდენობა შეამცირეთ.',
    tournament_partners_missing:
      'გუნდები მეწყვილის გარეშე: {{missingCount}}. დასაწყებად შეავსეთ ან წაშალეთ.',
    tournament_teams_missing:
      'დასაწყებად საჭიროა 4 გუნდი, თითო ჯგუფში კი 3. აკლია: {{missingCount}}.',
    game_score_invalid: 'ამ ტურნირის თამაში ასეთი ანგარიშით ვერ დასრულდება.',
  },
  messages: {
    tournaments: {
      bracketChanged: {
        title: 'თქვენი გუნდისთვის ბადე შეიცვალა',
        body: '{{clubName}}. შედეგის შესწორების ან გუნდის მოხსნის გამო შემდეგი ეტაპის მონაწილეები შეიცვალა.',
      },
      drawPublished: {
        title: 'თქვენი ტურნირი დაიწყო',
        body: '{{clubName}}. შეგატყობინებთ, როცა თქვენი კორტი გათავისუფლდება.',
      },
      gameCalled: {
        title: 'თქვენი თამაში: {{courtName}}',
        body: '$t(teams.stages.{{stage}}). გადით კორტზე.',
      },
      gameCalledOff: {
        title: 'თქვენი თამაში მოიხსნა',
        body: '{{clubName}}. შეიცვალა გუნდები, კორტები ან წინა შედეგი. ნახეთ, რა გელით.',
      },
      invited: {
        title: '{{actorName}} ტურნირზე მეწყვილედ გიწვევთ',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      invitedBack: {
        title: 'ორგანიზატორი ტურნირში დაბრუნებას გთავაზობთ',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      invitationEnded: {
        title: 'მოწვეული მოთამაშე თქვენი მეწყვილე ვერ იქნება',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. მოიწვიეთ სხვა.',
      },
      partnerJoined: {
        title: 'ტურნირზე უკვე გყავთ მეწყვილე',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      partnerLeft: {
        title: 'მეწყვილე თქვენს გუნდში აღარ არის',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. დაწყებამდე სხვა იპოვეთ.',
      },
      teamWithdrawn: {
        title: 'თქვენი გუნდი ტურნირიდან მოიხსნა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      teamReinstated: {
        title: 'თქვენი გუნდი ტურნირში დაბრუნდა',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
    },
  },
  effects: {
    partnerRemoved: 'გუნდიდან სტუმარიც გადის: {{name}}',
    partnerKept: '{{name}} რჩება და ახალი მეწყვილე დასჭირდება',
    pairsSplit: 'წყვილები იშლება ({{teamCount}}): ყველა მოთამაშე ცალკე ჩაიწერება',
    teamWithdrawn:
      'გუნდს დარჩენილ თამაშებში ({{gameCount}}) ტექნიკური მარცხი ეთვლება და ბოლო ადგილს იკავებს',
    gameInterrupted: 'ამ კორტზე თამაში შეწყდება და სხვა კორტს დაელოდება. მოთამაშეებს შევატყობინებთ',
    teamGamesUnplayed: 'ჩაუტარებელი თამაშები: {{gameCount}}. ადგილები მიღწეული ეტაპით განაწილდება',
  },
  tournaments: {
    formatHints: {
      groups_knockout:
        'მუდმივი წყვილები ან ერთეულები ჯგუფებში თამაშობენ, გამარჯვებულს კი ბადე ავლენს.',
    },
  },
  teams: {
    running: 'მიმდინარეობს',
    count: 'გუნდები: {{teamCount}}',
    title: 'გუნდები: {{teamCount}}/{{maxCount}}',
    spotsLeft_one: 'დარჩა {{count}} გუნდის ადგილი',
    spotsLeft_other: 'დარჩა {{count}} გუნდის ადგილი',
    openSeats: 'მეწყვილეს ეძებს: {{seatCount}}',
    winCount_one: '{{count}} მოგება',
    winCount_other: '{{count}} მოგება',
    group: 'ჯგუფი {{letter}}',
    seed: 'განთესვა: {{seed}}',
    stages: {
      group: 'ჯგუფური ეტაპი',
      round_of_32: '1/16-ფინალი',
      round_of_16: '1/8-ფინალი',
      quarter_final: '1/4-ფინალი',
      semi_final: 'ნახევარფინალი',
      third_place: 'მესამე ადგილი',
      final: 'ფინალი',
    },
    lastStages: '1/2-ფინალი და ფინალი',
    sources: {
      first: 'ჯგუფი {{letter}}: პირველი',
      second: 'ჯგუფი {{letter}}: მეორე',
      groupWinner: 'ჯგუფის პირველი',
      runnerUp: 'ჯგუფის მეორე',
      courtWinner: '{{courtName}}: მომგები',
      unknown: 'ჯერ უცნობია',
    },
    tabs: {
      groups: 'ჯგუფები',
      bracket: 'ბადე',
      games: 'თამაშები',
    },
    table: {
      played: 'თ',
      won: 'მ',
      legend: 'თ: თამაშები. მ: მოგებები. +/−: გეიმების ან ქულების სხვაობა.',
    },
    games: {
      live: 'ახლა',
      waiting: 'ელოდება',
      finished: 'დასრულდა',
      walkover: 'უთამაშოდ',
      unplayed: 'არ ჩატარდა',
      onCourt: 'კორტებზე',
      offlineHint: 'ინტერნეტის გარეშე აპი შემდეგ გუნდებს ვერ გამოიძახებს. კორტი თავად უთხარით.',
      next: 'შემდეგი',
      nextHint: 'გათავისუფლებულ კორტზე გადის პირველი თამაში, რომლის ორივე გუნდი თავისუფალია.',
      results: 'შედეგები',
      own: 'თქვენი თამაში',
      ownWaiting: 'შეგატყობინებთ, როცა შემდეგი თამაშისთვის კორტი გათავისუფლდება.',
      against: 'მეტოქე: {{names}}',
      ownCourt: 'თქვენი თამაში: {{courtName}}, მეტოქე: {{names}}',
    },
    scores: {
      enter: 'ანგარიშის შეყვანა',
      loserPoints: 'მეორე გუნდის ქულები',
      walkoverHint: 'თამაში არ შედგა და მშრალ მოგებად ითვლება.',
      summary: '{{score}}, მოიგო: {{names}}',
      changesTeams: 'ეს შეცვლის გუნდებს ეტაპზე: {{stages}}. მოთამაშეებს ეცნობებათ.',
      clear: 'ანგარიშის წაშლა',
      clearMessage: 'თამაში ისევ კორტს დაელოდება, მასზე დამოკიდებული თამაშები კი მის შედეგს.',
    },
    entry: {
      enter: 'გუნდის ჩაწერა',
      add: 'სტუმრების დამატება',
      partnerName: 'მეწყვილის სახელი',
      playWith: 'წყვილში თამაში: {{name}}',
      partner: 'თქვენი მეწყვილე: {{name}}',
      needsPartner: 'ეძებს მეწყვილეს',
      partnerInvited: 'მეწყვილე მოწვეულია',
      findPartner: 'მეწყვილე გჭირდებათ',
      findPartnerHint: 'სანამ არ აირჩევთ, ადგილის დაკავება ნებისმიერ მოთამაშეს შეუძლია.',
      invite: 'მეწყვილის მოწვევა',
      nameGuest: 'სტუმრის ჩაწერა',
      awaiting: 'პასუხს ველოდებით: {{name}}',
      cancelInvitation: 'მოწვევის გაუქმება',
      pairWith: 'სხვა მოთამაშესთან დაწყვილება',
      swap: 'კენჭისყრაში გაცვლა',
      drawHint: 'განთესვა რეიტინგებს მიჰყვება და დაწყებისას ფიქსირდება.',
      remove: 'გუნდის წაშლა',
      withdraw: 'ტურნირიდან მოხსნა',
      withdrawn: 'მოხსნილია',
      reinstate: 'ტურნირში დაბრუნება',
    },
    form: {
      teamSize: 'ვინ თამაშობს',
      pairs: 'წყვილები',
      singles: 'ერთეულები',
      teamCount: 'გუნდები',
      noGroups: 'არცერთი',
      qualifiers: 'ჯგუფიდან გადის',
      thirdPlace: 'თამაში მესამე ადგილისთვის',
      gameLength: 'თითო თამაში',
      estimate:
        'თამაშები: {{gameCount}}, თითო დაახლოებით {{gameMinutes}} წუთი. ამ კორტებზე სულ {{totalMinutes}} წუთი დასჭირდება.',
      tooLong: '{{minutes}} წუთში ვერ ჩაეტევა',
    },
    gameLengths: {
      points: '{{pointsPerGame}} ქულამდე',
      one_set: 'ერთი სეტი',
      best_of_three: 'ორ მოგებულ სეტამდე',
    },
  },
} satisfies Translation<typeof english>;
