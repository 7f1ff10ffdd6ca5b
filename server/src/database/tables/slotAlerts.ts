import type { Sport } from '@padel/core/enums.ts';
import type { Generated } from 'kysely';

export type SlotAlertTables = {
  slotAlerts: {
    id: Generated<string>;
    userId: string;
    cityId: string;
    /** Null matches every club of the city. */
    clubId: string | null;
    sport: Sport;
    isIndoorOnly: boolean;
    /** The business date from whose midnight `fromMinute` and `toMinute` count. */
    date: string;
    fromMinute: number;
    toMinute: number;
    durationMinutes: number;
    /** The latest start that fits the window. */
    expiresAt: Date;
    createdAt: Date;
  };
};
