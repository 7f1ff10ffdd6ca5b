import type { TimeSpan } from '@padel/core/domain/dates.ts';
import { type Commitment, listConflicts } from '@padel/core/domain/overlaps.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { sql } from 'kysely';
import type { Transaction } from '../../context.ts';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import {
  bindScheduleScope,
  canEndAfter,
  type ScheduleParams,
  selectCommitments,
} from './selectCommitments.ts';

const selectSimultaneousCommitments = prepareQuery(
  (db, bindParameter: ParameterBinder<ScheduleParams & TimeSpan>) => {
    const [startsAt, endsAt] = [bindParameter('startsAt'), bindParameter('endsAt')];
    const commitments = selectCommitments(
      bindScheduleScope(bindParameter),
      sql`where ${canEndAfter(startsAt)} and ends_at > ${startsAt} and starts_at < ${endsAt}
        and status in ('requested', 'confirmed')`,
    );
    return db
      .selectFrom(commitments.as('commitments'))
      .selectAll()
      .orderBy('startsAt')
      .orderBy('id');
  },
);

/** Warns the acting user, through effects, of whatever else they have during `proposal`. */
export async function recordOverlaps(
  transaction: Transaction,
  userId: string,
  proposal: Commitment & TimeSpan,
): Promise<void> {
  if (!transaction.showsEffects) return;
  const { db, now } = transaction;
  const { rows: commitments } = await selectSimultaneousCommitments(db, {
    ...proposal,
    userId,
    now,
  });
  for (const conflict of listConflicts(commitments, proposal)) {
    const { name, timeZone } = await getClub(db, conflict.clubId);
    transaction.recordEffect({
      type: `${conflict.kind}Overlaps`,
      params: { name, ...formatTimeSpan(conflict, timeZone) },
    });
  }
}
