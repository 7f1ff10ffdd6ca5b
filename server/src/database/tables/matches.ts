export type MatchTables = Record<never, never>;
