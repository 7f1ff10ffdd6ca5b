import type { AgendaItem } from '@padel/core/contract/agenda.ts';
import { getTeamIndex } from '@padel/core/domain/matches.ts';
import { orientScore } from '@padel/core/domain/matchScore.ts';
import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import { type Club, getCourt } from '../clubs/clubSnapshots.ts';
import type { CommitmentRow, ScheduleParams } from '../commitments/selectCommitments.ts';
import { getCustomerAmounts } from '../orders/orderState.ts';
import type { ItemDetails, OwnOrder } from './itemDetails.ts';

type ItemRow = CommitmentRow & { club: Club; details: ItemDetails; ownOrders: OwnOrder[] };

function sumOwnAmounts({ ownOrders, endsAt }: ItemRow, now: Date) {
  const sums = { priceTetri: 0, dueTetri: 0, overpaidTetri: 0 };
  for (const order of ownOrders) {
    const holdExpiresAt = order.holdExpiresAt ? new Date(order.holdExpiresAt) : null;
    const amounts = getCustomerAmounts(
      { ...order, holdExpiresAt, endsAt, cancellationReason: null },
      now,
    );
    sums.priceTetri += order.priceTetri;
    sums.dueTetri += amounts.dueTetri;
    sums.overpaidTetri += amounts.overpaidTetri;
  }
  return sums;
}

export function toAgendaItem(row: ItemRow, { userId, now }: ScheduleParams): AgendaItem {
  const { kind, id, role, status, bookingId, club } = row;
  const { courtId, result, students = [], playerCount, maxPlayers, ...details } = row.details;
  const people: AgendaItem['people'] =
    details.people ?? students.map((student) => ({ ...student, userId: student.id }));
  const seatIndex = people.find((person) => person.userId === userId)?.seatIndex;
  return {
    kind,
    id,
    role,
    status,
    bookingId,
    club,
    people,
    isNoShow: false,
    cancellationReason: null,
    court: courtId ? getCourt(club, courtId) : null,
    score: result && seatIndex !== undefined ? orientScore(result, getTeamIndex(seatIndex)) : null,
    ...(maxPlayers && { capacity: { playerCount: playerCount ?? people.length, maxPlayers } }),
    ...details,
    ...formatTimeSpan(row, club.timeZone),
    ...sumOwnAmounts(row, now),
  };
}
