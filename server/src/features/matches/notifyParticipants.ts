import type { Transaction } from '../../context.ts';
import { notifyAboutSubject, type SubjectMessage } from '../clubs/notifyAboutSubject.ts';
import { listParticipantIds, type LockedMatch } from './matchState.ts';

/** `recipientIds` defaults to every participant. */
export function notifyParticipants(
  transaction: Transaction,
  match: LockedMatch,
  message: SubjectMessage & { recipientIds?: readonly (string | null)[] },
): Promise<void> {
  const { recipientIds = listParticipantIds(match) } = message;
  const path = `/matches/${match.id}`;
  return notifyAboutSubject(transaction, recipientIds, { ...match, path }, message);
}
