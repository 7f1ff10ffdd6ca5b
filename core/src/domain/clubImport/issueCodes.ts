/** One row with such an issue blocks the whole import. */
export const ERROR_CODES = [
  'missing',
  'invalid',
  'offGrid',
  'invalidDuration',
  'ambiguousAmount',
  'tooLong',
  'unknownCourt',
  'unknownValue',
  'unknownFormat',
  'undatedGrid',
  'paymentMismatch',
  'futureNoShow',
  'overlappingRow',
  'slotTaken',
  'repeatedCustomer',
] as const;

export const SKIP_CODES = [
  'alreadyBooked',
  'alreadyImported',
  'repeatedRow',
  'cancelled',
  'ignoredCourt',
  'freeSlot',
  'notBooking',
  'notCustomer',
] as const;

export const WARNING_CODES = [
  'inheritedDate',
  'conflictingDate',
  'inferredTime',
  'detailsInCell',
  'afterMidnight',
  'longDuration',
  'clubClosed',
  'invalidPhone',
  'otherName',
  'listPrice',
  'noPrice',
  'sharedPrice',
  'paidFlag',
  'overpaid',
  'noMethod',
  'unpaidMethod',
  'paidByCredit',
] as const;
