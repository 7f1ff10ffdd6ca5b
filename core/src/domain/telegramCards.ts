import { type Language, LANGUAGES, parseEnum } from '../enums.ts';

/** What a card in a chat shows. `language` is that of the player who shared it. */
export type CardSubject = Readonly<{ matchId: string; language: Language }>;

const CARD_KEY = /^card_([a-z]{2})_([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})$/;

/** The key serves as a `/start` parameter, an inline query, its result's id and a button's data, each at most 64 bytes. */
export function encodeCardKey({ matchId, language }: CardSubject): string {
  return `card_${language}_${matchId}`;
}

export function decodeCardKey(key = ''): CardSubject | undefined {
  const [, languageCode, matchId] = CARD_KEY.exec(key.trim()) ?? [];
  const language = parseEnum(LANGUAGES, languageCode);
  return language && matchId ? { matchId, language } : undefined;
}

/** Returns the link to the bot's chat, where the bot offers to post the card. */
export function buildCardUrl(botUsername: string, subject: CardSubject): string {
  return `https://t.me/${botUsername}?start=${encodeCardKey(subject)}`;
}
