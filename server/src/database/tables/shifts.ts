import type { ShiftTotals } from '@padel/core/contract/shifts.ts';

export type ShiftTables = {
  /** A closed shift. Its entries and events have ids above `after…Id`, up to `last…Id`. */
  shifts: {
    id: string;
    clubId: string;
    shiftNumber: number;
    afterEntryId: number;
    lastEntryId: number;
    afterEventId: number;
    lastEventId: number;
    openingCashTetri: number;
    expectedCashTetri: number;
    countedCashTetri: number;
    remainingCashTetri: number;
    note: string;
    openedAt: Date;
    closedAt: Date;
    closedBy: string;
  };
  /** The first part of a shift that has been open for long. All of a club's rows have the same range. */
  shiftSubtotals: ShiftTotals['methodTotals'][number] & {
    clubId: string;
    afterEntryId: number;
    lastEntryId: number;
  };
};
