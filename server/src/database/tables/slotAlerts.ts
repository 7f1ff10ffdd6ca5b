export type SlotAlertTables = Record<never, never>;
