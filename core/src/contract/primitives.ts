// Request schemas check formats and limits. Response schemas only declare the fields that leave
// the server, so they use plain `string` and `number`.
import { type } from 'arktype';
import { CLUB_ROLES } from '../domain/clubRoles.ts';
import { areIntervalsOrdered } from '../domain/intervals.ts';
import { normalizeChatUrl } from '../domain/links.ts';
import { GRID_STEP_MINUTES, LATEST_CLOSING_MINUTE } from '../domain/openingHours.ts';
import { MAX_RATING_MILLI, MIN_RATING_MILLI } from '../domain/ratingScale.ts';
import { LANGUAGES, PAYMENT_METHODS, SPORTS } from '../enums.ts';
import { LIMITS } from '../limits.ts';

export const Id = type.string
  .matching(/^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/)
  .describe('a lowercase UUID');

export const LanguageSchema = type.enumerated(...LANGUAGES);
export const ClubRoleSchema = type.enumerated(...CLUB_ROLES);
export const SportSchema = type.enumerated(...SPORTS);
export const PaymentMethodSchema = type.enumerated(...PAYMENT_METHODS);

// PostgreSQL cannot store NUL or an unpaired surrogate.
const SingleLine = type.string.matching(
  /^[^\p{Cc}\p{Cs}]*$/u,
  'must not contain control characters',
);
const MultiLine = type.string.matching(
  /^(?:[^\p{Cc}\p{Cs}]|[\t\n\r])*$/u,
  'must not contain control characters',
);

/** Trimmed single-line text that may be empty. */
export const ShortText = type('string.trim').to(SingleLine.atMostLength(LIMITS.nameLength));
/** The body of a route with `isSearch`. */
export const TextSearch = type({ text: ShortText.default('') });
export const Name = type('string.trim').to(
  SingleLine.atLeastLength(1).atMostLength(LIMITS.nameLength),
);
export const FreeText = type('string.trim').to(MultiLine.atMostLength(LIMITS.freeTextLength));
export const RequiredFreeText = type('string.trim').to(
  MultiLine.atLeastLength(1).atMostLength(LIMITS.freeTextLength),
);

export const AnnouncementText = type('string.trim').to(
  MultiLine.atLeastLength(1).atMostLength(LIMITS.announcementLength),
);

/** A phone number as typed. The server normalizes it to E.164. */
export const PhoneText = type('string.trim').to(SingleLine.atLeastLength(1).atMostLength(40));

export const ChatUrl = type.string.pipe(
  normalizeChatUrl,
  type.string
    .atMostLength(200)
    .matching(
      /^https:\/\/(?:t\.me|telegram\.me|chat\.whatsapp\.com|wa\.me)\/[\w+\-/?=&%.]+$/,
      'must be a Telegram or WhatsApp link',
    ),
);

export const LocalDate = type('string.date.iso.date').matching(
  /^20/,
  'must be between the years 2000 and 2099',
);

/** Business dates, both included. */
export const Period = type({ firstDate: LocalDate, lastDate: LocalDate });
export type Period = typeof Period.infer;

/** An ISO 8601 timestamp with an offset, parsed to a `Date`. */
export const Instant = type.string
  .matching(
    /^\d{4}-\d\d-\d\dT(?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-](?:0\d|1[0-4]):[0-5]\d)$/,
    'must be an ISO 8601 timestamp with a UTC offset',
  )
  .narrow(
    (text, context) =>
      LocalDate.allows(text.slice(0, 10)) ||
      context.reject({ message: 'must be an existing date between the years 2000 and 2099' }),
  )
  .pipe((text) => new Date(text));

export const AmountTetri = type('number.integer >= 0').atMost(LIMITS.amountTetri);
export const PositiveTetri = AmountTetri.atLeast(1);
export const RatingMilli = type('number.integer')
  .atLeast(MIN_RATING_MILLI)
  .atMost(MAX_RATING_MILLI);

/** Minutes from a business date's midnight, on the 30-minute grid. */
export const GridMinute = type('number >= 0')
  .atMost(LATEST_CLOSING_MINUTE)
  .divisibleBy(GRID_STEP_MINUTES);

export const DayIntervals = type({ start: GridMinute, end: GridMinute })
  .array()
  .atMostLength(24)
  .narrow(
    (intervals, context) =>
      areIntervalsOrdered(intervals) ||
      context.reject({ message: 'must be non-empty, sorted intervals that do not overlap' }),
  );

/** Part of the body of every edit and approval. */
export const Precondition = type({
  /** The values that the caller saw, by field. If one has changed, the answer is `value_changed`. */
  'expected?': { '[string]': 'unknown' },
});
export type Precondition = typeof Precondition.infer;

export const QueryInteger = type('string.integer.parse');
export const QueryBoolean = type("'true' | 'false'").pipe((text) => text === 'true');

export const PageQuery = type({
  /** The `nextCursor` of the previous page. */
  'cursor?': /^\d{1,7}$/,
  limit: QueryInteger.to(type('number >= 1').atMost(LIMITS.pageSize)).default('50'),
});

export function definePage<Item>(item: type.Any<Item>) {
  return type({ items: item.array(), nextCursor: 'string | null' });
}

export const IntervalView = type({ start: 'number', end: 'number' });

/** What any signed-in user may see of another. `displayName` is null once the account is deleted. */
export const UserSummary = type({
  id: 'string',
  displayName: 'string | null',
  photoId: 'string | null',
});
export type UserSummary = typeof UserSummary.infer;

/** An account or, if `userId` is null, a guest. */
export const Participant = UserSummary.omit('id').merge({ userId: 'string | null' });
export type Participant = typeof Participant.infer;
