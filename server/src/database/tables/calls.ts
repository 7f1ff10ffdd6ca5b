export type CallTables = {
  announcements: { id: string; clubId: string; text: string; createdBy: string; createdAt: Date };
  /** An order whose participants must learn of a court block or an announcement. */
  calls: {
    id: string;
    clubId: string;
    orderId: string;
    blockId: string | null;
    announcementId: string | null;
    /** The order's end, after which no call is needed. */
    endsAt: Date;
    calledBy: string | null;
    createdAt: Date;
  };
  callRecipients: {
    callId: string;
    isCustomer: boolean;
    /** Null for a customer without a linked account. */
    userId: string | null;
    /** The message to this participant, if there was one. */
    notificationId: number | null;
  };
};
