import type { PendingInvitation } from '@padel/core/contract/agenda.ts';
import { formatTimestamp } from '@padel/core/domain/timeZones.ts';
import { sql, type SqlBool } from 'kysely';
import { type ParameterBinder, prepareQuery } from '../../database/prepareQuery.ts';
import type { Database } from '../../database/schema.ts';
import type { ScheduleParams } from '../commitments/selectCommitments.ts';
import { selectInviter } from '../invitations/selectInviter.ts';

const selectPartnerInvitations = prepareQuery(
  (db, bindParameter: ParameterBinder<ScheduleParams>) => {
    const userId = bindParameter('userId');
    const now = bindParameter('now');
    return db
      .selectFrom('invitations')
      .innerJoin('tournaments', 'tournaments.id', 'subjectId')
      .innerJoin('tournamentEntries', (join) =>
        join
          .onRef('tournamentId', '=', 'subjectId')
          .onRef('tournamentEntries.userId', '=', 'inviterId'),
      )
      .innerJoin('clubs', 'clubs.id', 'clubId')
      .select([
        'tournaments.id',
        'teamId',
        'sport',
        'startsAt',
        'clubs.name as clubName',
        'timeZone',
      ])
      .select(selectInviter('tournaments.id', userId).as('inviter'))
      .where(
        sql<SqlBool>`invitations.user_id = ${userId} and tournaments.status = 'open' and ends_at > ${now}`,
      );
  },
);

export async function listPartnerInvitations(
  db: Database,
  params: ScheduleParams,
): Promise<PendingInvitation[]> {
  const { rows } = await selectPartnerInvitations(db, params);
  return rows.flatMap(({ inviter, startsAt, timeZone, ...row }) =>
    inviter
      ? { ...row, kind: 'tournament', inviter, startsAt: formatTimestamp(startsAt, timeZone) }
      : [],
  );
}
