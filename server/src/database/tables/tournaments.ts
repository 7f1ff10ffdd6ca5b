import type { TournamentFormat, TournamentStatus } from '@padel/core/domain/tournaments/setup.ts';
import type { Sport } from '@padel/core/enums.ts';
import type { Generated, GeneratedAlways } from 'kysely';

/** Exactly one of the two is set. */
type Player = { userId: string | null; guestName: string | null };

export type TournamentTables = {
  tournaments: {
    id: Generated<string>;
    clubId: string;
    organiserId: string;
    /** In the club's display order. The first is the top court. */
    courtIds: string[];
    sport: Sport;
    startsAt: Date;
    endsAt: Date;
    title: Generated<string>;
    description: Generated<string>;
    chatUrl: string | null;
    entryFeeTetri: Generated<number>;
    format: TournamentFormat;
    maxPlayers: number;
    pointsPerGame: number;
    roundCount: number;
    minRatingMilli: Generated<number>;
    maxRatingMilli: Generated<number>;
    isVerifiedOnly: Generated<boolean>;
    /** Makes the pairing deterministic. */
    seed: number;
    status: Generated<TournamentStatus>;
    currentRound: Generated<number>;
    /** How many rounds were undone or redrawn. */
    undoCount: Generated<number>;
    scoreboardCode: Generated<string>;
    /** The `startsAt` that the last reminder named, so that a moved tournament gets another. */
    remindedStartsAt: Date | null;
    createdAt: Date;
  };
  tournamentEntries: Player & {
    id: Generated<string>;
    tournamentId: string;
    joinOrder: GeneratedAlways<number>;
    isWaitlisted: boolean;
    isAbsent: Generated<boolean>;
    hasPaid: Generated<boolean>;
    createdAt: Date;
  };
  /** The player who held `entryId` until `lastRoundNumber`. */
  tournamentSubstitutions: Player & {
    id: GeneratedAlways<number>;
    tournamentId: string;
    entryId: string;
    lastRoundNumber: number;
    hasPaid: Generated<boolean>;
    /** The player has since continued an entry again. */
    hasReturned: Generated<boolean>;
  };
  tournamentGames: {
    id: Generated<string>;
    tournamentId: string;
    roundNumber: number;
    courtIndex: number;
    courtId: string;
    /** Two entry ids. */
    teamA: string[];
    teamB: string[];
    scoreA: number | null;
    scoreB: number | null;
    isScoredByOrganiser: Generated<boolean>;
  };
  tournamentByes: { tournamentId: string; entryId: string; roundNumber: number };
  tournamentScoreEdits: {
    id: GeneratedAlways<number>;
    gameId: string;
    operationId: string;
    authorId: string;
    scoreA: number;
    scoreB: number;
    createdAt: Date;
  };
};
