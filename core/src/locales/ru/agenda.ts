import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/agenda.ts';

export default {
  agenda: {
    title: 'Расписание',
    upcoming: 'Впереди',
    next: 'Далее',
    now: 'Сейчас',
    today: 'Сег.',
    toAnswer: 'без ответа',
    pendingCount_one: '{{count}} ждёт вашего ответа',
    pendingCount_few: '{{count}} ждут вашего ответа',
    pendingCount_many: '{{count}} ждут вашего ответа',
    pendingCount_other: '{{count}} ждут вашего ответа',
    courts: {
      padel: 'Корт для падела',
      tennis: 'Теннисный корт',
    },
    players: '{{playerCount}} из {{maxPlayers}} игроков',
    lessonWith: 'Занятие: {{name}}',
    teaching: 'Вы тренер',
    accept: 'Принять',
    scoreQuestion: 'Какой был счёт?',
    report: 'Ввести',
    confirm: 'Подтвердить',
    partner: 'В паре: {{name}}',
    unpaidShare: 'Ваша доля: {{amountTetri, price}}',
    pay: 'Оплатить',
  },
} satisfies Translation<typeof english>;
