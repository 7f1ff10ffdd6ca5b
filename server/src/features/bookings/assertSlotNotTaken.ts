import type { CourtSpan } from '@padel/core/domain/dates.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../../context.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import { ApiError } from '../../http/ApiError.ts';
import { isOccupying, selectOwnHoldId } from '../reservations/readReservations.ts';

type SlotRequest = CourtSpan & Readonly<{ userId: string; idempotencyKey: string | null }>;

const selectOverlaps = prepareQuery(
  (db, bindParameter: ParameterBinder<SlotRequest & { now: Date }>) =>
    db
      .selectFrom('reservations')
      .select('ownerId')
      .where('courtId', '=', bindParameter('courtId'))
      .where(isOccupying(bindParameter('startsAt'), bindParameter('endsAt'), bindParameter('now')))
      .where('ownerId', 'is distinct from', selectOwnHoldId(bindParameter('userId')))
      .where(
        sql<SqlBool>`not exists (select from idempotency_records
          where user_id = ${bindParameter('userId')} and key = ${bindParameter('idempotencyKey')})`,
      ),
);

/**
 * Refuses with one read, and no lock, a request that its transaction would refuse. A replay passes,
 * and so does a request that replaces the user's own hold.
 */
export async function assertSlotNotTaken({ db, clock }: Context, request: SlotRequest) {
  const { rows } = await selectOverlaps(db, { ...request, now: clock.getTime() });
  if (rows.length > 0) throw new ApiError('slot_taken');
}
