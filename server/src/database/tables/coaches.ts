import type { ApplicationStatus, CoachApplication } from '@padel/core/contract/coachViews.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import type { LessonKind } from '@padel/core/domain/lessons.ts';
import type { BookingDurationMinutes, Language, Sport } from '@padel/core/enums.ts';
import type { Generated, GeneratedAlways } from 'kysely';

export type CoachTables = {
  coaches: {
    userId: string;
    isCertified: Generated<boolean>;
    /** The certified sports, or those applied for while the coach is not certified. */
    sports: Sport[];
    bios: Generated<Record<Language, string>>;
    /** Empty until the coach chooses, which stands for the account's language. */
    languages: Generated<Language[]>;
    isAutoAccepting: Generated<boolean>;
    createdAt: Date;
  };
  coachApplications: {
    id: Generated<string>;
    coachId: string;
    /** False for the approved application of a coach who has applied again. */
    isLatest: Generated<boolean>;
    status: ApplicationStatus;
    sports: Sport[];
    certificate: Uint8Array;
    certificateFormat: CoachApplication['certificateFormat'];
    reviewNote: Generated<string>;
    submittedAt: Date;
  };
  coachClubs: {
    coachId: string;
    clubId: string;
    isAccepted: Generated<boolean>;
    weeklyHours: Generated<Interval[][]>;
    hoursByDate: Generated<Record<string, Interval[]>>;
    createdAt: Date;
  };
  lessonTypes: {
    id: Generated<string>;
    coachId: string;
    sport: Sport;
    kind: LessonKind;
    durationMinutes: BookingDurationMinutes;
    priceTetri: number;
    /** Null if the lesson takes only one student. */
    extraStudentPriceTetri: number | null;
  };
  /** The time of each lesson and class that is not stored as cancelled, under an exclusion constraint. */
  coachReservations: { orderId: string; coachId: string; startsAt: Date; endsAt: Date };
  /** What a lesson adds to its order, whose lock also covers this row. */
  lessons: {
    id: string;
    coachId: string;
    lessonTypeId: string | null;
    kind: LessonKind;
    sport: Sport;
    clubId: string;
    /** Null at an external club. */
    courtId: string | null;
    /** Visible only to the coach. */
    note: Generated<string>;
    startsAt: Date;
    endsAt: Date;
    extraStudentCount: Generated<number>;
    /** The first lesson of a weekly series. */
    seriesId: string | null;
    isReminded: Generated<boolean>;
  };
  verifications: {
    id: Generated<string>;
    sequenceNumber: GeneratedAlways<number>;
    coachId: string;
    playerId: string;
    sport: Sport;
    beforeMilli: number | null;
    afterMilli: number;
    wasVerified: boolean;
    isUndone: Generated<boolean>;
    createdAt: Date;
  };
};
