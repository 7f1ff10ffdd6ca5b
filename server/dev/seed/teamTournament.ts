import { createRandomGenerator } from '@padel/core/domain/random.ts';
import { isOnCourt } from '@padel/core/domain/tournaments/teams/teamGames.ts';
import type { Transaction } from '../../src/context.ts';
import { listEntries } from '../../src/features/tournaments/entries/entryRows.ts';
import { writeScore } from '../../src/features/tournaments/scores.ts';
import { getDraw } from '../../src/features/tournaments/teams/draw.ts';
import { addGuests } from '../../src/features/tournaments/teams/partners.ts';
import { publishDraw } from '../../src/features/tournaments/teams/publishDraw.ts';
import { lockTournament } from '../../src/features/tournaments/tournamentState.ts';

/** Fictional people. */
const GUEST_NAMES = (
  'Nata C., Gio L., Tako R., Ilia V., Maka B., Temo S., Olga D., Pavel N., Sopo G., Vato K., Lena F., Zaza M., ' +
  'Ani P., Rati T., Yana Z., Oleg H., Keto A., Saba E., Nini J., Guga W., Vika O., Shota I., Tina U.'
).split(', ');

/** Fills the tournament with guests, starts it, and scores its first `gameCount` games. The first seed wins its own. */
export async function playTeamGames(
  transaction: Transaction,
  tournamentId: string,
  gameCount: number,
): Promise<void> {
  const getRandom = createRandomGenerator(1);
  const openTournament = await lockTournament(transaction, tournamentId);
  const authorId = openTournament.organiserId;
  const names = [...GUEST_NAMES];
  const takeName = () => names.splice(0, 1).join();
  for (const { teamId } of (await listEntries(transaction.db, tournamentId)).entries)
    await addGuests(transaction, openTournament, { teamId, guestName: takeName() }, authorId);
  while (names.length > 1)
    await addGuests(
      transaction,
      openTournament,
      { guestName: takeName(), partnerName: takeName() },
      authorId,
    );
  await publishDraw(transaction, openTournament);

  const tournament = await lockTournament(transaction, tournamentId);
  for (let scoredCount = 0; scoredCount < gameCount; scoredCount += 1) {
    const game = (await getDraw(transaction.db, tournament)).teamGames.find(isOnCourt);
    if (!game) return;
    const loserGames = Math.floor(getRandom() * 5);
    const isWonByA = game.seedA === 1 || (game.seedB !== 1 && getRandom() < 0.5);
    const [scoreA, scoreB] = isWonByA ? [6, loserGames] : [loserGames, 6];
    await writeScore(transaction, tournament, {
      scoreA,
      scoreB,
      gameId: game.id,
      authorId,
      operationId: game.id,
    });
  }
}
