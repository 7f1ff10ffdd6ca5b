import { formatTimeSpan } from '@padel/core/domain/timeZones.ts';
import type { NotificationType } from '@padel/core/i18n/catalog.ts';
import type { Transaction } from '../../context.ts';
import { getClub } from '../clubs/clubSnapshots.ts';
import { notifyAboutSubject, type SubjectMessage } from '../clubs/notifyAboutSubject.ts';
import { listEntries } from './entries/entryRows.ts';
import { hasChanged, type TournamentChange, type TournamentRow } from './tournamentState.ts';

export type TournamentMessage = SubjectMessage & {
  /** Set for a change that concerns only these players. */
  players?: readonly { userId: string | null }[];
  /** Replaces parts of the organiser's message, which alone may name the courts' money. */
  forOrganiser?: Partial<SubjectMessage>;
};

const TYPES_WITHOUT_WAITLIST: readonly NotificationType[] = [
  'reminders.tournament',
  'tournaments.roundUndone',
  'tournaments.startUndone',
];

/** The settings that a player agreed to by joining. */
const ANNOUNCED_SETTINGS = [
  { type: 'tournaments.moved', columns: ['startsAt', 'endsAt'] },
  { type: 'tournaments.formatChanged', columns: ['format', 'teamSize'] },
  { type: 'tournaments.feeChanged', columns: ['entryFeeTetri'] },
] as const;

async function listParticipants(
  { db }: Transaction,
  tournament: TournamentRow,
  type: NotificationType,
) {
  const { entries, waitlist } = await listEntries(db, tournament.id);
  const participants = [{ userId: tournament.organiserId }, ...entries];
  return TYPES_WITHOUT_WAITLIST.includes(type) ? participants : [...participants, ...waitlist];
}

/** Sends every notification about a tournament: by default to its organiser, entries and waitlist. */
export async function notifyParticipants(
  transaction: Transaction,
  tournament: TournamentRow,
  { players, forOrganiser, ...message }: TournamentMessage,
): Promise<void> {
  const { id, organiserId } = tournament;
  const subject = { ...tournament, path: `/tournaments/${id}` };
  const userIds = (players ?? (await listParticipants(transaction, tournament, message.type)))
    .map(({ userId }) => userId)
    .filter((userId) => !forOrganiser || userId !== organiserId);
  await notifyAboutSubject(transaction, userIds, subject, message);
  if (forOrganiser)
    await notifyAboutSubject(transaction, [organiserId], subject, { ...message, ...forOrganiser });
}

/** Each message states all the announced settings, because it may replace a held one. */
export async function announceChange(
  transaction: Transaction,
  change: TournamentChange,
): Promise<void> {
  const { updatedTournament: tournament } = change;
  const { clubId, organiserId: actorId, format, entryFeeTetri } = tournament;
  const [setting, ...otherSettings] = ANNOUNCED_SETTINGS.filter(({ columns }) =>
    hasChanged(change, columns),
  );
  if (!setting) return;
  const { timeZone } = await getClub(transaction.db, clubId);
  await notifyParticipants(transaction, tournament, {
    type: otherSettings.length > 0 ? 'tournaments.changed' : setting.type,
    actorId,
    params: { ...formatTimeSpan(tournament, timeZone), format, entryFeeTetri },
  });
}

/** An entry's absence and partner are coalesced apart from the settings, so that neither message replaces the other. */
export function getEntrySubject({ id }: TournamentRow): string {
  return `/tournaments/${id}/entry`;
}

export function notifyAboutEntry(
  transaction: Transaction,
  tournament: TournamentRow,
  message: TournamentMessage,
): Promise<void> {
  return notifyParticipants(transaction, tournament, {
    ...message,
    subject: getEntrySubject(tournament),
  });
}
