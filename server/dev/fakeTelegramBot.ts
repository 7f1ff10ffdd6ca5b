import { randomUUID } from 'node:crypto';
import type { ChatCard, Notifier } from '../src/ports.ts';

type ChatMessage = {
  id: string;
  senderId: string;
  card: ChatCard;
  editCount: number;
  isPosted: boolean;
};

/** Keeps the cards of one group chat in memory. A prepared card joins the chat once `isPosted` is set. */
export function createFakeTelegramBot() {
  const chatMessages = new Map<string, ChatMessage>();
  const notifier: Notifier = {
    sendMessage: () => Promise.resolve({ status: 'sent' }),
    prepareCard: (senderId, card) => {
      const id = randomUUID();
      chatMessages.set(id, { id, senderId, card, editCount: 0, isPosted: false });
      return Promise.resolve(id);
    },
    editCard: (id, card) => {
      const message = chatMessages.get(id);
      if (message) chatMessages.set(id, { ...message, card, editCount: message.editCount + 1 });
      return Promise.resolve({ status: message ? 'sent' : 'unreachable' });
    },
  };
  return { ...notifier, chatMessages };
}

export type FakeTelegramBot = ReturnType<typeof createFakeTelegramBot>;
