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
};
