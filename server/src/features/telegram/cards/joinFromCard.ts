import { findPlayerSeat, hasMatchStarted } from '@padel/core/domain/matches.ts';
import type { Context } from '../../../context.ts';
import { ApiError } from '../../../http/ApiError.ts';
import type { WriteLimiter } from '../../../http/writeLimiter.ts';
import { getTranslator } from '../../../translator.ts';
import { getMatch } from '../../matches/readMatches.ts';
import { joinMatch } from '../../matches/seats/seats.ts';
import { findAccount } from '../findAccount.ts';

/** `callbackId` is the same when Telegram delivers one press again. */
type JoinRequest = Readonly<{ callbackId: string; telegramId: number; matchId: string }>;

type JoinOutcome = { status: 'done'; text: string } | { status: 'app_required' };

/**
 * Applies what `POST /matches/:matchId/players` does, to the account of the Telegram user. The app
 * explains any refusal, and confirms a seat that has effects or is taken after the start.
 */
export async function joinFromCard(
  context: Context,
  writeLimiter: WriteLimiter,
  { callbackId, telegramId, matchId }: JoinRequest,
): Promise<JoinOutcome> {
  const account = await findAccount(context.db, telegramId);
  if (!account?.phone || account.suspendedAt) return { status: 'app_required' };
  try {
    writeLimiter.countWrite(account.id);
    if (hasMatchStarted(await getMatch(context, account, matchId), context.clock.getTime()))
      return { status: 'app_required' };
    const { seats, club, startsAt } = await joinMatch(
      { ...context, confirmedEffects: 'none' },
      account,
      matchId,
      {
        userId: account.id,
        routeKey: 'callback_query',
        key: callbackId,
        params: matchId,
        body: null,
      },
    );
    const text = getTranslator(account.language)('telegramCard.joined', {
      clubName: club.name,
      startsAt,
    });
    // The player may have left between two deliveries of one press.
    return { status: 'done', text: findPlayerSeat(seats, account.id) ? text : '' };
  } catch (error) {
    if (error instanceof ApiError) return { status: 'app_required' };
    throw error;
  }
}
