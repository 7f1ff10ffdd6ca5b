import { LISTED_KINDS } from '@padel/core/contract/live.ts';
import type { Transaction } from '../../context.ts';
import type { Club } from './clubSnapshots.ts';
import { publishListChange } from './markListChanged.ts';

/** Follows `lockClub`. Every list omits what takes place at a club that is not active. */
export async function setClubStatus(
  transaction: Transaction,
  { id: clubId, cityId }: Club,
  change: Pick<Club, 'status'> & Partial<Pick<Club, 'kind'>>,
): Promise<void> {
  await transaction.db.updateTable('clubs').set(change).where('id', '=', clubId).execute();
  for (const kind of LISTED_KINDS) publishListChange(transaction, kind, { clubId, cityId });
}
