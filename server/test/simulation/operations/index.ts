import { accountOperations } from './accounts.ts';
import { bookingOperations } from './bookings.ts';
import { cancellationOperations } from './cancellations.ts';
import { cardPaymentOperations } from './cardPayments.ts';
import { classOperations } from './classes.ts';
import { clockOperations } from './clock.ts';
import { courtBlockOperations } from './courtBlocks.ts';
import { creditOperations } from './credit.ts';
import { customerOperations } from './customers.ts';
import { customerTermOperations } from './customerTerms.ts';
import { debtOperations } from './debts.ts';
import { entryChangeOperations } from './entryChanges.ts';
import { frontDeskOperations } from './frontDesk.ts';
import { gridOperations } from './grids.ts';
import { guestOperations } from './guests.ts';
import { lessonOperations } from './lessons.ts';
import { matchOperations } from './matches.ts';
import { payeeOperations } from './payeeActions.ts';
import { payoutOperations } from './payouts.ts';
import { privateMatchOperations } from './privateMatches.ts';
import { resultOperations } from './results.ts';
import { roundOperations } from './rounds.ts';
import { saleOperations } from './sales.ts';
import { seriesOperations } from './series.ts';
import { shareOperations } from './shares.ts';
import { shiftOperations } from './shifts.ts';
import { teamOperations } from './teams.ts';
import { tournamentOperations } from './tournaments.ts';

/**
 * An operation is chosen in proportion to its `weight`, and skipped if `pickTarget` returns
 * nothing. `executeOperation` receives the target, and resolves to `SUCCESS` or the refusal's code.
 * `cases` names the results, counted by `checker/cases.ts` or the mock bank, that a run must reach with it.
 */
export const OPERATIONS = Object.entries({
  ...bookingOperations,
  ...cardPaymentOperations,
  ...payeeOperations,
  ...cancellationOperations,
  ...customerOperations,
  ...customerTermOperations,
  ...debtOperations,
  ...saleOperations,
  ...creditOperations,
  ...payoutOperations,
  ...frontDeskOperations,
  ...seriesOperations,
  ...shiftOperations,
  ...courtBlockOperations,
  ...gridOperations,
  ...matchOperations,
  ...guestOperations,
  ...privateMatchOperations,
  ...shareOperations,
  ...resultOperations,
  ...tournamentOperations,
  ...entryChangeOperations,
  ...roundOperations,
  ...teamOperations,
  ...lessonOperations,
  ...classOperations,
  ...accountOperations,
  ...clockOperations,
}).map(([name, operation]) => ({ name, ...operation }));
