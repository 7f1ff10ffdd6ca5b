import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts.ts';
import type { BookingTables } from './tables/bookings.ts';
import type { CallTables } from './tables/calls.ts';
import type { ClassTables } from './tables/classes.ts';
import type { ClubCalendarTables } from './tables/clubCalendar.ts';
import type { ClubImportTables } from './tables/clubImport.ts';
import type { ClubTables } from './tables/clubs.ts';
import type { ClubSettingsTables } from './tables/clubSettings.ts';
import type { CoachTables } from './tables/coaches.ts';
import type { CreditTables } from './tables/credit.ts';
import type { InvitationTables } from './tables/invitations.ts';
import type { MatchTables } from './tables/matches.ts';
import type { ModerationTables } from './tables/moderation.ts';
import type { NotificationTables } from './tables/notifications.ts';
import type { OrderTables } from './tables/orders.ts';
import type { PhotoTables } from './tables/photos.ts';
import type { ProductTables } from './tables/products.ts';
import type { ShiftTables } from './tables/shifts.ts';
import type { SlotAlertTables } from './tables/slotAlerts.ts';
import type { StatusTables } from './tables/status.ts';
import type { TelegramTables } from './tables/telegram.ts';
import type { TournamentTables } from './tables/tournaments.ts';

export interface Tables
  extends
    AccountTables,
    ClubTables,
    BookingTables,
    InvitationTables,
    MatchTables,
    TournamentTables,
    CoachTables,
    ClassTables,
    SlotAlertTables,
    ClubSettingsTables,
    ClubCalendarTables,
    CallTables,
    ShiftTables,
    ClubImportTables,
    OrderTables,
    CreditTables,
    ProductTables,
    ModerationTables,
    PhotoTables,
    StatusTables,
    TelegramTables,
    NotificationTables {}

/** The connection pool or a transaction. Code uses camelCase for the snake_case identifiers. */
export type Database = Kysely<Tables>;
