export type ClubImportTables = {
  /** The court and time that a booking had in the file from which it was imported. */
  importedSlots: { bookingId: string; courtId: string; startsAt: Date; endsAt: Date };
  /** `keyHash` is the keyed hash of the number, or else the name, that a customer had in an imported file. */
  importedCustomers: { clubId: string; keyHash: Buffer; hasCredit: boolean; importedAt: Date };
};
