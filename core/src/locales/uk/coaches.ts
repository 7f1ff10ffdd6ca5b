import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/coaches.ts';

export default {
  coaches: {
    title: 'Тренери',
    coach: 'Тренер',
    certified: 'Сертифіковано',
    lessons: 'Заняття',
    allClubs: 'Усі клуби',
    fromPrice: 'Від {{priceTetri, price}} + корт',
    pricePlusCourt: '{{priceTetri, price}} + корт',
    emptyTitle: 'Тут поки немає тренерів',
    emptyMessage: 'Спробуйте інший вид спорту або місто.',
    lessonType: 'Тип заняття',
    freeHours: 'Вільний час',
    totalsHint: 'Ціни включають корт.',
    externalClubHint: 'Корт не включено: забронюйте його в клубі самостійно.',
    noFreeHoursHint: 'Спробуйте інший день або тип заняття.',
    noLessonTypes: 'Цей тренер поки не пропонує занять.',
    clubs: 'Клуби',
    upcomingLessons_one: '{{count}} майбутнє заняття',
    upcomingLessons_few: '{{count}} майбутні заняття',
    upcomingLessons_many: '{{count}} майбутніх занять',
    upcomingLessons_other: '{{count}} майбутні заняття',
    lessonsWillBeCancelled:
      'Майбутні заняття, які буде скасовано з поверненням коштів: {{lessonCount}}.',
    searchByName: 'Пошук за ім’ям',
    accept: 'Прийняти',
    decline: 'Відхилити',
  },
  clubCoaches: {
    listTitle: 'Тренери клубу',
    asksToTeach: 'Хоче тренувати',
    removeTitle: 'Вилучити тренера {{name}} з клубу?',
    declineTitle: 'Відхилити цей запит?',
    declineMessage: 'Тренер отримає сповіщення і зможе надіслати запит знову.',
    emptyMessage:
      'Сертифіковані тренери надсилають запит із кабінету тренера. Запити з’являться на цій сторінці.',
  },
  coachAdmin: {
    externalRequests: 'Запити до зовнішніх клубів',
    noCoaches: 'Тренерів і заявок не знайдено',
    certify: 'Схвалити',
    decisions: {
      rejected: 'Відхилити заявку',
      revoked: 'Відкликати сертифікат',
    },
    reviewNote: 'Причина, яку побачить тренер',
    verifications: 'Підтвердження рівня',
    noVerifications: 'Підтверджень не знайдено',
    verifiedBy: 'Тренер: {{name}}',
    undo: 'Скасувати підтвердження',
    undone: 'Скасовано',
    undoTitle: 'Скасувати підтвердження гравця {{name}}?',
    undoMessage:
      'Зміну рейтингу, внесену тренером, буде скасовано. Зміни за подальші матчі залишаться.',
    certifyMessage:
      'Сертифікований тренер може проводити заняття в клубах і підтверджувати рівень гравців.',
  },
  adminActions: {
    coachCertified: 'Тренера сертифіковано',
    coachRejected: 'Заявку тренера відхилено',
    coachRevoked: 'Сертифікат тренера відкликано',
    coachAcceptedAtClub: 'Тренера прийнято до клубу',
    coachRemovedFromClub: 'Тренера вилучено з клубу',
    verificationUndone: 'Підтвердження рівня скасовано',
  },
  errors: {
    invalid_certificate: 'Виберіть PDF або фото у форматі JPEG, PNG чи WebP.',
    coach_not_certified: 'Це доступно лише сертифікованому тренеру.',
    sport_not_taught: 'Ви не викладаєте цей вид спорту.',
    self_verification: 'Ваш рівень має підтвердити інший тренер.',
    coach_application_decided: 'Щодо цієї заявки вже ухвалено рішення.',
    verification_superseded: 'Гравець має новіше підтвердження. Спершу скасуйте його.',
    player_phone_required: 'Гравцеві спершу потрібно додати номер телефону.',
  },
  messages: {
    account: {
      coachApplied: {
        title: 'Нова заявка тренера',
        body: '{{actorName}} чекає на перевірку сертифіката.',
      },
      coachCertified: {
        title: 'Ви сертифікований тренер',
        body: 'Укажіть ціни, клуби й години, щоб гравці могли записатися.',
      },
      coachRejected: {
        title: 'Вашу заявку тренера відхилено',
        body: 'Можна подати заявку знову з іншим сертифікатом.',
      },
      coachRevoked: {
        title: 'Ваш сертифікат тренера відкликано',
        body: 'Майбутні заняття скасовано з поверненням коштів.',
      },
      coachAcceptedAtClub: {
        title: 'Ви можете проводити заняття: {{clubName}}',
        body: 'Гравці зможуть записатися на години, які ви там укажете.',
      },
      coachRemovedFromClub: {
        title: 'Ви не можете проводити заняття: {{clubName}}',
        body: 'Майбутні заняття в цьому клубі скасовано з поверненням коштів.',
      },
      levelVerified: {
        title: 'Ваш рівень підтверджено',
        body: 'Рівень: {{ratingMilli, rating}}. Тренер: {{actorName}}',
      },
      verificationUndone: {
        title: 'Підтвердження вашого рівня скасовано',
        body: 'Тепер ваш рейтинг {{ratingMilli, rating}}.',
      },
    },
    clubs: {
      coachRequested: {
        title: 'Запит тренера: {{clubName}}',
        body: '{{actorName}} чекає на вашу відповідь.',
      },
    },
  },
} satisfies Translation<typeof english>;
