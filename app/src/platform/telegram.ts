import type { Coordinates } from '@padel/core/domain/coordinates.ts';
import type { EdgeInsets } from 'react-native-safe-area-context';
// The Mini App is the web build, so the phone app never runs inside Telegram.

export type TelegramAppearance = Readonly<{ colorScheme: 'light' | 'dark'; insets: EdgeInsets }>;

/** The API of the Telegram client that hosts the Mini App. */
export type TelegramClient = Readonly<{
  /** Calls `listener` now and on every change. */
  subscribeToAppearance: (listener: (appearance: TelegramAppearance) => void) => void;
  setFrameColors: (colors: { background: string; surface: string }) => void;
  setBackButtonVisible: (isVisible: boolean) => void;
  /** Returns the function that unsubscribes. */
  subscribeToBackButton: (listener: () => void) => () => void;
  /** Resolves to the signed contact data. Rejects if the user declines. */
  requestContact: () => Promise<string>;
  hasWriteAccess: () => boolean;
  requestWriteAccess: () => Promise<void>;
  /** Resolves to null without permission, and to `undefined` if this client has no location service. */
  readLocation: (options: { shouldPrompt: boolean }) => Promise<Coordinates | null | undefined>;
  /** Takes effect only in response to a tap. */
  openUrl: (url: string) => void;
  shareUrl: (url: string, text: string) => void;
  /** Posts a message that the bot has prepared in a chat that the user picks. Absent in a client older than 8.0. */
  shareMessage?: (preparedMessageId: string) => Promise<void>;
  /** Offers to save `url`, which it requests without headers. Absent in a client older than 8.0. */
  downloadFile?: (url: string, fileName: string) => Promise<void>;
}>;

/** Returns the signed init data, if Telegram launched this page. */
export function getInitData(): string | undefined {
  return undefined;
}

export function getTelegramClient(): TelegramClient | undefined {
  return undefined;
}

/** Reads the init data synchronously, then loads the client and sets the URL of a `startapp` link. */
export async function connectTelegram(): Promise<void> {}
