export type PushReceiptTables = {
  /** Accepted push messages whose delivery outcome has not been read yet. */
  pushReceipts: { id: string; token: string; createdAt: Date };
};
