import type { Language, NotificationCategory, Sport } from '@padel/core/enums.ts';
import type { AdminAction } from '@padel/core/i18n/catalog.ts';
import type { Generated } from 'kysely';

export type RatingChangeReason = 'questionnaire' | 'match' | 'verification' | 'verification_undone';

export type AccountTables = {
  cities: {
    id: string;
    names: Record<Language, string>;
    latitude: number;
    longitude: number;
    timeZone: string;
    isActive: boolean;
    sortIndex: number;
  };
  users: {
    id: Generated<string>;
    phone: string | null;
    telegramId: string | null;
    displayName: string | null;
    photoId: string | null;
    language: Language;
    cityId: string | null;
    mainSport: Generated<Sport>;
    mutedCategories: Generated<NotificationCategory[]>;
    isAdmin: Generated<boolean>;
    createdAt: Date;
    suspendedAt: Date | null;
    deletedAt: Date | null;
  };
  sessions: {
    id: Generated<string>;
    userId: string;
    source: Generated<'phone' | 'telegram' | 'access_key'>;
    createdAt: Date;
    expiresAt: Date;
  };
  accessKeys: { userId: string; keyHash: Buffer; createdAt: Date };
  phoneCodes: {
    id: Generated<number>;
    phoneHash: Buffer;
    codeHash: Buffer;
    clientAddress: string;
    isNewNumber: boolean;
    isGeorgian: boolean;
    /** No sender confirmed an `undelivered` code, which may still have arrived. */
    status: Generated<'sending' | 'sent' | 'undelivered'>;
    isUsed: Generated<boolean>;
    attemptCount: Generated<number>;
    createdAt: Date;
  };
  /** The numbers of suspended accounts that were deleted. */
  suspendedPhones: { phoneHash: Buffer; userId: string; accountDeletedAt: Date };
  idempotencyRecords: {
    userId: string;
    routeKey: string;
    key: string;
    requestHash: string;
    resourceId: string;
    createdAt: Date;
  };
  userBlocks: { blockerId: string; blockedId: string; createdAt: Date };
  ratings: {
    userId: string;
    sport: Sport;
    ratingMilli: number;
    reliability: Generated<number>;
    ratedMatchCount: Generated<number>;
    isVerified: Generated<boolean>;
    updatedAt: Date;
  };
  ratingHistory: {
    id: Generated<number>;
    userId: string;
    sport: Sport;
    reason: RatingChangeReason;
    matchId: string | null;
    /** The verifying coach, or the administrator who undid a verification. */
    actorId: string | null;
    /** Null in a player's first row of a sport. */
    beforeMilli: number | null;
    afterMilli: number;
    createdAt: Date;
  };
  adminActions: {
    id: Generated<number>;
    /** Null for a server command. */
    adminId: string | null;
    action: AdminAction;
    targetKind: 'user' | 'club' | 'city' | 'match' | 'payment';
    targetId: string;
    /** The manager or coach whom an action on a club concerns. */
    personId: string | null;
    createdAt: Date;
  };
  pushTokens: {
    token: string;
    sessionId: string;
    platform: 'ios' | 'android';
    lastResultAt: Date | null;
    /** Null if the push of `lastResultAt` was delivered. */
    lastErrorCode: string | null;
  };
};
