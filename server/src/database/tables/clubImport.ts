export type ClubImportTables = {
  /** The court and time that a booking had in the file from which it was imported. */
  importedSlots: { bookingId: string; courtId: string; startsAt: Date; endsAt: Date };
};
