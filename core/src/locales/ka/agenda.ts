import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/agenda.ts';

export default {
  agenda: {
    title: 'განრიგი',
    upcoming: 'მომავალი',
    next: 'შემდეგი',
    now: 'ახლა',
    today: 'დღეს',
    toAnswer: 'უპასუხო',
    pendingCount_one: 'პასუხს ელოდება: {{count}}',
    pendingCount_other: 'პასუხს ელოდება: {{count}}',
    courts: {
      padel: 'პადელის კორტი',
      tennis: 'ჩოგბურთის კორტი',
    },
    players: '{{playerCount}}/{{maxPlayers}} მოთამაშე',
    lessonWith: 'ვარჯიში: {{name}}',
    teaching: 'თქვენ ატარებთ',
    accept: 'მოვალ',
    scoreQuestion: 'რა ანგარიში იყო?',
    report: 'შეყვანა',
    confirm: 'დადასტურება',
    partner: 'მეწყვილე: {{name}}',
    unpaidShare: 'თქვენი წილია {{amountTetri, price}}',
    pay: 'გადახდა',
  },
} satisfies Translation<typeof english>;
