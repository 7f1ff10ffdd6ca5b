import type { Transaction } from '../../context.ts';
import { notifyAboutEvent, type EventMessage } from '../clubs/notifyAboutEvent.ts';
import { listParticipantIds, type LockedMatch } from './matchState.ts';

/** `recipientIds` defaults to every participant. */
export function notifyParticipants(
  transaction: Transaction,
  match: LockedMatch,
  message: EventMessage & { recipientIds?: readonly (string | null)[] },
): Promise<void> {
  const { recipientIds = listParticipantIds(match) } = message;
  const path = `/matches/${match.id}`;
  return notifyAboutEvent(transaction, recipientIds, { ...match, path }, message);
}
