import type { NotificationType } from '../i18n/catalog.ts';

export const COALESCING_WINDOW_MINUTES = 10;
export const MAX_DAILY_INVITATIONS = 100;
export const MAX_DAILY_MESSAGES_PER_ACTOR = 10;

/** Each priority has its own queues, so none waits for another. */
export type NotificationPriority = 'high' | 'normal' | 'low';

type NotificationPolicy = Readonly<{
  /** About the recipient's own booking, seat, entry or money, so blocking the actor does not stop it. */
  isEssential: boolean;
  priority: NotificationPriority;
  /** Sent even if the recipient has muted its category. */
  ignoresMuting?: true;
  /** A join, leave, edit or invitation, which its actor can repeat at will. */
  isCoalesced?: true;
  /** Gives the subject's new time, court or price. While it is held, only another such one replaces it. */
  statesTerms?: true;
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
const TERMS_EDIT = { ...EDIT, statesTerms: true } as const;
const BOOKING_EDIT = {
  ...TERMS_EDIT,
  supersedes: ['bookings.movedByClub', 'bookings.changedByClub'],
} as const;
const CREDIT_CHANGE = { ...EDIT, supersedes: 'all' } as const;
const MATCH_MOVES = ['matches.moved', 'matches.courtBooked', 'matches.courtChanged'] as const;
const MATCH_EDIT = { ...TERMS_EDIT, supersedes: MATCH_MOVES } as const;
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
    ...EDIT,
    priority: 'low',
    supersedes: ['bookings.writeOffReversed'],
  },
  'bookings.coachDebtWrittenOff': { ...EDIT, supersedes: ['bookings.writeOffReversed'] },
  'bookings.writeOffReversed': {
    ...EDIT,
    supersedes: ['bookings.debtWrittenOff', 'bookings.coachDebtWrittenOff'],
  },
  'bookings.clubAddressChanged': EDIT,
  'bookings.feeWaived': ESSENTIAL,
  'bookings.feeWaivedWithRefund': ESSENTIAL,
  'bookings.latePaymentConfirmed': ESSENTIAL,
  'bookings.latePaymentRefunded': ESSENTIAL,
  'bookings.linkRequested': { ...REPEATABLE_NOTICE, invitationLimit: 'drop' },
  'bookings.markedNoShow': TERMS_EDIT,
  'bookings.movedByClub': BOOKING_EDIT,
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
  'lessons.classCourtChanged': { ...TERMS_EDIT, supersedes: ['lessons.classCourtChanged'] },
  'lessons.classesCancelled': FINAL_STATE,
  'lessons.classJoined': STUDENT_ACTION,
  'lessons.classLeft': STUDENT_ACTION,
  'lessons.classPaymentReceived': ESSENTIAL,
  'lessons.classSpotAvailable': { ...REPEATABLE_NOTICE, isRateLimited: true },
  'lessons.confirmed': ESSENTIAL,
  'lessons.courtAssigned': ESSENTIAL,
  'lessons.latePaymentReceived': ESSENTIAL,
  'lessons.markedNoShow': TERMS_EDIT,
  'lessons.movedByClub': { ...TERMS_EDIT, supersedes: ['lessons.movedByClub'] },
  'lessons.noShowRemoved': EDIT,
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
  'matches.teamsChanged': EDIT,
  'matches.termsChanged': EDIT,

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
  'tournaments.changed': TERMS_EDIT,
  'tournaments.drawPublished': ESSENTIAL,
  'tournaments.feeChanged': TERMS_EDIT,
  'tournaments.finished': FINAL_STATE,
  'tournaments.formatChanged': TERMS_EDIT,
  'tournaments.gameCalled': ESSENTIAL,
  'tournaments.gameCalledOff': ESSENTIAL,
  'tournaments.invitationEnded': REPEATABLE_NOTICE,
  'tournaments.invited': { ...REPEATABLE_NOTICE, invitationLimit: 'refuse' },
  'tournaments.invitedBack': { ...REPEATABLE_NOTICE, invitationLimit: 'drop' },
  'tournaments.markedAbsent': EDIT,
  'tournaments.markedPresent': EDIT,
  'tournaments.moved': TERMS_EDIT,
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
