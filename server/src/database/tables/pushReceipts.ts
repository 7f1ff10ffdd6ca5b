export type PushReceiptTables = Record<never, never>;
