export type CoachTables = Record<never, never>;
