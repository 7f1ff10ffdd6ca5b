import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Operand } from '../../database/expressions.ts';

/** How long a club's ban and a suspension outlast their account. */
export const SANCTION_RETENTION_DAYS = 731;

/** A row with this hash holds no number, so it can outlast the account. */
export function hashPhone(phone: Operand<string | null>): RawBuilder<Buffer> {
  return sql`sha256((select key from phone_hash_key) || convert_to(${phone}, 'utf8'))`;
}

export function hasPhoneHash(phone: Operand<string | null>): RawBuilder<SqlBool> {
  return sql`phone_hash = ${hashPhone(phone)}`;
}
