import type { ListedKind } from '@padel/core/contract/live.ts';
import type { Transaction } from '../../context.ts';
import { getClub } from './clubSnapshots.ts';

type ListChange = Readonly<{ kind: ListedKind; clubId: string }>;

/** Makes the lists of `kind` refetch that cover the club: its own, its city's and the country's. */
export function publishListChange(
  { publishUpdate }: Transaction,
  kind: ListedKind,
  { clubId, cityId }: { clubId: string; cityId: string },
): void {
  publishUpdate(`club-events:${clubId}`);
  publishUpdate(`${kind}-list:${cityId}`);
  publishUpdate(`${kind}-list:all`);
}

async function publishListChanges(transaction: Transaction, changes: ListChange[]): Promise<void> {
  for (const [clubId, clubChanges] of Map.groupBy(changes, (change) => change.clubId)) {
    const { cityId } = await getClub(transaction.db, clubId);
    for (const { kind } of clubChanges) publishListChange(transaction, kind, { clubId, cityId });
  }
}

/** Like `publishListChange`, for a caller that does not have the club's city. */
export function markListChanged(transaction: Transaction, kind: ListedKind, clubId: string): void {
  transaction.deferItem(publishListChanges, { kind, clubId });
}
