import type { NotificationType } from '../i18n/catalog.ts';

export const COALESCING_WINDOW_MINUTES = 10;
export const MAX_DAILY_INVITATIONS = 100;
export const MAX_DAILY_MESSAGES_PER_ACTOR = 10;

/** Each priority has its own queues, so none waits for another. */
export type NotificationPriority = 'high' | 'normal' | 'low';

/** What an edit changes, in order of precedence. `slot` is the time, the court and the price. */
export const NOTIFICATION_TOPICS = ['slot', 'terms', 'teams', 'noShow', 'writeOff'] as const;

type NotificationPolicy = Readonly<{
  /** About the recipient's own booking, seat, entry or money, so blocking the actor does not stop it. */
  isEssential: boolean;
  priority: NotificationPriority;
  /** Sent even if the recipient has muted its category. */
  ignoresMuting?: true;
  /** A join, leave, edit or invitation, which its actor can repeat at will. */
  isCoalesced?: true;
  /** While it is held, only a notification with the same topic replaces it. */
  topic?: (typeof NOTIFICATION_TOPICS)[number];
  /** Reaches only the inbox once its actor has notified the recipient `MAX_DAILY_MESSAGES_PER_ACTOR` times. */
  isRateLimited?: true;
  /** The types about the same subject that this one makes untrue. Held ones are discarded. */
  supersedes?: readonly NotificationType[] | 'all';
  /**
   * Set for an invitation, which needs a listed club and counts towards its actor's daily limit.
   * When either fails, the whole action is refused, or only the notification is dropped.
   */
  invitationLimit?: 'refuse' | 'drop';
}>;

const NOTICE = { isEssential: false, priority: 'normal' } as const;
const REPEATABLE_NOTICE = { ...NOTICE, isCoalesced: true } as const;
const INCIDENT = { ...NOTICE, priority: 'high', ignoresMuting: true } as const;
const REMINDER = { isEssential: true, priority: 'normal' } as const;
const ESSENTIAL = { isEssential: true, priority: 'high' } as const;
const EDIT = { ...ESSENTIAL, isCoalesced: true } as const;
const STUDENT_ACTION = { ...EDIT, isRateLimited: true } as const;
const FINAL_STATE = { ...ESSENTIAL, supersedes: 'all' } as const;
const SLOT_EDIT = { ...EDIT, topic: 'slot' } as const;
const BOOKING_EDIT = {
  ...SLOT_EDIT,
  supersedes: ['bookings.movedByClub', 'bookings.changedByClub'],
} as const;
const NO_SHOW_EDIT = {
  ...EDIT,
  topic: 'noShow',
  supersedes: [
    'bookings.markedNoShow',
    'bookings.noShowRemoved',
    'lessons.markedNoShow',
    'lessons.noShowRemoved',
  ],
} as const;
const WRITE_OFF_EDIT = { ...EDIT, topic: 'writeOff' } as const;
const CREDIT_CHANGE = { ...EDIT, supersedes: 'all' } as const;
const MATCH_MOVES = ['matches.moved', 'matches.courtBooked', 'matches.courtChanged'] as const;
const MATCH_EDIT = { ...SLOT_EDIT, supersedes: MATCH_MOVES } as const;
const PARTNER_EDIT = {
  ...EDIT,
  supersedes: [
    'tournaments.invitationEnded',
    'tournaments.partnerJoined',
    'tournaments.partnerLeft',
  ],
} as const;

export const NOTIFICATION_POLICIES: Readonly<Record<NotificationType, NotificationPolicy>> = {
  'account.adminGranted': NOTICE,
  'account.bioRemoved': NOTICE,
  'account.coachAcceptedAtClub': NOTICE,
  'account.coachApplied': REPEATABLE_NOTICE,
  'account.coachCertified': NOTICE,
  'account.coachChangeRejected': NOTICE,
  'account.coachRejected': NOTICE,
  'account.coachRemovedFromClub': ESSENTIAL,
  'account.coachRevoked': ESSENTIAL,
  'account.incidentOpened': INCIDENT,
  'account.incidentResolved': INCIDENT,
  'account.levelVerified': NOTICE,
  'account.nameRemoved': NOTICE,
  'account.photoRemoved': NOTICE,
  'account.playerReported': NOTICE,
  'account.ratingRemoved': NOTICE,
  'account.reportClosed': NOTICE,
  'account.verificationUndone': NOTICE,

  'bookings.announcement': REMINDER,
  'bookings.bookedByClub': ESSENTIAL,
  'bookings.cancelledByClub': FINAL_STATE,
  'bookings.cancelledOnRequest': FINAL_STATE,
  'bookings.cancelledOnRequestWithFee': FINAL_STATE,
  'bookings.cancelledWithRefund': FINAL_STATE,
  'bookings.changedByClub': BOOKING_EDIT,
  'bookings.creditAdded': CREDIT_CHANGE,
  'bookings.creditConfirmed': CREDIT_CHANGE,
  'bookings.creditCorrected': CREDIT_CHANGE,
  'bookings.creditSpent': CREDIT_CHANGE,
  'bookings.debtWrittenOff': {
    ...WRITE_OFF_EDIT,
    priority: 'low',
    supersedes: ['bookings.writeOffReversed'],
  },
  'bookings.coachDebtWrittenOff': { ...WRITE_OFF_EDIT, supersedes: ['bookings.writeOffReversed'] },
  'bookings.writeOffReversed': {
    ...WRITE_OFF_EDIT,
    supersedes: ['bookings.debtWrittenOff', 'bookings.coachDebtWrittenOff'],
  },
  'bookings.clubAddressChanged': EDIT,
  'bookings.feeWaived': ESSENTIAL,
  'bookings.feeWaivedWithRefund': ESSENTIAL,
  'bookings.latePaymentConfirmed': ESSENTIAL,
  'bookings.latePaymentRefunded': ESSENTIAL,
  'bookings.linkRequested': { ...REPEATABLE_NOTICE, invitationLimit: 'drop' },
  'bookings.markedNoShow': NO_SHOW_EDIT,
  'bookings.movedByClub': BOOKING_EDIT,
  'bookings.noShowRemoved': NO_SHOW_EDIT,
  'bookings.overpaymentCredited': ESSENTIAL,
  'bookings.overpaymentRefunded': ESSENTIAL,
  'bookings.paymentCorrected': EDIT,
  'bookings.paymentNotDue': ESSENTIAL,
  'bookings.productsChanged': EDIT,
  'bookings.seriesBookedByClub': ESSENTIAL,
  'bookings.seriesCancelledByClub': FINAL_STATE,
  'bookings.seriesCancelledOnRequest': FINAL_STATE,
  'bookings.seriesCancelledOnRequestWithFee': FINAL_STATE,
  'bookings.seriesChangedByClub': EDIT,

  'clubs.applied': NOTICE,
  'clubs.approved': NOTICE,
  'clubs.coachRequested': REPEATABLE_NOTICE,
  'clubs.courtReservedByCoach': { ...REPEATABLE_NOTICE, isRateLimited: true },
  'clubs.hidden': NOTICE,
  'clubs.invitationAccepted': REPEATABLE_NOTICE,
  'clubs.invited': { ...REPEATABLE_NOTICE, invitationLimit: 'refuse' },
  'clubs.lastManagerRemoved': NOTICE,
  'clubs.managerAssigned': { ...REPEATABLE_NOTICE, supersedes: ['clubs.receptionistAssigned'] },
  'clubs.managerRemoved': { ...NOTICE, supersedes: 'all' },
  'clubs.receptionistAssigned': { ...REPEATABLE_NOTICE, supersedes: ['clubs.managerAssigned'] },
  'clubs.readyForApproval': REPEATABLE_NOTICE,
  'clubs.rejected': NOTICE,
  'clubs.wrongNumber': NOTICE,
  'clubs.tournamentBooked': REPEATABLE_NOTICE,

  'lessons.addedToClass': EDIT,
  'lessons.addedToClasses': EDIT,
  'lessons.booked': STUDENT_ACTION,
  'lessons.cancelled': FINAL_STATE,
  'lessons.cancelledByStudent': STUDENT_ACTION,
  'lessons.cancelledWithRefund': FINAL_STATE,
  'lessons.classBelowMinimum': FINAL_STATE,
  'lessons.classCancelled': FINAL_STATE,
  'lessons.classCourtChanged': { ...SLOT_EDIT, supersedes: ['lessons.classCourtChanged'] },
  'lessons.classesCancelled': FINAL_STATE,
  'lessons.classesMoved': EDIT,
  'lessons.emptyClassesCancelled': ESSENTIAL,
  'lessons.classJoined': STUDENT_ACTION,
  'lessons.classLeft': STUDENT_ACTION,
  'lessons.classMoved': { ...SLOT_EDIT, supersedes: ['lessons.classCourtChanged'] },
  'lessons.classPaymentReceived': ESSENTIAL,
  'lessons.classSpotAvailable': { ...REPEATABLE_NOTICE, isRateLimited: true },
  'lessons.confirmed': ESSENTIAL,
  'lessons.courtAssigned': ESSENTIAL,
  'lessons.latePaymentReceived': ESSENTIAL,
  'lessons.markedNoShow': NO_SHOW_EDIT,
  'lessons.movedByClub': { ...SLOT_EDIT, supersedes: ['lessons.movedByClub'] },
  'lessons.noShowRemoved': NO_SHOW_EDIT,
  'lessons.notAccepted': FINAL_STATE,
  'lessons.notAcceptedWithRefund': FINAL_STATE,
  'lessons.removedFromClass': FINAL_STATE,
  'lessons.removedFromClasses': FINAL_STATE,
  'lessons.requested': STUDENT_ACTION,
  'lessons.requestExpired': FINAL_STATE,
  'lessons.seriesCancelled': FINAL_STATE,
  'lessons.seriesConfirmed': ESSENTIAL,

  'matches.cancelled': FINAL_STATE,
  'matches.courtBooked': MATCH_EDIT,
  'matches.courtChanged': MATCH_EDIT,
  'matches.disputeOpened': NOTICE,
  'matches.full': { ...REPEATABLE_NOTICE, supersedes: ['matches.seatFreed'] },
  'matches.guestSeated': REPEATABLE_NOTICE,
  'matches.invitationDeclined': REPEATABLE_NOTICE,
  'matches.invited': { ...REPEATABLE_NOTICE, invitationLimit: 'refuse' },
  'matches.moved': MATCH_EDIT,
  'matches.movedToUnavailableClub': FINAL_STATE,
  'matches.movedWithConflict': FINAL_STATE,
  'matches.movedWithFreeSeat': { ...ESSENTIAL, supersedes: [...MATCH_MOVES, 'matches.full'] },
  'matches.notFilled': FINAL_STATE,
  'matches.organiserUnavailable': FINAL_STATE,
  'matches.removed': FINAL_STATE,
  'matches.resultConfirmed': FINAL_STATE,
  'matches.resultCorrected': FINAL_STATE,
  'matches.resultDisputed': FINAL_STATE,
  'matches.resultUpheld': FINAL_STATE,
  'matches.resultVoided': FINAL_STATE,
  'matches.scoreToConfirm': EDIT,
  'matches.scoreWithNewTeams': EDIT,
  'matches.seatAvailable': REPEATABLE_NOTICE,
  'matches.seatFreed': { ...REPEATABLE_NOTICE, supersedes: ['matches.full'] },
  'matches.seatTaken': REPEATABLE_NOTICE,
  'matches.shareChanged': EDIT,
  'matches.shareMarkedPaid': EDIT,
  'matches.shareMarkedUnpaid': EDIT,
  'matches.sharePaid': REPEATABLE_NOTICE,
  'matches.shareReturned': ESSENTIAL,
  'matches.teamsChanged': { ...EDIT, topic: 'teams' },
  'matches.termsChanged': { ...EDIT, topic: 'terms' },

  'reminders.booking': REMINDER,
  'reminders.class': REMINDER,
  'reminders.lesson': REMINDER,
  'reminders.match': REMINDER,
  'reminders.tournament': REMINDER,

  'slotAlerts.courtFreed': { isEssential: false, priority: 'low' },

  'tournaments.bracketChanged': ESSENTIAL,
  'tournaments.bye': ESSENTIAL,
  'tournaments.cancelled': FINAL_STATE,
  'tournaments.cancelledByClub': FINAL_STATE,
  'tournaments.cancelledByClubWithRefund': FINAL_STATE,
  'tournaments.courtsWithdrawn': ESSENTIAL,
  'tournaments.courtsWithdrawnWithReduction': ESSENTIAL,
  'tournaments.cancelledWithoutOrganiser': FINAL_STATE,
  'tournaments.changed': SLOT_EDIT,
  'tournaments.drawPublished': ESSENTIAL,
  'tournaments.feeChanged': SLOT_EDIT,
  'tournaments.finished': FINAL_STATE,
  'tournaments.formatChanged': SLOT_EDIT,
  'tournaments.gameCalled': ESSENTIAL,
  'tournaments.gameCalledOff': ESSENTIAL,
  'tournaments.invitationEnded': REPEATABLE_NOTICE,
  'tournaments.invited': { ...REPEATABLE_NOTICE, invitationLimit: 'refuse' },
  'tournaments.invitedBack': { ...REPEATABLE_NOTICE, invitationLimit: 'drop' },
  'tournaments.markedAbsent': EDIT,
  'tournaments.markedPresent': EDIT,
  'tournaments.moved': SLOT_EDIT,
  'tournaments.movedWithConflict': FINAL_STATE,
  'tournaments.notEligible': FINAL_STATE,
  'tournaments.notHeld': FINAL_STATE,
  'tournaments.partnerChanged': ESSENTIAL,
  'tournaments.partnerJoined': PARTNER_EDIT,
  'tournaments.partnerLeft': PARTNER_EDIT,
  'tournaments.playerLeft': REPEATABLE_NOTICE,
  'tournaments.promoted': ESSENTIAL,
  'tournaments.removed': FINAL_STATE,
  'tournaments.replaced': FINAL_STATE,
  'tournaments.roundStarted': ESSENTIAL,
  'tournaments.roundUndone': ESSENTIAL,
  'tournaments.startUndone': ESSENTIAL,
  'tournaments.teamReinstated': ESSENTIAL,
  'tournaments.teamWithdrawn': ESSENTIAL,
};

export function isMuted(type: NotificationType, mutedCategories: readonly string[]): boolean {
  if (NOTIFICATION_POLICIES[type].ignoresMuting) return false;
  return mutedCategories.some((category) => type.startsWith(`${category}.`));
}
