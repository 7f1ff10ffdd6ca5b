import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/agenda.ts';

export default {
  agenda: {
    title: 'Розклад',
    upcoming: 'Попереду',
    next: 'Далі',
    now: 'Зараз',
    today: 'Сьог.',
    toAnswer: 'без відповіді',
    pendingCount_one: '{{count}} чекає на вашу відповідь',
    pendingCount_few: '{{count}} чекають на вашу відповідь',
    pendingCount_many: '{{count}} чекають на вашу відповідь',
    pendingCount_other: '{{count}} чекають на вашу відповідь',
    courts: {
      padel: 'Корт для паделу',
      tennis: 'Тенісний корт',
    },
    players: '{{playerCount}} з {{maxPlayers}} гравців',
    lessonWith: 'Заняття: {{name}}',
    teaching: 'Ви тренер',
    accept: 'Прийняти',
    scoreQuestion: 'Який був рахунок?',
    report: 'Ввести',
    confirm: 'Підтвердити',
    partner: 'У парі: {{name}}',
    unpaidShare: 'Ваша частка: {{amountTetri, price}}',
    pay: 'Сплатити',
  },
} satisfies Translation<typeof english>;
