import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/ratings.ts';

export default {
  questionnaire: {
    progress: 'Вопрос {{number}} из {{total}}',
    start: 'Ответить на 8 вопросов',
    retake: 'Пройти анкету заново',
    submit: 'Узнать рейтинг',
    chooseAnswer: 'Выберите ответ',
    experience: {
      question: 'Как давно вы играете?',
      answer0: 'Только начинаю',
      answer1: 'Меньше года',
      answer2: 'От 1 до 3 лет',
      answer3: 'Больше 3 лет',
    },
    frequency: {
      question: 'Как часто вы играете?',
      answer0: 'Реже раза в месяц',
      answer1: 'Несколько раз в месяц',
      answer2: 'Раз или два в неделю',
      answer3: 'Три раза в неделю и чаще',
    },
    coaching: {
      question: 'Вы занимались с тренером?',
      answer0: 'Никогда',
      answer1: 'Несколько занятий',
      answer2: 'Регулярно, несколько месяцев',
      answer3: 'Регулярно, несколько лет',
    },
    rally: {
      question: 'Как у вас с ударами справа и слева?',
      answer0: 'Часто не попадаю по мячу',
      answer1: 'Держу медленный розыгрыш',
      answer2: 'Стабильно с обеих сторон в среднем темпе',
      answer3: 'Контролирую глубину и вращение в высоком темпе',
    },
    serve: {
      question: 'Как у вас с подачей?',
      answer0: 'Ещё учусь',
      answer1: 'Обычно попадаю',
      answer2: 'Выбираю направление',
      answer3: 'Выигрываю подачей очки',
    },
    net: {
      question: 'Как вы играете у сетки?',
      answer0: 'Избегаю сетки',
      answer1: 'Отбиваю простые мячи с лёта',
      answer2: 'Точно играю с лёта и над головой',
      answer3: 'Завершаю розыгрыши под давлением',
    },
    tactics: {
      question: 'Как вы справляетесь со сложными мячами?',
      answer0: 'Редко их достаю',
      answer1: 'Часть возвращаю',
      answer2: 'Читаю отскок и играю свечой',
      answer3: 'Перехожу из защиты в атаку',
    },
    competition: {
      question: 'Вы участвовали в соревнованиях?',
      answer0: 'Никогда',
      answer1: 'В дружеских турнирах',
      answer2: 'В любительских лигах или первенствах клуба',
      answer3: 'В национальных или международных',
    },
  },
  errors: {
    questionnaire_locked: 'Теперь рейтинг меняют только матчи или тренер.',
  },
} satisfies Translation<typeof english>;
