import { type FormatKind, getFormatKind } from '@padel/core/domain/tournaments/formats.ts';
import type { FormatHandler } from './FormatHandler.ts';
import { roundHandler } from './rounds/roundHandler.ts';
import { teamHandler } from './teams/teamHandler.ts';
import type { TournamentRow } from './tournamentState.ts';

const FORMAT_HANDLERS: Readonly<Record<FormatKind, FormatHandler>> = {
  rounds: roundHandler,
  teams: teamHandler,
};

export function getFormatHandler(tournament: Pick<TournamentRow, 'format'>): FormatHandler {
  return FORMAT_HANDLERS[getFormatKind(tournament)];
}
