// Every score is stored on the device, under its author's id, before it is sent. This module is
// in the startup bundle, so that the queue is sent whichever screen is open.
import { buildRouteUrl } from '@padel/core/contract/route.ts';
import type { RouteBody, RouteParams } from '@padel/core/contract/types.ts';
import type { Stage } from '@padel/core/domain/tournaments/teams/teamGames.ts';
import { LIMITS } from '@padel/core/limits.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { atom, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { callApi } from '../../api/client';
import { RequestError, toRequestError, translateError } from '../../api/RequestError';
import { setQueryData } from '../../api/useApiQuery';
import { useIsOnline } from '../../state/connection';
import { i18n } from '../../state/language';
import { showToast } from '../../state/overlays';
import { sessionAtom, useUserId } from '../../state/session';
import { store } from '../../state/store';

const SCORE_ROUTE = 'PUT /tournaments/:tournamentId/games/:gameId/score';
const RETRY_INTERVAL_MS = 5000;

export type QueuedScore = Readonly<{
  params: RouteParams<typeof SCORE_ROUTE>;
  body: RouteBody<typeof SCORE_ROUTE>;
  roundNumber: number;
  stage?: Stage;
  courtName: string;
  teamNames?: string;
  /** Set once the server has refused the score, which then stays until its author dismisses it. */
  rejection?: Pick<RequestError, 'code' | 'details'>;
}>;

const queueByUserAtom = atom<Readonly<Record<string, QueuedScore[]>>>({});
let lastUpdate: Promise<unknown> = Promise.resolve();
let isSending = false;

/** Updates run one at a time, and each rereads the storage, which another browser tab may share. */
function updateQueue(userId: string, transform = (scores: QueuedScore[]) => scores) {
  const update = lastUpdate.then(async () => {
    const key = `scoreQueue:${userId}`;
    const scores = transform(
      JSON.parse((await AsyncStorage.getItem(key)) ?? '[]') as QueuedScore[],
    );
    if (scores.length > 0) await AsyncStorage.setItem(key, JSON.stringify(scores));
    else await AsyncStorage.removeItem(key);
    store.set(queueByUserAtom, (queues) => ({ ...queues, [userId]: scores }));
    return scores;
  });
  lastUpdate = Promise.allSettled([update]);
  return update;
}

function replaceScore(userId: string, { body }: QueuedScore, replacements: QueuedScore[]) {
  return updateQueue(userId, (scores) =>
    scores.flatMap((score) => (score.body.operationId === body.operationId ? replacements : score)),
  );
}

/** Rejects if the score cannot be stored. */
export async function enqueueScore(userId: string, score: QueuedScore): Promise<void> {
  await updateQueue(userId, (scores) => [...scores, score]);
}

export async function removeScore(userId: string, score: QueuedScore): Promise<void> {
  await replaceScore(userId, score, []);
}

export function translateRejection({
  code,
  details,
}: Pick<RequestError, 'code' | 'details'>): string {
  return code === 'not_found'
    ? i18n.t('tournaments.scores.gameRemoved')
    : translateError(new RequestError(code, details));
}

/** Sends the oldest pending score, and resolves to whether the server accepted or refused one. */
async function sendNextScore(userId: string): Promise<boolean> {
  const [score, ...laterScores] = (await updateQueue(userId)).filter(({ rejection }) => !rejection);
  if (!score || store.get(sessionAtom)?.user.id !== userId) return false;
  const playedGames = laterScores.flatMap(({ params: { gameId }, body }) =>
    body.expectedSeeds && body.scoreA !== null ? { gameId, seeds: body.expectedSeeds } : [],
  );
  try {
    const tournament = await callApi(SCORE_ROUTE, {
      ...score,
      body: { ...score.body, playedGames: playedGames.slice(0, LIMITS.playedGamesPerScore) },
    });
    await setQueryData(buildRouteUrl('GET /tournaments/:tournamentId', score), userId, tournament);
    await removeScore(userId, score);
  } catch (cause) {
    const error = toRequestError(cause);
    const { code, details, isTransient } = error;
    if (isTransient || code === 'unauthenticated' || code === 'app_update_required') return false;
    await replaceScore(userId, score, [{ ...score, rejection: { code, details } }]);
    showToast(`${i18n.t('tournaments.scores.rejected')}. ${translateRejection(error)}`);
  }
  return true;
}

async function sendPendingScores(userId: string): Promise<void> {
  if (isSending) return;
  isSending = true;
  const isAnswered = await sendNextScore(userId).finally(() => (isSending = false));
  if (isAnswered) await sendPendingScores(userId);
}

/** Returns the signed-in user's pending and rejected scores, oldest first. */
export function useQueuedScores(tournamentId?: string) {
  const userId = useUserId();
  const scores = (useAtomValue(queueByUserAtom)[userId ?? ''] ?? []).filter(
    ({ params }) => !tournamentId || params.tournamentId === tournamentId,
  );
  return {
    pendingScores: scores.filter(({ rejection }) => !rejection),
    rejectedScores: scores.flatMap(({ rejection, ...score }) =>
      rejection ? { ...score, rejection } : [],
    ),
  };
}

/** Restores the queue, and sends it whenever there is a connection. */
export function useScoreSender(): void {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const pendingCount = useQueuedScores().pendingScores.length;

  useEffect(() => {
    if (userId) void updateQueue(userId);
  }, [userId]);

  useEffect(() => {
    if (!userId || !isOnline || pendingCount === 0) return undefined;
    void sendPendingScores(userId);
    const timer = setInterval(() => void sendPendingScores(userId), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [userId, isOnline, pendingCount]);
}
