import type { Transaction } from '../../context.ts';
import type { OrderRow } from '../../orderHandlers.ts';
import { markListChanged } from '../clubs/markListChanged.ts';

export type ClassIds = Pick<OrderRow, 'id' | 'clubId' | 'coachId'>;

/** Makes the class's screen refetch, and the lists of its club, its city and its coach. */
export function markClassChanged(
  transaction: Transaction,
  { id, clubId, coachId }: ClassIds,
): void {
  transaction.publishUpdate(`class:${id}`);
  transaction.publishUpdate(`class-list:${coachId}`);
  markListChanged(transaction, 'class', clubId);
}
