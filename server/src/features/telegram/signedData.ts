import { createHmac, timingSafeEqual } from 'node:crypto';
import { type } from 'arktype';
import type { Context } from '../../context.ts';
import { ApiError } from '../../http/ApiError.ts';

const MAX_AGE_SECONDS = 24 * 60 * 60;
const MAX_CLOCK_SKEW_SECONDS = 60;

const TelegramId = type('number.integer & number.safe').moreThan(0);

export const InitData = type({
  user: type('string.json.parse').to({
    id: TelegramId,
    'first_name?': 'string',
    'last_name?': 'string',
    'language_code?': 'string',
  }),
});

export const ContactData = type({
  contact: type('string.json.parse').to({ user_id: TelegramId, phone_number: 'string' }),
});

/** Returns the value of the `hash` field that Telegram adds to `fields`. */
export function computeDataHash(botToken: string, fields: Record<string, string>): string {
  const secretKey = createHmac('sha256', 'WebAppData').update(botToken).digest();
  const lines = Object.keys(fields)
    .sort()
    .map((name) => `${name}=${fields[name]}`);
  return createHmac('sha256', secretKey).update(lines.join('\n')).digest('hex');
}

/** Returns `undefined` unless Telegram recently signed `query` for this bot and it matches `schema`. */
export function parseSignedData<Data>(
  { config: { telegramBotToken }, clock }: Context,
  schema: (fields: unknown) => Data | type.errors,
  query: string,
): Data | undefined {
  if (!telegramBotToken) throw new ApiError('sign_in_unavailable');
  const params = new URLSearchParams(query);
  const { hash = '', ...fields } = Object.fromEntries(params);
  const hasUniqueNames = new Set(params.keys()).size === params.size;
  const isAuthentic =
    /^[\da-f]{64}$/.test(hash) &&
    timingSafeEqual(Buffer.from(hash), Buffer.from(computeDataHash(telegramBotToken, fields)));
  const ageSeconds = clock.getTime().getTime() / 1000 - Number(fields.auth_date);
  const isRecent = -MAX_CLOCK_SKEW_SECONDS <= ageSeconds && ageSeconds <= MAX_AGE_SECONDS;
  if (!hasUniqueNames || !isAuthentic || !isRecent) return undefined;

  const data = schema(fields);
  return data instanceof type.errors ? undefined : data;
}
