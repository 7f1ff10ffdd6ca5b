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
  importMappedValues: 64,
  reportDays: 366,
  courtsPerClub: 64,
  slugsPerClub: 10,
  productsPerClub: 100,
  productQuantity: 99,
  creditPackagesPerClub: 12,
  inviteesPerSubject: 12,
  telegramCardsPerMatch: 20,
  nameLength: 80,
  freeTextLength: 2000,
  announcementLength: 200,
  announcementsPerDay: 3,
  webSocketMessageBytes: 4 * KILOBYTE,
  pageSize: 100,
  coachesPerFreeTimeQuery: 10,
  amountTetri: 10_000_000,
  /** A payout or a settlement, which covers many orders. */
  balanceTetri: 1_000_000_000,
} as const;

/** What one account may hold or repeat. A day is the last 24 hours. docs/limits.md explains each. */
export const ACCOUNT_LIMITS = {
  unpaidHours: 12,
  checkoutsPerHour: 10,
  ordersPerDay: 50,
  movesPerBooking: 5,
  enteredLessonHours: 60,
  enteredLessonsPerDay: 100,
  classHours: 150,
  classesPerDay: 100,
  unpaidEnrollments: 12,
  enteredEnrollmentsPerDay: 500,
  tournamentsWithCourts: 2,
  tournamentsPerClub: 2,
  organisedTournaments: 6,
  tournamentsPerDay: 10,
  tournamentEntries: 10,
  scoreEditsPerGame: 20,
  substitutionsPerTournament: 48,
  roundUndosPerTournament: 10,
  organisedMatches: 10,
  matchesPerDay: 30,
  seats: 20,
  competitiveMatchesPerDate: 4,
  questionnairesPerDay: 10,
  verificationsPerDay: 50,
  openComplaints: 10,
  slotAlerts: 10,
  pendingClubs: 3,
  pendingClubRows: 50_000,
  sessionsPerSource: 50,
} as const;

export const CODE_LIMITS = {
  lifetimeMinutes: 5,
  attempts: 5,
  /** The last attempts, which only an address that requested the code may use. */
  reservedAttempts: 2,
  resendDelaySeconds: 60,
  codesPerNumberPerDay: 20,
  codesPerNumberPerAddressPerDay: 5,
  codesPerAddressPerHour: 100,
  /** One address's share of each daily total for numbers with no account. */
  addressPercentOfTotal: 10,
} as const;
