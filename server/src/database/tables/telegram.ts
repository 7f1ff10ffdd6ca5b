import type { Language } from '@padel/core/enums.ts';

export type TelegramTables = {
  /** A match's card in a chat. Telegram does not tell which chat. */
  telegramCards: {
    /** Telegram's `inline_message_id`. */
    id: string;
    matchId: string;
    language: Language;
    /** The card gets one edit, which leaves only a link, and the row is then deleted. */
    isOverLimit: boolean;
    /** Identifies what the card shows. Null if that is unknown. */
    contentHash: string | null;
    /** From this instant on the card may be outdated. Null if only a write can outdate it. */
    refreshAt: Date | null;
    /** No edit starts earlier, because one is in progress, has just ended or was rate-limited. */
    pausedUntil: Date;
  };
};
