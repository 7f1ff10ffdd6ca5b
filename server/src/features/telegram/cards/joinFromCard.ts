import type { EffectPreview } from '@padel/core/contract/effects.ts';
import type { Match } from '@padel/core/contract/matches.ts';
import { findPlayerSeat, hasMatchStarted } from '@padel/core/domain/matches.ts';
import { findAdmissionProblem, listAvailableSeatIndexes } from '@padel/core/domain/matchSeating.ts';
import type { Language } from '@padel/core/enums.ts';
import type { Context } from '../../../context.ts';
import { ApiError } from '../../../http/ApiError.ts';
import type { WriteLimiter } from '../../../http/writeLimiter.ts';
import { getTranslator } from '../../../translator.ts';
import { getMatch, type Viewer } from '../../matches/readMatches.ts';
import { joinMatch } from '../../matches/seats.ts';
import { findAccount } from '../findAccount.ts';

/** `callbackId` is the same when Telegram delivers one press again. */
type JoinRequest = Readonly<{ callbackId: string; telegramId: number; matchId: string }>;

type JoinOutcome = { status: 'done' | 'refused'; text: string } | { status: 'app_required' };

/**
 * Only the app can show a confirmation. So a seat with effects is refused, and for a seat that can
 * still be taken after the start, the result is `undefined`.
 */
async function joinWithoutConfirmation(
  context: Context,
  user: Viewer,
  { callbackId, matchId }: JoinRequest,
): Promise<Match | undefined> {
  const match = await getMatch(context, user, matchId);
  if (match.status === 'cancelled') throw new ApiError('match_cancelled');
  const now = context.clock.getTime();
  if (hasMatchStarted(match, now)) {
    const candidate = { ...match, isOrganiser: match.organiserId === user.id };
    if (
      findAdmissionProblem(match, candidate, now) ||
      listAvailableSeatIndexes(match, now).length === 0
    )
      throw new ApiError('match_started');
    return undefined;
  }
  const idempotency = {
    userId: user.id,
    routeKey: 'callback_query',
    key: callbackId,
    params: matchId,
    body: null,
  };
  return joinMatch({ ...context, confirmedEffects: 'none' }, user, matchId, idempotency);
}

function describeRefusal({ code, details }: ApiError, language: Language): string {
  const t = getTranslator(language);
  if (code === 'match_full') return `${t('errors.match_full')}\n${t('telegramCard.subscribeHint')}`;
  const [effect] = code === 'effects_unconfirmed' ? (details as EffectPreview).effects : [];
  if (!effect) return t(`errors.${code}`, { replace: details });
  return `${t(`effects.${effect.type}`, { replace: effect.params })}\n${t('telegramCard.joinAnywayHint')}`;
}

/** Applies what `POST /matches/:matchId/players` does, to the account of the Telegram user. */
export async function joinFromCard(
  context: Context,
  writeLimiter: WriteLimiter,
  request: JoinRequest,
): Promise<JoinOutcome> {
  const account = await findAccount(context.db, request.telegramId);
  if (!account) return { status: 'app_required' };
  try {
    if (account.suspendedAt) throw new ApiError('account_suspended');
    if (!account.phone) return { status: 'app_required' };
    writeLimiter.countWrite(account.id);
    const match = await joinWithoutConfirmation(context, account, request);
    if (!match) return { status: 'app_required' };
    const { seats, club, startsAt } = match;
    const text = getTranslator(account.language)('telegramCard.joined', {
      clubName: club.name,
      startsAt,
    });
    // The player may have left between two deliveries of one press.
    return { status: 'done', text: findPlayerSeat(seats, account.id) ? text : '' };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === 'rating_required') return { status: 'app_required' };
    return { status: 'refused', text: describeRefusal(error, account.language) };
  }
}
