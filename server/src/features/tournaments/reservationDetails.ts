import { computeDeskBalance } from '@padel/core/domain/deskBalance.ts';
import { sql } from 'kysely';
import { isAnyOf } from '../../database/expressions.ts';
import type { Database } from '../../database/schema.ts';
import type { ReservationDetails } from '../reservations/readReservations.ts';
import { ENTRY_COUNT } from './listTournaments.ts';

export async function listTournamentDetails(
  db: Database,
  ownerIds: readonly string[],
): Promise<ReservationDetails[]> {
  const tournaments = await db
    .selectFrom('tournaments')
    .innerJoin('users', 'users.id', 'organiserId')
    .select([
      'tournaments.id',
      sql<string | null>`nullif(title, '')`.as('title'),
      'organiserId as customerId',
      'displayName as customerName',
      'phone as customerPhone',
      'courtPriceTetri',
      'deskPaidTetri',
      ENTRY_COUNT.as('playerCount'),
      'maxPlayers',
    ])
    .where(isAnyOf('tournaments.id', ownerIds))
    .execute();
  return tournaments.map((tournament) => ({
    ...tournament,
    ...computeDeskBalance(tournament.courtPriceTetri, tournament.deskPaidTetri),
    kind: 'tournament',
  }));
}
