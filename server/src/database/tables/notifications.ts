import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import type { Generated } from 'kysely';

/** `bot_pending` follows a push that was impossible or failed, also by a later receipt. */
export type DeliveryStatus =
  | 'pending'
  | 'push_accepted'
  | 'bot_pending'
  | 'bot_sent'
  | 'muted'
  | 'no_channel'
  | 'failed';

export type NotificationContent = {
  type: NotificationType;
  /** Values for the translation. Never a person's name, which would outlive their account. */
  params: Record<string, string | number>;
  /** The app path that the notification opens. */
  path: string;
};

export type NotificationTables = {
  notifications: NotificationContent & {
    id: Generated<number>;
    userId: string;
    actorId: string | null;
    isRead: Generated<boolean>;
    /** Null in a row of the first release, until its job runs if it is still queued. */
    deliveryStatus: Generated<DeliveryStatus | null>;
    createdAt: Date;
  };
  /** Accepted push messages whose delivery outcome has not been read yet. */
  pushReceipts: {
    id: string;
    token: string | null;
    /** Null once another device has received the notification. */
    notificationId: number | null;
    createdAt: Date;
  };
  /** The period after a coalesced notification, in which the actor's further ones are held. */
  notificationWindows: {
    id: Generated<number>;
    subject: string;
    userId: string;
    actorId: string;
    /** Null if another notification has superseded it. */
    sentContent: NotificationContent | null;
    /** Keyed by `getHeldKey`. */
    heldContents: Generated<Record<string, NotificationContent>>;
    endsAt: Date;
  };
  /** One row per invitation, whether or not its number has an account. */
  sentInvitations: { actorId: string; createdAt: Date };
};
