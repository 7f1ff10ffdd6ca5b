import type { MatchPreview } from '@padel/core/contract/matchViews.ts';
import { listFreeSeatIndexes } from '@padel/core/domain/matchSeating.ts';
import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../http/ApiError.ts';
import { getActiveClub } from '../clubs/clubSnapshots.ts';
import { selectMatchSummaries, toMatchSummary } from './readMatches.ts';

export async function getMatchPreview(
  { db, clock }: Context,
  matchId: string,
): Promise<MatchPreview> {
  const row = await selectMatchSummaries(db)
    .where('matches.id', '=', matchId)
    .executeTakeFirstOrThrow(() => createNotFoundError('matchId'));
  const club = await getActiveClub(db, row.clubId);
  const { seats, organiserId, ...terms } = toMatchSummary({ ...row, club }, clock.getTime());
  return { ...terms, freeSeatIndexes: listFreeSeatIndexes(row) };
}
