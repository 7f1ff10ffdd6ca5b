import type { SetScore } from '@padel/core/domain/matchScore.ts';
import type { TournamentFormat, TournamentStatus } from '@padel/core/domain/tournaments/setup.ts';
import type { Stage, Withdrawal } from '@padel/core/domain/tournaments/teams/teamGames.ts';
import type { GameLength } from '@padel/core/domain/tournaments/teams/teamSettings.ts';
import type { Sport } from '@padel/core/enums.ts';
import type { Generated, GeneratedAlways } from 'kysely';

/** Exactly one of the two is set. */
type Player = { userId: string | null; guestName: string | null };

type Result = {
  scoreA: number | null;
  scoreB: number | null;
  sets: SetScore[] | null;
  isWalkover: Generated<boolean>;
};

export type TournamentTables = {
  tournaments: {
    id: Generated<string>;
    clubId: string;
    organiserId: string;
    /** In the club's display order. The first is the top court. */
    courtIds: string[];
    /** Those of `courtIds` that get no games. They stay booked. */
    pausedCourtIds: Generated<string[]>;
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
    teamSize: Generated<number>;
    groupCount: Generated<number>;
    qualifiersPerGroup: Generated<number>;
    hasThirdPlaceGame: Generated<boolean>;
    gameLength: Generated<GameLength>;
    /** Those who can enter again only once the organiser invites them back. */
    removedUserIds: Generated<string[]>;
    minRatingMilli: Generated<number>;
    maxRatingMilli: Generated<number>;
    isVerifiedOnly: Generated<boolean>;
    /** Makes the pairing deterministic. */
    seed: number;
    status: Generated<TournamentStatus>;
    currentRound: Generated<number>;
    /** How many rounds were undone or redrawn, and how many withdrawals undone. */
    undoCount: Generated<number>;
    scoreboardCode: Generated<string>;
    /** The `startsAt` that the last reminder named, so that a moved tournament gets another. */
    remindedStartsAt: Date | null;
    createdAt: Date;
  };
  tournamentEntries: Player & {
    id: Generated<string>;
    tournamentId: string;
    /** Partners share it, and also `joinOrder` and `isWaitlisted`. */
    teamId: Generated<string>;
    seatIndex: Generated<number>;
    /** A guest whom their partner named, and who leaves with them. */
    isPartnerGuest: Generated<boolean>;
    joinOrder: Generated<number>;
    isWaitlisted: boolean;
    isAbsent: Generated<boolean>;
    hasPaid: Generated<boolean>;
    createdAt: Date;
    /** Written only by triggers. */
    tournamentStartsAt: GeneratedAlways<Date>;
  };
  /** The player who held `entryId` until `lastRoundNumber`. */
  tournamentSubstitutions: Player & {
    id: GeneratedAlways<number>;
    tournamentId: string;
    entryId: string;
    lastRoundNumber: number;
    /** The games of their fixed team that had a result when they were replaced, and still have one. */
    teamGameIds: Generated<string[]>;
    hasPaid: Generated<boolean>;
    /** The player has since continued an entry again. */
    hasReturned: Generated<boolean>;
  };
  tournamentSeeds: {
    tournamentId: string;
    seed: number;
    teamId: string;
    withdrawal: Withdrawal | null;
  };
  /** A game has either its court and entries, or for fixed teams a `stage` and two sources. */
  tournamentGames: Result & {
    id: Generated<string>;
    tournamentId: string;
    roundNumber: number;
    /** In its round: from the top court down, or in draw order. */
    gameIndex: number;
    courtId: string | null;
    /** Two entry ids. */
    teamA: string[] | null;
    teamB: string[] | null;
    stage: Stage | null;
    sourceA: string | null;
    sourceB: string | null;
    finishOrder: number | null;
    isScoredByOrganiser: Generated<boolean>;
  };
  tournamentByes: { tournamentId: string; entryId: string; roundNumber: number };
  tournamentScoreEdits: Result & {
    id: GeneratedAlways<number>;
    gameId: string;
    seeds: number[] | null;
    operationId: string;
    authorId: string;
    createdAt: Date;
  };
};
