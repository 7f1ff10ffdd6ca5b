import type { TimeSpan } from '@padel/core/domain/dates.ts';
import type { Transaction } from '../../context.ts';
import { markListChanged } from '../clubs/markListChanged.ts';
import type { SubjectMessage } from '../clubs/notifyAboutSubject.ts';
import { recordSubjectEffect } from '../clubs/recordSubjectEffect.ts';
import { isBannedFromClub } from '../customers/bans.ts';
import { markMatchChanged } from './markMatchChanged.ts';
import { type LockedMatch, type LockedSeat, updateMatch } from './matchState.ts';
import { notifyParticipants } from './notifyParticipants.ts';
import { lockConflictingSeats } from './seats/schedules.ts';
import { deleteSeats } from './seats/writeSeats.ts';

async function listBannedSeats({ db }: Transaction, { clubId, seats }: LockedMatch) {
  const bannedSeats: LockedSeat[] = [];
  for (const seat of seats) {
    if (seat.userId && (await isBannedFromClub(db, clubId, seat.userId))) bannedSeats.push(seat);
  }
  return bannedSeats;
}

/**
 * Applies `change` to the locked `match`. A player whose schedule refuses the new time, or whom a new
 * club has banned, loses their seat. The others get `message`, or learn that they are short of a player.
 */
export async function moveMatch(
  transaction: Transaction,
  match: LockedMatch,
  change: TimeSpan & Partial<Pick<LockedMatch, 'clubId' | 'bookingId'>>,
  message: SubjectMessage & { actorId: string },
): Promise<void> {
  markMatchChanged(transaction, match.id);
  // A change during play, such as an extension, must not unseat a player and so cancel the match.
  if (match.startsAt <= transaction.now && change.startsAt <= transaction.now) return;
  const movedMatch = { ...match, ...change };
  const bannedSeats =
    movedMatch.clubId === match.clubId ? [] : await listBannedSeats(transaction, movedMatch);
  const lostSeats = [
    ...new Set([...bannedSeats, ...(await lockConflictingSeats(transaction, movedMatch))]),
  ];
  const { recipientIds, shareReturns } = await deleteSeats(transaction, movedMatch, lostSeats, {
    actorId: message.actorId,
    isVoluntary: false,
  });
  await updateMatch(transaction, match.id, change);
  // The match may leave the lists that show it.
  if (match.visibility === 'open') markListChanged(transaction, 'match', match.clubId);

  if (change.startsAt.getTime() !== match.startsAt.getTime())
    await recordSubjectEffect(transaction, movedMatch, 'matchMoved');
  await notifyParticipants(transaction, movedMatch, {
    ...message,
    ...(lostSeats.length > 0 && { type: 'matches.movedWithFreeSeat', informedUserId: undefined }),
    recipientIds,
  });
  for (const seat of lostSeats) {
    const isBanned = bannedSeats.includes(seat);
    const params = { seatIndex: seat.seatIndex };
    transaction.recordEffect({ type: isBanned ? 'seatLostAtClub' : 'seatLost', params });
    await notifyParticipants(transaction, movedMatch, {
      type: isBanned ? 'matches.movedToUnavailableClub' : 'matches.movedWithConflict',
      recipientIds: [seat.userId],
      shareReturns: shareReturns.filter(({ userId }) => userId === seat.userId),
    });
  }
}
