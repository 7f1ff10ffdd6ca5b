/** The edits in a booking's history. */
export const HISTORY_ACTIONS = [
  'moved',
  'durationChanged',
  'priceChanged',
  'detailsEdited',
  'noShowMarked',
  'noShowCleared',
] as const;

/** What a club's activity lists, whoever the actor is. */
export const ACTIVITY_ACTIONS = [
  'booked',
  'imported',
  'moved',
  'cancelled',
  'cancelledLate',
] as const;

/** What a shift lists, if the actor is staff. */
export const REDUCTION_ACTIONS = [
  'cancelled',
  'cancelledLate',
  'saleCancelled',
  'noShowMarked',
  'priceReduced',
  'pricedBelowList',
  'productRemoved',
  'feeWaived',
  'writtenOff',
] as const;

export type HistoryAction = (typeof HISTORY_ACTIONS)[number];
type ActivityAction = (typeof ACTIVITY_ACTIONS)[number];
export type ReductionAction = (typeof REDUCTION_ACTIONS)[number];
export type OrderAction = HistoryAction | ActivityAction | ReductionAction;
