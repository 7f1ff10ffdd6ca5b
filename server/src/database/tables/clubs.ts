import type { ClubKind, ClubStatus } from '@padel/core/contract/clubs.ts';
import type { Amenity } from '@padel/core/domain/clubPage.ts';
import type { ClubRole } from '@padel/core/domain/clubRoles.ts';
import type { History } from '@padel/core/domain/history.ts';
import type { Interval } from '@padel/core/domain/intervals.ts';
import type { WeeklyHours } from '@padel/core/domain/openingHours.ts';
import type { PriceLayer } from '@padel/core/domain/pricing.ts';
import type { Sport } from '@padel/core/enums.ts';
import type { Generated, GeneratedAlways } from 'kysely';

export type ClubTables = {
  clubs: {
    id: Generated<string>;
    /** Triggers replace it on any change to the club, its courts, hours or prices. */
    revision: GeneratedAlways<string>;
    cityId: string;
    kind: ClubKind;
    status: ClubStatus;
    name: string;
    /** One of its `clubSlugs`. A trigger derives it from `name` when the club first becomes active. */
    slug: string | null;
    amenities: Generated<Amenity[]>;
    description: Generated<string>;
    address: string;
    latitude: number;
    longitude: number;
    /** False while the coordinates are still the city center. */
    isPinPlaced: Generated<boolean>;
    timeZone: string;
    phone: string | null;
    isPhoneHidden: Generated<boolean>;
    websiteUrl: string | null;
    photoIds: Generated<string[]>;
    weeklyHours: Generated<Interval[][]>;
    weeklyHoursHistory: Generated<History<WeeklyHours>>;
    bookingHorizonDays: Generated<number>;
    freeCancellationHours: Generated<number>;
    chargesLateCancellations: Generated<boolean>;
    avoidsGaps: Generated<boolean>;
    maxUnpaidBookings: Generated<number>;
    createdAt: Date;
  };
  clubSlugs: { slug: string; clubId: string };
  clubStaff: {
    clubId: string;
    userId: string;
    role: ClubRole;
    /** The club's activity is read up to this row of `orderEvents`. */
    lastReadEventId: Generated<number>;
    createdAt: Date;
  };
  clubBans: {
    clubId: string;
    phoneHash: Buffer;
    /** The club's record with the number. A trigger follows the records' numbers. */
    customerId: string | null;
    accountDeletedAt: Date | null;
    createdAt: Date;
  };
  hoursOverrides: { clubId: string; date: string; intervals: Interval[] };
  courts: {
    id: Generated<string>;
    clubId: string;
    name: string;
    sport: Sport;
    isIndoor: boolean;
    sortIndex: number;
    /** An archived court keeps its bookings and takes no new ones. */
    isArchived: Generated<boolean>;
    serviceHistory: Generated<History<boolean>>;
  };
  priceLayers: PriceLayer & { clubId: string; courtId: string };
};
