import { sql } from 'kysely';
import { isAnyOf } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import type { ReservationDetails } from '../reservations/readReservations.ts';
import { ENTRY_COUNT } from './listTournaments.ts';

export function listTournamentDetails(
  db: Database,
  ownerIds: readonly string[],
): Promise<ReservationDetails[]> {
  return db
    .selectFrom('tournaments')
    .innerJoin('users', 'users.id', 'organiserId')
    .select([
      'tournaments.id as ownerId',
      sql<string | null>`nullif(title, '')`.as('title'),
      'organiserId as customerId',
      'displayName as customerName',
      'phone as customerPhone',
      'courtPriceTetri',
      ENTRY_COUNT.as('playerCount'),
      'maxPlayers',
    ])
    .where(isAnyOf('tournaments.id', ownerIds))
    .execute();
}
