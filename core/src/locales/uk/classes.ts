import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/classes.ts';

export default {
  classes: {
    title: 'Групові заняття',
    thisWeek: 'Групи цього тижня',
    seeAll: 'Усі ({{countText}})',
    emptyTitle: 'Групових занять поки немає',
    emptyMessage: 'Перегляньте інший тиждень або запишіться до тренера.',
    spotsLeft_one: 'Лишилося {{count}} місце',
    spotsLeft_few: 'Лишилося {{count}} місця',
    spotsLeft_many: 'Лишилося {{count}} місць',
    spotsLeft_other: 'Лишилося {{count}} місця',
    full: 'Місць немає',
    joined: 'Ви записані',
    pricePerPerson: 'Ціна з особи',
    courtIncluded: 'За корт платити не потрібно.',
    students: 'Учні',
    noStudents: 'Поки ніхто не записався.',
    weeks: 'Щотижня',
    minimum:
      'Мінімум учнів: {{minStudents}}. Термін: {{minimumCheckAt, dateAndTime}}. Якщо група не набереться, заняття скасується, а кошти повернуться.',
    enroll: 'Записатися за {{priceTetri, price}}',
    openSpot: 'Відкрити мій запис',
    confirmed: 'Місце підтверджено',
    cancel: 'Скасувати запис',
    cancelTitle: 'Скасувати запис?',
    keep: 'Залишити запис',
    form: {
      title: 'Створити групу',
      name: 'Назва',
      namePlaceholder: 'Перші кроки в паделі',
      maxStudents: 'Місць',
      minStudents: 'Мінімум',
      minimumHint:
        'Якщо до {{time}} напередодні мінімум не набрано, заняття скасовується без плати за корт. Заняття, створене пізніше, мінімуму не має.',
      priceHint: 'Учні сплачують лише цю суму. Корт оплачуєте ви.',
      courtCost: 'Ви сплачуєте клубу за корт',
      courtTotal: 'Усього за корт ви сплатите {{priceTetri, price}}.',
      lateFee: 'У разі скасування пізніше ніж за {{hours}} год ви платите за корт.',
      submit_one: 'Створити {{count}} заняття',
      submit_few: 'Створити {{count}} заняття',
      submit_many: 'Створити {{count}} занять',
      submit_other: 'Створити {{count}} заняття',
    },
    coach: {
      addStudent: 'Додати учня',
      addFor: 'Додати за {{priceTetri, price}}',
      invite: 'Запросити учнів',
      attendance: 'Хто прийшов',
      ignoreMinimum: 'Провести в будь-якому разі',
      edit: 'Змінити заняття',
      move: 'Змінити час',
      moveHint:
        'Учні із застосунком отримають сповіщення й зможуть безкоштовно скасувати запис щонайменше 24 години або до початку. Тим, кого ви додали за іменем, повідомте самі.',
      newPriceHint: 'Для тих, хто вже записався, ціна не зміниться.',
      cancel: 'Скасувати заняття',
      cancelHint:
        'Учні із застосунком отримають сповіщення. Тим, кого ви додали за іменем, повідомте самі.',
      removeStudent: 'Вилучити з групи',
    },
  },
  statement: {
    orderKinds: {
      class: 'Корт для групи',
      enrollment: 'Місце в групі',
    },
  },
  clubSettings: {
    hours: {
      kinds: {
        class: 'Групове заняття',
      },
    },
  },
  lessons: {
    studentCount: 'Учнів',
    students: 'Учнів: {{studentCount}}',
    extraStudentPrice: '{{priceTetri, price}} за кожного наступного учня',
  },
  coaches: {
    languages: 'Мови занять',
  },
  coachConsole: {
    prices: {
      extraStudent: 'Доплата за ще одного учня',
      extraStudentHint:
        'Необов’язково. Учень зможе привести до {{limit}} партнерів і заплатить за всіх.',
    },
    earnings: {
      classCourtTetri: 'Витрати на корти для груп',
      classCourtDueTetri: 'З них не сплачено',
      enrollmentCount: 'Місця в групах',
    },
  },
  series: {
    conflicts: {
      busy: 'Ви зайняті',
    },
  },
  calendar: {
    legend: {
      coaching: 'Заняття або група',
    },
    class: {
      students: 'Група {{playerCount}}/{{maxPlayers}}',
      cancel: 'Скасувати заняття',
      cancelMessage: 'Корт звільниться, тренер і учні отримають сповіщення.',
    },
  },
  clubReport: {
    kinds: {
      class: 'Корти для груп',
    },
  },
  effects: {
    classOverlaps:
      'У цей час ви ведете групу: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    enrollmentOverlaps:
      'У цей час у вас уже є групове заняття: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    classOrderCancelled:
      'Скасовує групове заняття: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    enrollmentOrderCancelled:
      'Скасовує запис до групи: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    classCourtAssigned:
      'За групою без доплати закріплюється {{courtName}}: {{name}}, {{startsAt, dateAndTime}}',
    classMoved: 'Було: {{startsAt, dateAndTime}}. Буде: {{newStartsAt, dateAndTime}}',
    classMovedAndRepriced:
      'Було: {{startsAt, dateAndTime}}. Буде: {{newStartsAt, dateAndTime}}. Корт коштує {{priceTetri, price}} замість {{previousPriceTetri, price}}',
    classNotMoved: 'Не переноситься, бо новий час недоступний: {{startsAt, dateAndTime}}',
    fullClassSkipped: 'Пропускає тиждень, де немає місць: {{startsAt, dateAndTime}}',
  },
  errors: {
    class_full: 'У цій групі немає місць.',
    class_cancelled: 'Це заняття скасовано.',
    class_started: 'Заняття вже почалося.',
    already_enrolled: 'Цей учень уже записаний до групи.',
    class_has_more_students: 'Учнів уже записано більше.',
    class_move_deadline_passed:
      'Строк безкоштовного скасування корту минув, тому заняття вже не можна перенести.',
    class_move_limit_reached:
      'Досягнуто ліміту перенесень цього заняття ({{limit}}). Скасуйте його й створіть нове.',
    class_limit_reached:
      'Майбутні групові заняття можуть займати до {{limit}} год. Виберіть менше тижнів або попросіть клуб зробити вас надійним клієнтом.',
    lapsed_class_limit_reached:
      'Останні групи не набралися. Доки не відбудеться хоча б одне заняття, майбутні можуть займати до {{limit}} год. Виберіть менше тижнів або попросіть клуб зробити вас надійним клієнтом.',
    enrollment_limit_reached:
      'Досягнуто ліміту неоплачених місць у групах ({{limit}}). Оплатіть це місце карткою або оплатіть чи скасуйте інше.',
  },
  messages: {
    lessons: {
      addedToClass: {
        title: 'Вас записали до групи: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      addedToClasses: {
        title: 'Вас записали до щотижневої групи: {{actorName}}',
        body: '{{clubName}}. Тижнів: {{weekCount}}. Перший: {{startsAt, dateAndTime}}',
      },
      classBelowMinimum: {
        title: 'Групове заняття скасовано',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Група не набралася.',
      },
      classCancelled: {
        title: 'Групове заняття скасовано',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classesCancelled: {
        title: 'Скасовано групових занять: {{classCount}}',
        body: '{{clubName}}. Перше: {{startsAt, dateAndTime}}',
      },
      classCourtChanged: {
        title: 'У групового заняття новий корт',
        body: '{{clubName}}, {{startsAt, dateAndTime}}, {{courtName}}',
      },
      classMoved: {
        title: 'Групове заняття перенесено',
        body: '{{clubName}}, {{startsAt, dateAndTime}} (було: {{previousStartsAt, dateAndTime}}). Запис можна скасувати безкоштовно.',
      },
      classesMoved: {
        title: 'Перенесено групових занять: {{classCount}}',
        body: '{{clubName}}. Перше: {{startsAt, dateAndTime}} (було: {{previousStartsAt, dateAndTime}}). Запис можна скасувати безкоштовно.',
      },
      classJoined: {
        title: 'Новий запис до групи: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classLeft: {
        title: 'Учень вибув із групи',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classPaymentReceived: {
        title: 'Оплату отримано: вас записано до групи',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classSpotAvailable: {
        title: 'У групі звільнилося місце',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Воно дістанеться тому, хто запишеться першим.',
      },
      emptyClassesCancelled: {
        title: 'Скасовано занять без учнів: {{classCount}}',
        body: 'Останні групи не набралися, тому корти пізніших занять без учнів звільнено без оплати.',
      },
      removedFromClass: {
        title: 'Ваш запис до групи скасовано',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      removedFromClasses: {
        title: 'Ваш запис до щотижневої групи скасовано',
        body: '{{clubName}}. Тижнів: {{weekCount}}. Перший: {{startsAt, dateAndTime}}',
      },
      seriesConfirmed: {
        title: 'Щотижневі заняття: {{actorName}}',
        body: '{{clubName}}. Тижнів: {{weekCount}}. Перший: {{startsAt, dateAndTime}}',
      },
      seriesCancelled: {
        title: 'Щотижневі заняття скасовано',
        body: '{{clubName}}. Тижнів: {{weekCount}}. Перший: {{startsAt, dateAndTime}}',
      },
    },
    clubs: {
      courtReservedByCoach: {
        title: 'Тренер забронював корт: {{clubName}}',
        body: '{{startsAt, dateAndTime}}. Тижнів: {{weekCount}}. Тренер: {{actorName}}.',
      },
    },
    reminders: {
      class: {
        title: 'Групове заняття почнеться о {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
} satisfies Translation<typeof english>;
