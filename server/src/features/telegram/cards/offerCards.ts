import { decodeCardKey } from '@padel/core/domain/telegramCards.ts';
import type { Language } from '@padel/core/enums.ts';
import type { Context } from '../../../context.ts';
import type { SessionUser } from '../../../http/defineRoute.ts';
import type { ChatCard } from '../../../ports.ts';
import { hasParticipant } from '../../matches/listMatches.ts';
import { getMatch, selectMatches, toMatches } from '../../matches/readMatches.ts';
import { findAccount } from '../findAccount.ts';
import { CHAT_VIEWER, renderCard } from './renderCard.ts';

/** The Bot API's limit. */
const MAX_INLINE_RESULTS = 50;

async function renderCards(
  context: Context,
  query: ReturnType<typeof selectMatches>,
  language: Language,
): Promise<ChatCard[]> {
  const rows = await query.orderBy('startsAt').limit(MAX_INLINE_RESULTS).execute();
  const matches = await toMatches(context, CHAT_VIEWER, rows);
  return Promise.all(matches.map((match) => renderCard(context, match, language)));
}

/** A card's key selects its match, as the match's link would. Any other `query` lists the asker's own upcoming matches. */
export async function listOfferedCards(
  context: Context,
  telegramId: number,
  query: string,
): Promise<ChatCard[]> {
  const { db, clock } = context;
  const account = await findAccount(db, telegramId);
  if (account?.suspendedAt) return [];
  const matches = selectMatches(db, CHAT_VIEWER);
  const subject = decodeCardKey(query);
  if (subject)
    return renderCards(
      context,
      matches.where('matches.id', '=', subject.matchId),
      subject.language,
    );
  if (!account) return [];
  const ownMatches = matches
    .where(hasParticipant(account.id))
    .where('startsAt', '>', clock.getTime())
    .where('matches.status', '<>', 'cancelled');
  return renderCards(context, ownMatches, account.language);
}

/** Returns null if Telegram prepares no message, so that the app shares the plain link. */
export async function prepareCard(
  context: Context,
  user: SessionUser,
  matchId: string,
): Promise<string | null> {
  const { db, logger, telegramNotifier } = context;
  const card = await renderCard(
    context,
    await getMatch(context, CHAT_VIEWER, matchId),
    user.language,
  );
  const { telegramId } = await db
    .selectFrom('users')
    .select('telegramId')
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  if (!telegramId || !telegramNotifier) return null;
  return telegramNotifier.prepareCard(telegramId, card).catch((error: unknown) => {
    logger.warn({ err: error }, 'preparing a Telegram card failed');
    return null;
  });
}
