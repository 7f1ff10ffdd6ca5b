import type { Tournament, TournamentEntry } from '@padel/core/contract/tournamentViews.ts';
import { ListCard } from '../../../ui/layout/List';
import { useEntryNames } from '../useEntryNames';
import { PlayerRow } from './PlayerRow';

export type EntryRowsProps = {
  tournament: Tournament;
  /** Those with a spot, or the waitlist. */
  entries: TournamentEntry[];
  /** Returns what a press on the entry does, if anything. */
  bindEntryPress: (entry: TournamentEntry) => (() => void) | undefined;
};

export function PlayerRows({ tournament, entries, bindEntryPress }: EntryRowsProps) {
  const { formatPlayer } = useEntryNames(tournament);
  return (
    <ListCard>
      {entries.map((entry) => (
        <PlayerRow
          key={entry.id}
          player={entry}
          name={formatPlayer(entry)}
          onPress={bindEntryPress(entry)}
        />
      ))}
    </ListCard>
  );
}
