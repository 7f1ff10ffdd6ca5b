import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/classes.ts';

export default {
  classes: {
    title: 'Групповые занятия',
    thisWeek: 'Группы на этой неделе',
    seeAll: 'Все ({{countText}})',
    emptyTitle: 'Групповых занятий пока нет',
    emptyMessage: 'Посмотрите другую неделю или запишитесь к тренеру.',
    spotsLeft_one: 'Осталось {{count}} место',
    spotsLeft_few: 'Осталось {{count}} места',
    spotsLeft_many: 'Осталось {{count}} мест',
    spotsLeft_other: 'Осталось {{count}} места',
    full: 'Мест нет',
    joined: 'Вы записаны',
    pricePerPerson: 'Цена с человека',
    courtIncluded: 'За корт платить не нужно.',
    students: 'Ученики',
    noStudents: 'Пока никто не записался.',
    weeks: 'Каждую неделю',
    minimum:
      'Минимум учеников: {{minStudents}}. Срок: {{minimumCheckAt, dateAndTime}}. Если группа не наберётся, занятие отменится, а деньги вернутся.',
    enroll: 'Записаться за {{priceTetri, price}}',
    openSpot: 'Открыть мою запись',
    confirmed: 'Место подтверждено',
    cancel: 'Отменить запись',
    cancelTitle: 'Отменить запись?',
    keep: 'Оставить запись',
    form: {
      title: 'Создать группу',
      name: 'Название',
      namePlaceholder: 'Первые шаги в паделе',
      maxStudents: 'Мест',
      minStudents: 'Минимум',
      minimumHint:
        'Если к {{time}} накануне минимум не набран, занятие отменяется без платы за корт. У занятия, созданного позже, минимума нет.',
      priceHint: 'Ученики платят только эту сумму. Корт оплачиваете вы.',
      courtCost: 'Вы платите клубу за корт',
      courtTotal: 'Всего за корт вы заплатите {{priceTetri, price}}.',
      lateFee: 'При отмене позже чем за {{hours}} ч вы платите за корт.',
      submit_one: 'Создать {{count}} занятие',
      submit_few: 'Создать {{count}} занятия',
      submit_many: 'Создать {{count}} занятий',
      submit_other: 'Создать {{count}} занятия',
    },
    coach: {
      addStudent: 'Добавить ученика',
      addFor: 'Добавить за {{priceTetri, price}}',
      invite: 'Пригласить учеников',
      attendance: 'Кто пришёл',
      ignoreMinimum: 'Провести в любом случае',
      edit: 'Изменить занятие',
      move: 'Изменить время',
      moveHint:
        'Ученики с приложением получат уведомление и смогут бесплатно отменить запись минимум 24 часа или до начала. Тем, кого вы добавили по имени, сообщите сами.',
      newPriceHint: 'Для тех, кто уже записан, цена не изменится.',
      cancel: 'Отменить занятие',
      cancelHint:
        'Ученики с приложением получат уведомление. Тем, кого вы добавили по имени, сообщите сами.',
      removeStudent: 'Убрать из группы',
    },
  },
  statement: {
    orderKinds: {
      class: 'Корт для группы',
      enrollment: 'Место в группе',
    },
  },
  clubSettings: {
    hours: {
      kinds: {
        class: 'Групповое занятие',
      },
    },
  },
  lessons: {
    studentCount: 'Учеников',
    students: 'Учеников: {{studentCount}}',
    extraStudentPrice: '{{priceTetri, price}} за каждого следующего ученика',
  },
  coaches: {
    languages: 'Языки занятий',
  },
  coachConsole: {
    prices: {
      extraStudent: 'Доплата за ещё одного ученика',
      extraStudentHint:
        'Необязательно. Ученик сможет привести до {{limit}} партнёров и заплатит за всех.',
    },
    earnings: {
      classCourtTetri: 'Расходы на корты для групп',
      classCourtDueTetri: 'Из них не оплачено',
      enrollmentCount: 'Места в группах',
    },
  },
  series: {
    conflicts: {
      busy: 'Вы заняты',
    },
  },
  calendar: {
    legend: {
      coaching: 'Занятие или группа',
    },
    class: {
      students: 'Группа {{playerCount}}/{{maxPlayers}}',
      cancel: 'Отменить занятие',
      cancelMessage: 'Корт освободится, тренер и ученики получат уведомление.',
    },
  },
  clubReport: {
    kinds: {
      class: 'Корты для групп',
    },
  },
  effects: {
    classOverlaps:
      'В это время вы ведёте группу: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    enrollmentOverlaps:
      'В это время у вас уже есть групповое занятие: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    classOrderCancelled:
      'Отменяет групповое занятие: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    enrollmentOrderCancelled:
      'Отменяет запись в группу: {{name}}, {{startsAt, dateAndTime}}–{{endsAt, time}}',
    classCourtAssigned:
      'За группой без доплаты закрепляется {{courtName}}: {{name}}, {{startsAt, dateAndTime}}',
    classMoved: 'Было: {{startsAt, dateAndTime}}. Будет: {{newStartsAt, dateAndTime}}',
    classMovedAndRepriced:
      'Было: {{startsAt, dateAndTime}}. Будет: {{newStartsAt, dateAndTime}}. Корт стоит {{priceTetri, price}} вместо {{previousPriceTetri, price}}',
    classNotMoved: 'Не переносится, потому что новое время недоступно: {{startsAt, dateAndTime}}',
    fullClassSkipped: 'Пропускает неделю, где нет мест: {{startsAt, dateAndTime}}',
  },
  errors: {
    class_full: 'В этой группе нет мест.',
    class_cancelled: 'Это занятие отменено.',
    class_started: 'Занятие уже началось.',
    already_enrolled: 'Этот ученик уже записан в группу.',
    class_has_more_students: 'Учеников уже записано больше.',
    class_move_deadline_passed:
      'Срок бесплатной отмены корта истёк, поэтому занятие уже нельзя перенести.',
    class_move_limit_reached:
      'Достигнут лимит переносов этого занятия ({{limit}}). Отмените его и создайте новое.',
    class_limit_reached:
      'Предстоящие групповые занятия могут занимать до {{limit}} ч. Выберите меньше недель или попросите клуб сделать вас надёжным клиентом.',
    lapsed_class_limit_reached:
      'Последние группы не набрались. Пока не состоится хотя бы одно занятие, предстоящие могут занимать до {{limit}} ч. Выберите меньше недель или попросите клуб сделать вас надёжным клиентом.',
    enrollment_limit_reached:
      'Достигнут лимит неоплаченных мест в группах ({{limit}}). Оплатите это место картой либо оплатите или отмените другое.',
  },
  messages: {
    lessons: {
      addedToClass: {
        title: 'Вас записали в группу: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      addedToClasses: {
        title: 'Вас записали в еженедельную группу: {{actorName}}',
        body: '{{clubName}}. Недель: {{weekCount}}. Первая: {{startsAt, dateAndTime}}',
      },
      classBelowMinimum: {
        title: 'Групповое занятие отменено',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Группа не набралась.',
      },
      classCancelled: {
        title: 'Групповое занятие отменено',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classesCancelled: {
        title: 'Отменено групповых занятий: {{classCount}}',
        body: '{{clubName}}. Первое: {{startsAt, dateAndTime}}',
      },
      classCourtChanged: {
        title: 'У группового занятия новый корт',
        body: '{{clubName}}, {{startsAt, dateAndTime}}, {{courtName}}',
      },
      classMoved: {
        title: 'Групповое занятие перенесено',
        body: '{{clubName}}, {{startsAt, dateAndTime}} (было: {{previousStartsAt, dateAndTime}}). Запись можно отменить бесплатно.',
      },
      classesMoved: {
        title: 'Перенесено групповых занятий: {{classCount}}',
        body: '{{clubName}}. Первое: {{startsAt, dateAndTime}} (было: {{previousStartsAt, dateAndTime}}). Запись можно отменить бесплатно.',
      },
      classJoined: {
        title: 'Новая запись в группу: {{actorName}}',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classLeft: {
        title: 'Ученик выбыл из группы',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classPaymentReceived: {
        title: 'Оплата получена: вы записаны в группу',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      classSpotAvailable: {
        title: 'В группе освободилось место',
        body: '{{clubName}}, {{startsAt, dateAndTime}}. Оно достанется тому, кто запишется первым.',
      },
      emptyClassesCancelled: {
        title: 'Отменено занятий без учеников: {{classCount}}',
        body: 'Последние группы не набрались, поэтому корты более поздних занятий без учеников освобождены без оплаты.',
      },
      removedFromClass: {
        title: 'Ваша запись в группу отменена',
        body: '{{clubName}}, {{startsAt, dateAndTime}}',
      },
      removedFromClasses: {
        title: 'Ваша запись в еженедельную группу отменена',
        body: '{{clubName}}. Недель: {{weekCount}}. Первая: {{startsAt, dateAndTime}}',
      },
      seriesConfirmed: {
        title: 'Еженедельные занятия: {{actorName}}',
        body: '{{clubName}}. Недель: {{weekCount}}. Первая: {{startsAt, dateAndTime}}',
      },
      seriesCancelled: {
        title: 'Еженедельные занятия отменены',
        body: '{{clubName}}. Недель: {{weekCount}}. Первая: {{startsAt, dateAndTime}}',
      },
    },
    clubs: {
      courtReservedByCoach: {
        title: 'Тренер забронировал корт: {{clubName}}',
        body: '{{startsAt, dateAndTime}}. Недель: {{weekCount}}. Тренер: {{actorName}}.',
      },
    },
    reminders: {
      class: {
        title: 'Групповое занятие начнётся в {{startsAt, time}}',
        body: '{{clubName}}',
      },
    },
  },
} satisfies Translation<typeof english>;
