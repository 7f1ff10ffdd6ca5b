import { accountOperations } from './accounts.ts';
import { bookingOperations } from './bookings.ts';
import { clockOperations } from './clock.ts';
import { frontDeskOperations } from './frontDesk.ts';
import { lessonOperations } from './lessons.ts';
import { matchOperations } from './matches.ts';
import { paymentOperations } from './payments.ts';
import { resultOperations } from './results.ts';
import { roundOperations } from './rounds.ts';
import { tournamentOperations } from './tournaments.ts';

/**
 * An operation is chosen in proportion to its `weight`, and skipped if `pickTarget` returns
 * nothing. `execute` receives the target, and resolves to `SUCCESS` or the refusal's code.
 */
export const OPERATIONS = Object.entries({
  ...bookingOperations,
  ...paymentOperations,
  ...frontDeskOperations,
  ...matchOperations,
  ...resultOperations,
  ...tournamentOperations,
  ...roundOperations,
  ...lessonOperations,
  ...accountOperations,
  ...clockOperations,
}).map(([name, operation]) => ({ name, ...operation }));
