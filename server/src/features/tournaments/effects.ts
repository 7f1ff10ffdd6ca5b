import { countByes } from '@padel/core/domain/tournaments/formats.ts';
import type { Transaction } from '../../context.ts';
import type { EntryRow } from './entries/entryRows.ts';
import type { TournamentRow } from './tournamentState.ts';

type Capacity = Pick<TournamentRow, 'format' | 'teamSize' | 'maxPlayers' | 'courtIds'>;

/** Records that players will sit out, unless as many did with `previousCapacity`. */
export function recordByes(
  { recordEffect }: Transaction,
  capacity: Capacity,
  previousCapacity: Capacity = { ...capacity, maxPlayers: 0 },
): void {
  const { maxPlayers, courtIds } = capacity;
  const courtCount = courtIds.length;
  const byeCount = countByes(capacity, courtCount);
  if (byeCount > countByes(previousCapacity, previousCapacity.courtIds.length))
    recordEffect({ type: 'playersSitOut', params: { byeCount, maxPlayers, courtCount } });
}

/** The fee is paid outside the app, which so cannot return it when `entries` end. */
export function recordPaidFees(
  { recordEffect }: Transaction,
  { entryFeeTetri, organiserId }: TournamentRow,
  entries: readonly EntryRow[],
): void {
  for (const { hasPaid, userId, displayName: name } of entries) {
    if (hasPaid && entryFeeTetri > 0 && userId !== organiserId)
      recordEffect({ type: 'entryFeeNotReturned', params: { name, entryFeeTetri } });
  }
}
