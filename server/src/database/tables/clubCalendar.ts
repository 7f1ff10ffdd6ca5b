export type ClubCalendarTables = Record<never, never>;
