import { InlineKeyboard } from 'grammy';
import type { InlineQueryResultArticle, MessageEntity } from 'grammy/types';
import type { ChatCard } from '../ports.ts';

export const CARD_CHAT_TYPES = {
  allow_user_chats: true,
  allow_group_chats: true,
  allow_channel_chats: true,
};

/** A word that Telegram would turn into a link, a mention, a tag or a command, even in plain text. */
const LINK_LIKE_WORD = /\S*(?:[@#$]\S|(?<![\p{L}\d])\/\S|\S\.\p{L}|\d\.\d+\.\d)\S*/gu;

/** With no `parse_mode`, markup in a name stays text. Telegram detects no link inside `code`. */
export function buildCardMessage({ key, title, body, footer, joinLabel, link }: ChatCard) {
  const text = `${title}\n${body}\n${footer}`;
  const entities: MessageEntity[] = [
    { type: 'bold', offset: 0, length: title.length },
    ...text
      .matchAll(LINK_LIKE_WORD)
      .map(({ 0: word, index }) => ({ type: 'code', offset: index, length: word.length }) as const),
    { type: 'italic', offset: text.length - footer.length, length: footer.length },
  ];
  const keyboard = new InlineKeyboard();
  if (joinLabel) keyboard.text(joinLabel, key).row();
  return {
    text,
    entities,
    link_preview_options: { is_disabled: true },
    reply_markup: keyboard.url(link.label, link.url),
  };
}

export function buildCardResult(card: ChatCard): InlineQueryResultArticle {
  const { text, reply_markup, ...content } = buildCardMessage(card);
  return {
    type: 'article',
    id: card.key,
    title: card.title,
    description: card.summary,
    input_message_content: { ...content, message_text: text },
    reply_markup,
  };
}
