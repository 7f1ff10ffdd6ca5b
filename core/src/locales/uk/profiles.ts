import type { Translation } from '../../i18n/catalog.ts';
import type english from '../en/profiles.ts';

export default {
  profile: {
    title: 'Профіль',
    edit: 'Ім’я та фото',
    name: 'Ваше ім’я',
    choosePhoto: 'Вибрати фото',
    removePhoto: 'Видалити фото',
    verified: 'Підтверджено',
    notVerified: 'Не підтверджено',
    reliability: 'Надійність',
    ratedMatches: 'Матчі в заліку',
    noRating: 'У цьому виді спорту рейтингу ще немає',
  },
  level: {
    min: 'Рівень від',
    max: 'Рівень до',
    any: 'Будь-який рівень',
    range: 'Рівень {{minRatingMilli, rating}}–{{maxRatingMilli, rating}}',
    verifiedOnly: 'Лише підтверджені',
    verifiedOnlyHint: 'Лише гравці, чий рівень підтвердив тренер',
  },
  settings: {
    title: 'Налаштування',
    language: 'Мова',
    city: 'Місто',
    signOut: 'Вийти',
    signOutTitle: 'Вийти з акаунта?',
    signOutMessage: 'Бронювання збережуться. Для входу знадобиться новий код.',
  },
  errors: {
    rating_required:
      'Спочатку потрібен рейтинг у цьому виді спорту: дайте відповідь на 8 запитань.',
    rating_out_of_range:
      'Потрібен рівень {{minRatingMilli, rating}}–{{maxRatingMilli, rating}}. У вас {{ratingMilli, rating}}.',
    verification_required: 'Лише для підтверджених гравців. Попросіть тренера підтвердити рівень.',
    blocked_by_organiser: 'Ви не можете брати участь в іграх цього організатора.',
  },
  welcome: {
    title: 'До зустрічі на корті',
    message: 'Падел і теніс без дзвінків і комісії за бронювання.',
  },
} satisfies Translation<typeof english>;
