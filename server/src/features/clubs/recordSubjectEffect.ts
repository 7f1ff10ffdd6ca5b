import type { Effect } from '@padel/core/contract/effects.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import type { Transaction } from '../../context.ts';
import { getClub } from './clubSnapshots.ts';

/** Records an effect on an order, a match or a tournament. Its text can use `startsAt` and `params`. */
export async function recordSubjectEffect(
  { db, recordEffect }: Transaction,
  { clubId, startsAt }: { clubId: string; startsAt: Date },
  type: Effect['type'],
  params?: Effect['params'],
): Promise<void> {
  const { timeZone } = await getClub(db, clubId);
  recordEffect({ type, params: { startsAt: formatTimestamp(startsAt, timeZone), ...params } });
}
