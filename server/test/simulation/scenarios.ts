// A scenario creates the state that an operation and its cases need. It lists operations and the other
// steps of `coverOperations.ts`, with `*` for the operation itself. The default is `*` alone.

const repeatSteps = (steps, count) => Array(count).fill(steps).join(' ');

/** Gives each of the operations `names` the same scenarios. */
const shareScenarios = (scenarios, ...names) =>
  Object.fromEntries(names.map((name) => [name, scenarios]));

const listCancellations = (setup) => [`${setup} *`, `useLateStarts ${setup} passQuarterHour *`];

const CARD_BOOKING = 'bookCourtByCard payOnTime';
const DESK_PAYMENT = 'bookAtDesk takeDeskPayment';
const COACH_CASH = 'enterLesson takeCoachCash';
const STARTED_BOOKING = `useLateStarts ${DESK_PAYMENT} passStart`;
const DEBT = 'useLateStarts bookAtDesk passEnd';
const COACH_DEBT = 'useLateStarts enterLesson passEnd';
const CREDIT = 'bookByCash sellCredit';
const ENROLLMENT = 'scheduleClass enrollByCash';
const FULL_MATCH = `createMatch ${repeatSteps('joinMatch', 7)}`;
const PLAYED_MATCH = `useLateStarts ${FULL_MATCH} passStart`;
const MATCH_WITH_REMOVAL = `${FULL_MATCH} ${repeatSteps('leaveMatch', 3)}`;
const BOOKED_MATCH = 'bookByCash createMatchOnBooking useNewPlayer joinMatch';
const GUEST_MATCH = 'bookByCash createMatchOnBooking seatGuest';
const FULL_TOURNAMENT = `createTournament joinTournament ${repeatSteps('enterGuest', 7)}`;
const KNOCKOUT_TEAMS = repeatSteps('enterGuest completeTeamWithGuest', 4);

const PAYMENT_SCENARIOS = {
  ...shareScenarios('bookCourtByCard *', 'payOnTime', 'declineCard', 'payHoldFromCredit'),
  payLate: 'bookCourtByCard cancelBooking passQuarterHour *',
  retryCard: 'bookCourtByCard declineCard * payOnTime',
  switchToPayingAtClub: 'bookCourtByCard passMinute *',
  payLaterByCard: 'createTournament passMinute * payOnTime',
  takeDeskPayment: ['bookAtDesk * *', 'enterLesson * *', 'createTournament * *'],
  takeCoachCash: 'enterLesson *',
  undoCoachCash: `${COACH_CASH} *`,
  returnAtDesk: `${DESK_PAYMENT} cancelBookingAsClub *`,
  returnCoachCash: `${COACH_CASH} cancelLessonAsCoach *`,
  reverseDeskPayment: `${DESK_PAYMENT} *`,
  reverseDeskReturn: `${DESK_PAYMENT} cancelBookingAsClub returnAtDesk *`,
  waiveClubFee: `useLateStarts ${DESK_PAYMENT} passQuarterHour cancelBookingOnRequest *`,
  waiveCoachFee: `useLateStarts ${COACH_CASH} cancelLessonOnRequest *`,
  toggleBookingNoShow: `${STARTED_BOOKING} * * *`,
  toggleLessonNoShow: `useLateStarts ${COACH_CASH} passStart *`,
  recordPayout: 'bookLessonByCard payOnTime acceptLesson * *',
  settleWithCoach: [`${COACH_CASH} * *`, 'enterLesson takeDeskPayment takeDeskPayment * *'],
  ...shareScenarios(
    `${CARD_BOOKING} rejectRefunds cancelBookingAsClub ${repeatSteps('passMinute *', 3)}`,
    'closeRefund',
    'retryRefund',
  ),
  closeShiftDuringPayment: 'closeShift bookAtDesk * closeShift',
};

const BOOKING_SCENARIOS = {
  ...shareScenarios('bookAtDesk * *', 'moveBooking', 'extendBooking', 'typePrice'),
  shortenBooking: 'bookAtDesk extendBooking * *',
  reducePastPrice: `useLateStarts ${CARD_BOOKING} passEnd * passMinute delayRefunds * passMinute rejectRefunds * passMinute passMinute`,
  moveOwnBooking: 'bookByCash *',
  ...shareScenarios(
    listCancellations('bookByCash'),
    'cancelBooking',
    'cancelBookingAsClub',
    'cancelBookingOnRequest',
  ),
  ...shareScenarios('bookSeries *', 'cancelSeries', 'moveSeries', 'repriceSeries'),
  ...shareScenarios('bookSeries * *', 'reassignSeries', 'paySeries', 'extendSeries'),
  ...shareScenarios('blockCourts *', 'overlapCourtBlock', 'removeCourtBlock'),
  blockGameInProgress: `${STARTED_BOOKING} *`,
  blockAndMoveGames: ['bookAtDesk *', 'enterLesson *', 'createTournament *'],
};

const CUSTOMER_SCENARIOS = {
  ...shareScenarios('useNewPlayer bookAtDesk *', 'linkCustomer', 'rejectLink'),
  ...shareScenarios('bookByCash *', 'renumberCustomer', 'setBan', 'setTrust', 'sellCredit'),
  mergeCustomers: 'bookAtDesk useNewPlayer bookAtDesk *',
  joinMatchWhileBanned: 'createMatch useNewPlayer *',
  enterWhileBanned: 'createTournament useNewPlayer *',
  ...shareScenarios(`${DEBT} *`, 'payDebt', 'writeOffDebts'),
  reverseWriteOff: `${DEBT} writeOffDebts *`,
  writeOffCoachDebt: `${COACH_DEBT} *`,
  reverseCoachWriteOff: `${COACH_DEBT} writeOffCoachDebt *`,
  ...shareScenarios(`${CREDIT} *`, 'sellProducts', 'cancelCreditPurchase', 'correctCredit'),
  ...shareScenarios(`${CREDIT} *`, 'payFromCredit', 'takeCreditAtDesk'),
  bookFromCredit: `${CREDIT} * cancelBookingAsClub cancelBookingAsClub`,
  cancelSale: `${CREDIT} sellProducts *`,
  setProductQuantity: 'bookAtDesk * * *',
};

const COACHING_SCENARIOS = {
  ...shareScenarios('bookLessonByCash *', 'acceptLesson', 'declineLesson'),
  ...shareScenarios(
    listCancellations('bookLessonByCash acceptLesson'),
    'cancelLesson',
    'cancelLessonAsCoach',
    'cancelLessonOnRequest',
    'revokeLesson',
    'revokeLessonOnRequest',
  ),
  ...shareScenarios('scheduleClass * * * *', 'enrollByCash', 'enrollByCard'),
  cancelLessonSeries: 'enterLessonSeries *',
  resizeClass: 'scheduleClass *',
  addStudent: 'scheduleClassSeries * *',
  moveClass: 'scheduleClassSeries enrollByCash * *',
  ...shareScenarios(`${ENROLLMENT} *`, 'cancelClass', 'revokeClass'),
  ...shareScenarios(`${ENROLLMENT} *`, 'cancelEnrollment', 'removeStudent'),
};

const MATCH_SCENARIOS = {
  createMatchOnBooking: 'bookByCash *',
  attachBooking: 'useNewPlayer createMatch bookByCash *',
  joinMatch: FULL_MATCH,
  ...shareScenarios('createMatch *', 'leaveMatch', 'cancelMatch', 'openMatchToCity'),
  ...shareScenarios(`${FULL_MATCH} *`, 'subscribeToSeats', 'swapSeats'),
  inviteToMatch: `${MATCH_WITH_REMOVAL} *`,
  acceptInvitation: `${MATCH_WITH_REMOVAL} inviteToMatch *`,
  payShareByCard: `${BOOKED_MATCH} * payOnTime cancelBookingAsClub`,
  joinAndPayFromCredit: 'bookByCash createMatchOnBooking useNewPlayer bookByCash *',
  takeShareAtDesk: `${BOOKED_MATCH} * cancelBookingAsClub returnAtDesk`,
  ...shareScenarios(`${BOOKED_MATCH} *`, 'setDirectPayment', 'moveOwnMatch'),
  leavePaidSeat: listCancellations(`${BOOKED_MATCH} takeShareAtDesk`),
  seatGuest: 'createMatch *',
  ...shareScenarios(`${GUEST_MATCH} *`, 'removeGuest', 'takeGuestShareAtDesk'),
  takeGuestSeat: `useLateStarts ${GUEST_MATCH} takeGuestShareAtDesk passStart useNewPlayer *`,
  submitResult: `${PLAYED_MATCH} *`,
  ...shareScenarios(`${PLAYED_MATCH} submitResult *`, 'confirmResult', 'disputeResult'),
  resolveDispute: `${PLAYED_MATCH} submitResult disputeResult *`,
  undoVerification: 'verifyPlayer *',
};

const TOURNAMENT_SCENARIOS = {
  linkBooking: 'bookByCash *',
  ...shareScenarios('createTournament *', 'moveTournament', 'cancelTournament', 'revokeTournament'),
  ...shareScenarios('createTournament *', 'joinTournament', 'enterGuest'),
  ...shareScenarios(
    'createTournament useNewPlayer joinTournament *',
    'leaveTournament',
    'removeEntry',
    'changeEntryFee',
  ),
  startRound: `${FULL_TOURNAMENT} *`,
  ...shareScenarios(
    `${FULL_TOURNAMENT} startRound *`,
    'scoreGame',
    'undoRound',
    'redrawRound',
    'substituteGuest',
  ),
  substituteFromWaitlist: `${FULL_TOURNAMENT} useNewPlayer joinTournament startRound *`,
  restoreReplacedPlayer: `${FULL_TOURNAMENT} startRound substituteGuest *`,
  moveOntoOtherTournament: 'createTournament useOtherClub createTournament *',
  finishTournament: `${FULL_TOURNAMENT} startRound scoreGame scoreGame startRound *`,
  ...shareScenarios('createKnockout enterGuest *', 'joinTeam', 'completeTeamWithGuest'),
  ...shareScenarios(
    `createKnockout ${KNOCKOUT_TEAMS} startRound *`,
    'scoreTeamGame',
    'withdrawTeam',
  ),
};

/** The scenario, or list of scenarios, of each operation. */
export const SCENARIOS = {
  ...PAYMENT_SCENARIOS,
  ...BOOKING_SCENARIOS,
  ...CUSTOMER_SCENARIOS,
  ...COACHING_SCENARIOS,
  ...MATCH_SCENARIOS,
  ...TOURNAMENT_SCENARIOS,
};
