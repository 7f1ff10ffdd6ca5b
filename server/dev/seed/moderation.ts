import type { Context } from '../../src/context.ts';
import { createComplaint } from '../../src/features/moderation/complaints.ts';
import { blockPlayer } from '../../src/features/moderation/playerBlocks.ts';
import { insertPlayer } from '../fixtures.ts';
import type { DemoData } from './demoData.ts';

/** Adds an account that advertises in its name, with a complaint and a player block by the demo player. */
export async function seedModeration(context: Context, { accounts }: DemoData): Promise<void> {
  const { id } = await insertPlayer(context, {
    phone: '+995555000851',
    displayName: 'Cheap Rackets Shop',
  });
  await blockPlayer(context, { blockerId: accounts.player.id, blockedId: id });
  await createComplaint(context, {
    reporterId: accounts.player.id,
    reportedId: id,
    reason: 'spam',
    comment: 'Joins matches only to advertise rackets in the group chat, then leaves.',
  });
}
