import { type Expression, type RawBuilder, sql, type SqlBool } from 'kysely';

type PhoneOperand = string | Expression<string | null>;

/** How long a club's ban and a suspension outlast their account. */
export const SANCTION_RETENTION_DAYS = 731;

/** A row with this hash holds no number, so it can outlast the account. */
export function hashPhone(phone: PhoneOperand): RawBuilder<Buffer> {
  return sql`sha256((select key from phone_hash_key) || convert_to(${phone}, 'utf8'))`;
}

export function hasPhoneHash(phone: PhoneOperand): RawBuilder<SqlBool> {
  return sql`phone_hash = ${hashPhone(phone)}`;
}
