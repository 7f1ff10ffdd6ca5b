import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/coaches.ts';

export default {
  coaches: {
    title: 'Тренеры',
    coach: 'Тренер',
    certified: 'Сертифицирован',
    lessons: 'Занятия',
    allClubs: 'Все клубы',
    fromPrice: 'От {{priceTetri, price}} + корт',
    pricePlusCourt: '{{priceTetri, price}} + корт',
    emptyTitle: 'Здесь пока нет тренеров',
    emptyMessage: 'Попробуйте другой вид спорта или город.',
    lessonType: 'Тип занятия',
    freeHours: 'Свободное время',
    totalsHint: 'Цены включают корт.',
    externalClubHint: 'Корт не включён: забронируйте его в клубе самостоятельно.',
    noFreeHoursHint: 'Попробуйте другой день или тип занятия.',
    noLessonTypes: 'Этот тренер пока не предлагает занятий.',
    clubs: 'Клубы',
    upcomingLessons_one: '{{count}} предстоящее занятие',
    upcomingLessons_few: '{{count}} предстоящих занятия',
    upcomingLessons_many: '{{count}} предстоящих занятий',
    upcomingLessons_other: '{{count}} предстоящих занятия',
    lessonsWillBeCancelled:
      'Предстоящие занятия, которые отменятся с возвратом денег: {{lessonCount}}.',
    searchByName: 'Поиск по имени',
    accept: 'Принять',
    decline: 'Отклонить',
  },
  clubCoaches: {
    listTitle: 'Тренеры клуба',
    asksToTeach: 'Хочет тренировать',
    removeTitle: 'Убрать тренера {{name}} из клуба?',
    declineTitle: 'Отклонить этот запрос?',
    declineMessage: 'Тренер получит уведомление и сможет отправить запрос снова.',
    emptyMessage:
      'Сертифицированные тренеры отправляют запрос из кабинета тренера. Запросы появятся на этой странице.',
  },
  coachAdmin: {
    externalRequests: 'Запросы во внешние клубы',
    noCoaches: 'Тренеры и заявки не найдены',
    certify: 'Одобрить',
    decisions: {
      rejected: 'Отклонить заявку',
      revoked: 'Отозвать сертификат',
    },
    reviewNote: 'Причина, которую увидит тренер',
    verifications: 'Подтверждения уровня',
    noVerifications: 'Подтверждения не найдены',
    verifiedBy: 'Тренер: {{name}}',
    undo: 'Отменить подтверждение',
    undone: 'Отменено',
    undoTitle: 'Отменить подтверждение игрока {{name}}?',
    undoMessage:
      'Изменение рейтинга, внесённое тренером, отменится. Изменения за последующие матчи останутся.',
    certifyMessage:
      'Сертифицированный тренер может проводить занятия в клубах и подтверждать уровень игроков.',
  },
  adminActions: {
    coachCertified: 'Тренер сертифицирован',
    coachRejected: 'Заявка тренера отклонена',
    coachRevoked: 'Сертификат тренера отозван',
    coachAcceptedAtClub: 'Тренер принят в клуб',
    coachRemovedFromClub: 'Тренер убран из клуба',
    verificationUndone: 'Подтверждение уровня отменено',
  },
  errors: {
    invalid_certificate: 'Выберите PDF или фото в формате JPEG, PNG или WebP.',
    coach_not_certified: 'Это доступно только сертифицированному тренеру.',
    sport_not_taught: 'Вы не преподаёте этот вид спорта.',
    self_verification: 'Ваш уровень должен подтвердить другой тренер.',
    coach_application_decided: 'По этой заявке уже принято решение.',
    verification_superseded: 'У игрока есть более новое подтверждение. Сначала отмените его.',
    player_phone_required: 'Игроку нужно сначала добавить номер телефона.',
  },
  messages: {
    account: {
      coachApplied: {
        title: 'Новая заявка тренера',
        body: '{{actorName}} ждёт проверки сертификата.',
      },
      coachCertified: {
        title: 'Вы сертифицированный тренер',
        body: 'Укажите цены, клубы и часы, чтобы игроки могли записаться.',
      },
      coachRejected: {
        title: 'Ваша заявка тренера отклонена',
        body: 'Можно подать заявку снова с другим сертификатом.',
      },
      coachRevoked: {
        title: 'Ваш сертификат тренера отозван',
        body: 'Предстоящие занятия отменены с возвратом денег.',
      },
      coachAcceptedAtClub: {
        title: 'Вы можете проводить занятия: {{clubName}}',
        body: 'Игроки смогут записаться на часы, которые вы там укажете.',
      },
      coachRemovedFromClub: {
        title: 'Вы не можете проводить занятия: {{clubName}}',
        body: 'Предстоящие занятия в этом клубе отменены с возвратом денег.',
      },
      levelVerified: {
        title: 'Ваш уровень подтверждён',
        body: 'Уровень: {{ratingMilli, rating}}. Тренер: {{actorName}}',
      },
      verificationUndone: {
        title: 'Подтверждение вашего уровня отменено',
        body: 'Теперь ваш рейтинг {{ratingMilli, rating}}.',
      },
    },
    clubs: {
      coachRequested: {
        title: 'Запрос тренера: {{clubName}}',
        body: '{{actorName}} ждёт вашего ответа.',
      },
    },
  },
} satisfies Translation<typeof english>;
