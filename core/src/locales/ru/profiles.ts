import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/profiles.ts';

export default {
  profile: {
    title: 'Профиль',
    edit: 'Имя и фото',
    name: 'Ваше имя',
    choosePhoto: 'Выбрать фото',
    removePhoto: 'Удалить фото',
    verified: 'Подтверждён',
    notVerified: 'Не подтверждён',
    reliability: 'Надёжность',
    ratedMatches: 'Матчи в зачёте',
    noRating: 'В этом виде спорта рейтинга пока нет',
  },
  level: {
    min: 'Уровень от',
    max: 'Уровень до',
    any: 'Любой уровень',
    range: 'Уровень {{minRatingMilli, rating}}–{{maxRatingMilli, rating}}',
    verifiedOnly: 'Только подтверждённые',
    verifiedOnlyHint: 'Только игроки, чей уровень подтвердил тренер',
  },
  settings: {
    title: 'Настройки',
    language: 'Язык',
    city: 'Город',
    signOut: 'Выйти',
    signOutTitle: 'Выйти из аккаунта?',
    signOutMessage: 'Брони сохранятся. Для входа понадобится новый код.',
  },
  errors: {
    rating_required: 'Сначала нужен рейтинг в этом виде спорта: ответьте на 8 вопросов.',
    rating_out_of_range:
      'Нужен уровень {{minRatingMilli, rating}}–{{maxRatingMilli, rating}}. У вас {{ratingMilli, rating}}.',
    verification_required:
      'Только для подтверждённых игроков. Попросите тренера подтвердить уровень.',
    blocked_by_organiser: 'Вы не можете участвовать в играх этого организатора.',
  },
  welcome: {
    title: 'До встречи на корте',
    message: 'Падел и теннис без звонков и комиссии за бронь.',
  },
} satisfies Translation<typeof english>;
