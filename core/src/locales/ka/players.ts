import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/players.ts';

export default {
  players: {
    player: 'მოთამაშე',
    chart: 'რეიტინგის გრაფიკი: {{fromMilli, rating}}-დან {{toMilli, rating}}-მდე',
    unverifiedCap: 'რეიტინგი 5.00-ს ვერ გადააჭარბებს, სანამ მწვრთნელი დონეს არ დაადასტურებს.',
    rank: '#{{rank}}',
    ranking: 'ქალაქის რეიტინგი',
    rankingRule:
      'მოთამაშეები, რომლებმაც ბოლო {{days}} დღეში მინიმუმ {{minMatchCount}} სარეიტინგო მატჩი ითამაშეს.',
    missingMatches_one:
      'რეიტინგში მოსახვედრად აკლია {{count}} სარეიტინგო მატჩი (საჭიროა {{minMatchCount}} ბოლო {{days}} დღეში)',
    missingMatches_other:
      'რეიტინგში მოსახვედრად აკლია {{count}} სარეიტინგო მატჩი (საჭიროა {{minMatchCount}} ბოლო {{days}} დღეში)',
    origins: {
      top: 'ლიდერები',
      caller: 'ჩემ გარშემო',
    },
    noRanking: 'რეიტინგში ჯერ არავინაა',
    findMatch: 'მატჩის პოვნა',
    levels: {
      beginner: 'დამწყები',
      improver: 'მოყვარული',
      intermediate: 'საშუალო',
      advanced: 'გამოცდილი',
      expert: 'ექსპერტი',
      professional: 'პროფესიონალი',
    },
    winRate: 'მოგება · {{winCount}}/{{matchCount}}',
    bestPartners: 'საუკეთესო მეწყვილეები',
    wonTogether: 'მოგება {{winCount}}/{{matchCount}}',
    with: 'მეწყვილე',
    against: 'მეტოქე',
    sharedRecord: 'თქვენი საერთო მატჩები',
    asPartner: 'ერთ გუნდში',
    asOpponent: 'მეტოქეებად',
    ownWins: 'მოიგეთ {{winCount}}/{{matchCount}}',
    notPlayed: 'ჯერ არცერთი',
    chooseMatch: 'მატჩზე მოწვევა',
    invitationSent: 'მოწვევა გაიგზავნა',
    createAndInvite: 'შექმნა და მოწვევა',
    linkOnly:
      'აქედან მოწვევას პირველი საერთო თამაშის შემდეგ შეძლებთ. მანამდე გაუგზავნეთ მატჩის ბმული.',
    recentMatches: 'ბოლო 10 მატჩი',
    noMatches: 'დასრულებული მატჩები ჯერ არ არის',
    winCount_one: '{{count}} მოგება',
    winCount_other: '{{count}} მოგება',
    outcomes: {
      win: 'მოგება',
      loss: 'წაგება',
      draw: 'ფრე',
    },
    history: 'რეიტინგის ისტორია',
    reasons: {
      questionnaire: 'კითხვარი',
      match: 'სარეიტინგო მატჩი',
      verification: 'დაადასტურა მწვრთნელმა: {{coachName}}',
      verification_undone: 'დადასტურება გაუქმდა',
    },
  },
} satisfies Translation<typeof english>;
