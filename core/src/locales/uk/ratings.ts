import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/ratings.ts';

export default {
  questionnaire: {
    progress: 'Запитання {{number}} з {{total}}',
    start: 'Відповісти на 8 запитань',
    retake: 'Пройти анкету ще раз',
    submit: 'Дізнатися рейтинг',
    chooseAnswer: 'Виберіть відповідь',
    experience: {
      question: 'Як давно ви граєте?',
      answer0: 'Тільки починаю',
      answer1: 'Менше року',
      answer2: 'Від 1 до 3 років',
      answer3: 'Понад 3 роки',
    },
    frequency: {
      question: 'Як часто ви граєте?',
      answer0: 'Рідше ніж раз на місяць',
      answer1: 'Кілька разів на місяць',
      answer2: 'Раз чи двічі на тиждень',
      answer3: 'Тричі на тиждень і частіше',
    },
    coaching: {
      question: 'Ви займалися з тренером?',
      answer0: 'Ніколи',
      answer1: 'Кілька занять',
      answer2: 'Регулярно, кілька місяців',
      answer3: 'Регулярно, кілька років',
    },
    rally: {
      question: 'Як у вас з ударами справа і зліва?',
      answer0: 'Часто не влучаю по м’ячу',
      answer1: 'Тримаю повільний розіграш',
      answer2: 'Стабільно з обох боків у середньому темпі',
      answer3: 'Контролюю глибину й обертання у високому темпі',
    },
    serve: {
      question: 'Як у вас із подачею?',
      answer0: 'Ще вчуся',
      answer1: 'Зазвичай влучаю',
      answer2: 'Обираю напрямок',
      answer3: 'Виграю подачею очки',
    },
    net: {
      question: 'Як ви граєте біля сітки?',
      answer0: 'Уникаю сітки',
      answer1: 'Відбиваю прості м’ячі з льоту',
      answer2: 'Точно граю з льоту й над головою',
      answer3: 'Завершую розіграші під тиском',
    },
    tactics: {
      question: 'Як ви даєте раду складним м’ячам?',
      answer0: 'Рідко їх дістаю',
      answer1: 'Частину повертаю',
      answer2: 'Читаю відскок і граю свічкою',
      answer3: 'Переходжу із захисту в атаку',
    },
    competition: {
      question: 'Ви брали участь у змаганнях?',
      answer0: 'Ніколи',
      answer1: 'У дружніх турнірах',
      answer2: 'В аматорських лігах або першостях клубу',
      answer3: 'У національних або міжнародних',
    },
  },
  errors: {
    questionnaire_locked: 'Тепер рейтинг змінюють лише матчі або тренер.',
  },
} satisfies Translation<typeof english>;
