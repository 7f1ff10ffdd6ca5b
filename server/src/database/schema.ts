import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts.ts';
import type { BookingTables } from './tables/bookings.ts';
import type { ClubTables } from './tables/clubs.ts';

export interface Tables extends AccountTables, ClubTables, BookingTables {}

/** The connection pool or a transaction. Code uses camelCase for the snake_case identifiers. */
export type Database = Kysely<Tables>;
