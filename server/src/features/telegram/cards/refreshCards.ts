import { hash } from 'node:crypto';
import type { Match } from '@padel/core/contract/matchViews.ts';
import { addMinutes } from '@padel/core/domain/dates.ts';
import type { CardSubject } from '@padel/core/domain/telegramCards.ts';
import { sql, type SqlBool } from 'kysely';
import type { Context, Job } from '../../../context.ts';
import { runTransaction } from '../../../database/transaction.ts';
import { processRows, PROVIDER_CONCURRENCY } from '../../../processRows.ts';
import { getMatch } from '../../matches/readMatches.ts';
import { CHAT_VIEWER, renderCard, renderLinkCard } from './renderCard.ts';

/** After this long, an edit counts as lost with its process. */
const LEASE_MINUTES = 5;
/** A group takes about 20 edits and messages a minute. */
const EDIT_INTERVAL_SECONDS = 3;
const RETRY_DELAY_SECONDS = 60;
/** Finds the changes that have no event, such as a club's new name. */
const RECHECK_MINUTES = 30;

type StoredCard = CardSubject & { id: string; contentHash: string | null; isOverLimit: boolean };

function isDue(now: Date) {
  return sql<SqlBool>`refresh_at <= ${now} and paused_until <= ${now}`;
}

/** The clock changes a card at the start, and when an unfilled match counts as cancelled. */
function getNextRefresh(match: Match, now: Date, wasEdited: boolean): Date | null {
  const startsAt = new Date(match.startsAt);
  const recheckAt = addMinutes(now, RECHECK_MINUTES);
  if (startsAt > now) return startsAt < recheckAt ? startsAt : recheckAt;
  // A rename does not see a card that is stored meanwhile, so the last edit is checked once more.
  return match.status === 'open' || wasEdited ? recheckAt : null;
}

/** Edits the card if it differs from its match. Returns its next state, or `undefined` if it gets no further edit. */
async function sendLatestState(context: Context, storedCard: StoredCard, now: Date) {
  const match = await getMatch(context, CHAT_VIEWER, storedCard.matchId);
  const card = storedCard.isOverLimit
    ? renderLinkCard(context, match, storedCard.language)
    : await renderCard(context, match, storedCard.language);
  const contentHash = hash('sha256', JSON.stringify({ ...card, footer: '' }), 'base64url');
  if (contentHash === storedCard.contentHash)
    return { contentHash, refreshAt: getNextRefresh(match, now, false), pauseSeconds: 0 };

  // If the process stops during the request, what the card shows is unknown.
  await context.db
    .updateTable('telegramCards')
    .set({ contentHash: null })
    .where('id', '=', storedCard.id)
    .execute();
  const result = await context.telegramNotifier
    ?.editCard(storedCard.id, card)
    .catch((error: unknown) => {
      context.logger.warn({ err: error }, 'editing a Telegram card failed');
      return undefined;
    });
  if (result?.status === 'unreachable') return undefined;
  if (result?.status === 'sent' && storedCard.isOverLimit) return undefined;
  if (result?.status === 'sent')
    return {
      contentHash,
      refreshAt: getNextRefresh(match, now, true),
      pauseSeconds: EDIT_INTERVAL_SECONDS,
    };
  const pauseSeconds =
    result?.status === 'rate_limited' ? result.retryAfterSeconds : RETRY_DELAY_SECONDS;
  return { contentHash: null, refreshAt: now, pauseSeconds };
}

/** The lease admits one edit of a card at a time, so that an older state never overwrites a newer one. */
async function refreshCard(context: Context, { id }: { id: string }): Promise<void> {
  const { db, clock } = context;
  const now = clock.getTime();
  const leaseEnd = addMinutes(now, LEASE_MINUTES);
  const storedCard = await db
    .updateTable('telegramCards')
    .set({ refreshAt: leaseEnd, pausedUntil: leaseEnd })
    .where('id', '=', id)
    .where(isDue(now))
    .returning(['id', 'matchId', 'language', 'contentHash', 'isOverLimit'])
    .executeTakeFirst();
  if (!storedCard) return;

  const state = await sendLatestState(context, storedCard, now);
  if (!state) {
    await db.deleteFrom('telegramCards').where('id', '=', id).execute();
    return;
  }
  const { contentHash, refreshAt, pauseSeconds } = state;
  await runTransaction(context, async (transaction) => {
    const releasedCard = await transaction.db
      .updateTable('telegramCards')
      .set({
        contentHash,
        pausedUntil: addMinutes(transaction.now, pauseSeconds / 60),
        // A change during the edit has replaced `leaseEnd`.
        refreshAt: sql`case refresh_at when ${leaseEnd} then ${refreshAt} else refresh_at end`,
      })
      .where((eb) => eb.and({ id, pausedUntil: leaseEnd }))
      .returning(sql<SqlBool>`refresh_at <= ${transaction.now}`.as('isOutdated'))
      .executeTakeFirst();
    if (releasedCard?.isOutdated)
      transaction.enqueueJob(refreshCardJob, { id }, { delaySeconds: pauseSeconds });
  });
}

export const refreshCardJob: Job<{ id: string }> = {
  name: 'refreshTelegramCard',
  concurrency: 4,
  retryLimit: 0,
  handler: refreshCard,
};

/** Applies the clock, and repeats the work of any job that was lost. */
export async function refreshDueTelegramCards(context: Context, now: Date): Promise<void> {
  const cards = await context.db
    .selectFrom('telegramCards')
    .select('id')
    .where(isDue(now))
    .execute();
  await processRows(context, cards, (card) => refreshCard(context, card), {
    concurrency: PROVIDER_CONCURRENCY,
  });
}
