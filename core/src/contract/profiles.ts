import { type } from 'arktype';
import { ANSWER_INDEXES, QUESTIONS } from '../domain/ratingQuestionnaire.ts';
import { NOTIFICATION_CATEGORIES } from '../enums.ts';
import { LIMITS } from '../limits.ts';
import {
  ClubRoleSchema,
  Id,
  LanguageSchema,
  Name,
  Precondition,
  SportSchema,
} from './primitives.ts';
import type { ErrorTable, RouteTable } from './route.ts';

const NotificationCategory = type.enumerated(...NOTIFICATION_CATEGORIES);
const NotificationCategories = NotificationCategory.array().atMostLength(
  NOTIFICATION_CATEGORIES.length,
);

export const Rating = type({
  sport: SportSchema,
  ratingMilli: 'number',
  reliability: 'number',
  isVerified: 'boolean',
  ratedMatchCount: 'number',
});
export type Rating = typeof Rating.infer;

const Me = type({
  id: 'string',
  displayName: 'string | null',
  phone: 'string | null',
  photoId: 'string | null',
  language: LanguageSchema,
  cityId: 'string | null',
  mainSport: SportSchema,
  ratings: Rating.array(),
  isAdmin: 'boolean',
  hasTelegram: 'boolean',
  /** The clubs where the account is on the staff, in either role. */
  managedClubs: type({
    id: 'string',
    name: 'string',
    address: 'string',
    role: ClubRoleSchema,
  }).array(),
  mutedCategories: NotificationCategories,
});
export type Me = typeof Me.infer;

export const profileRoutes = {
  'GET /me': { summary: 'The signed-in account', response: Me },
  'PATCH /me': {
    summary: 'Changes the signed-in account',
    body: Precondition.merge({
      'displayName?': Name,
      'language?': LanguageSchema,
      'cityId?': Id,
      'mainSport?': SportSchema,
      'mutedCategories?': NotificationCategories,
      /** Changes one item of `mutedCategories`. */
      'categoryMuting?': { category: NotificationCategory, isMuted: 'boolean' },
    }),
    response: Me,
  },
  'PUT /me/photo': {
    summary: 'Replaces the profile photo',
    skipsDryRun: true,
    maxUploadBytes: LIMITS.photoBytes,
    response: Me,
  },
  'DELETE /me/photo': { summary: 'Removes the profile photo', response: Me },
  'PUT /me/questionnaires/:sport': {
    summary: 'Sets the initial rating of a sport from the questionnaire',
    params: type({ sport: SportSchema }),
    body: type({
      answers: type('number.integer >= 0')
        .lessThan(ANSWER_INDEXES.length)
        .array()
        .exactlyLength(QUESTIONS.length),
    }),
    response: Me,
  },
} as const satisfies RouteTable;

export const profileErrors = {
  rating_required: 403,
  rating_out_of_range: 403,
  verification_required: 403,
  blocked_by_organiser: 403,
  questionnaire_locked: 409,
} as const satisfies ErrorTable;
