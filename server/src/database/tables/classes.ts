import type { Sport } from '@padel/core/enums.ts';
import type { Generated } from 'kysely';

export type ClassTables = {
  /** What a class adds to its order, which has its coach, time and status, and whose lock covers this row. */
  classes: {
    id: string;
    /** The first class of a weekly series. */
    seriesId: string | null;
    /** Empty once the coach has deleted their account. */
    title: string;
    sport: Sport;
    /** Null at an external club. */
    courtId: string | null;
    /** What the next student pays. */
    priceTetri: number;
    minStudents: number;
    maxStudents: number;
    minRatingMilli: number;
    maxRatingMilli: number;
    /** When `minStudents` applies. Null once that is decided, and for a class that was created later. */
    minimumCheckAt: Date | null;
    ignoresMinimum: Generated<boolean>;
    isReminded: Generated<boolean>;
  };
  /** What an enrollment adds to its order, whose lock covers this row. */
  enrollments: {
    id: string;
    classId: string;
    /** The class's `maxStudents`, which a foreign key keeps current. */
    seatCount: number;
    /** Null once the order is stored as cancelled. */
    seatIndex: number | null;
    /** The order's `customerId`. A coach's records are never merged. */
    studentRecordId: string;
  };
};
