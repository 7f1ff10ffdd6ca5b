import { LRUCache } from 'lru-cache';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/schema.ts';

/** A court never changes its club. */
const clubIdByCourtId = new LRUCache<string, string, Database>({
  max: 20_000,
  fetchMethod: async (courtId, _staleValue, { context: db }) =>
    (await db.selectFrom('courts').select('clubId').where('id', '=', courtId).executeTakeFirst())
      ?.clubId,
});

/** The court's queue keeps the order of arrival, and its club's bounds the connections of all its courts. */
export function runInCourtTurn<Result>(
  { db, admissionQueue }: Context,
  courtId: string,
  task: (courtTurn: { hasWaited: boolean }) => Promise<Result>,
): Promise<Result> {
  return admissionQueue.runInTurn('court', courtId, async (courtTurn) => {
    const clubId = await clubIdByCourtId.fetch(courtId, { context: db });
    // `task` refuses an unknown court.
    return admissionQueue.runInTurn('club', clubId ?? 'unknown', () => task(courtTurn));
  });
}
