import type { Context } from '../../context.ts';
import { type PageRequest, selectPage } from '../../database/pagination.ts';
import type { Database } from '../../database/schema.ts';
import { runTransaction } from '../../database/transaction.ts';
import { lockPlayers } from './lockPlayers.ts';

type PlayerBlock = { blockerId: string; blockedId: string };

export function listBlockedPlayers(db: Database, blockerId: string, page: PageRequest) {
  const players = db
    .selectFrom('userBlocks')
    .innerJoin('users', 'users.id', 'blockedId')
    .select(['id', 'displayName', 'photoId'])
    .where('blockerId', '=', blockerId)
    .orderBy('userBlocks.createdAt', 'desc')
    .orderBy('id');
  return selectPage(players, page);
}

export function blockPlayer(context: Context, playerBlock: PlayerBlock): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockPlayers(transaction, playerBlock.blockerId, playerBlock.blockedId);
    await transaction.db
      .insertInto('userBlocks')
      .values({ ...playerBlock, createdAt: transaction.now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function unblockPlayer(context: Context, playerBlock: PlayerBlock): Promise<void> {
  await runTransaction(context, ({ db }) =>
    db
      .deleteFrom('userBlocks')
      .where((eb) => eb.and(playerBlock))
      .execute(),
  );
}
