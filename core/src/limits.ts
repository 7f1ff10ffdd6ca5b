const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export const LIMITS = {
  jsonBodyBytes: 256 * KILOBYTE,
  photoBytes: 15 * MEGABYTE,
  photoPixels: 50_000_000,
  photoEdgePixels: 16_384,
  photosPerClub: 20,
  importBytes: 5 * MEGABYTE,
  importRows: 20_000,
  importColumns: 100,
  reportDays: 366,
  courtsPerClub: 64,
  nameLength: 80,
  freeTextLength: 2000,
  webSocketMessageBytes: 4 * KILOBYTE,
  pageSize: 100,
  amountTetri: 10_000_000,
  /** A payout or a settlement, which covers many orders. */
  balanceTetri: 1_000_000_000,
} as const;
