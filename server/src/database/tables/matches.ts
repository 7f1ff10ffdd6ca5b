import type { DisputeResolution, ResultStatus } from '@padel/core/contract/matchViews.ts';
import type { MatchRecord } from '@padel/core/contract/players.ts';
import type {
  MatchCancellationReason,
  MatchStatus,
  MatchType,
  MatchVisibility,
  SeatCount,
} from '@padel/core/domain/matches.ts';
import type { SetScore } from '@padel/core/domain/matchScore.ts';
import type { Sport } from '@padel/core/enums.ts';
import type { Generated, GeneratedAlways } from 'kysely';

/** Readers derive `played`, and `cancelled` for a match that did not fill, from the clock. */
type StoredMatchStatus = Exclude<MatchStatus, 'played'>;

export type MatchTables = {
  matches: {
    id: Generated<string>;
    clubId: string;
    bookingId: string | null;
    organiserId: string;
    sport: Sport;
    matchType: MatchType;
    startsAt: Date;
    endsAt: Date;
    minRatingMilli: number;
    maxRatingMilli: number;
    isVerifiedOnly: Generated<boolean>;
    visibility: Generated<MatchVisibility>;
    seatCount: Generated<SeatCount>;
    /** The players whom the organiser removed, and who have not returned. */
    removedUserIds: Generated<string[]>;
    description: Generated<string>;
    chatUrl: string | null;
    status: Generated<StoredMatchStatus>;
    cancellationReason: MatchCancellationReason | null;
    /** The `startsAt` that the last reminder named, so that a moved match gets another. */
    remindedStartsAt: Date | null;
    createdAt: Date;
  };
  matchSeats: {
    matchId: string;
    /** This column and the next three are copies from the match, which a foreign key keeps current. */
    startsAt: Date;
    endsAt: Date;
    matchStatus: StoredMatchStatus;
    seatCount: SeatCount;
    seatIndex: number;
    /** Null for a guest. */
    userId: string | null;
    guestId: string | null;
    guestName: string | null;
    /** Set by a move. Until then the occupant can leave with their share, whatever the booking's deadline. */
    freeLeaveUntil: Date | null;
    /** This column and the next three are the seat's `RatingChange`, or all null. */
    beforeMilli: number | null;
    afterMilli: number | null;
    kFactorMilli: number | null;
    expectedScore: number | null;
    /** Written only by a trigger. */
    isResultPending: GeneratedAlways<boolean>;
  };
  matchResults: {
    matchId: string;
    sets: SetScore[];
    isLastSetUnfinished: boolean;
    status: Generated<ResultStatus>;
    reportedBy: string;
    autoConfirmsAt: Date;
    /** An opponent of the submitter or an administrator. Null after an automatic confirmation. */
    confirmedBy: string | null;
    disputedBy: string | null;
    disputeReason: string | null;
    resolution: DisputeResolution | null;
  };
  /** The confirmed results of `userId` with or against `otherUserId`. The row with both equal is the total. */
  playerRecords: MatchRecord & {
    userId: string;
    sport: Sport;
    otherUserId: string;
    isSameTeam: boolean;
  };
  rankingEntries: {
    userId: string;
    sport: Sport;
    /** Null while the account is suspended or deleted. */
    cityId: GeneratedAlways<string | null>;
    /** The rating as shown, rounded to two decimals. */
    ratingMilli: GeneratedAlways<number>;
    /** From this instant on the entry does not count, whether or not it has been deleted. */
    rankedUntil: Date;
  };
  /** Written only by triggers. It includes the expired entries that have not been deleted yet. */
  rankingCounts: { cityId: string; sport: Sport; ratingMilli: number; playerCount: number };
};
