import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { finalizePayment } from '../../dev/fakePaymentProvider.ts';
import { insertClub, insertStaffMember, insertPlayer } from '../../dev/fixtures.ts';
import { runTransaction } from '../../src/database/transaction.ts';
import { createSession } from '../../src/features/auth/sessions.ts';
import { setBan } from '../../src/features/customers/bans.ts';
import { linkCustomerAccount } from '../../src/features/customers/findOrCreateCustomer.ts';
import { createApiClient } from './apiClient.ts';
import { acquireRowLock, acquireTableLock, bypassAdmission, restoreAdmission } from './rowLock.ts';

/** Returns builders with defaults for a test on `server`. */
export function createScenario(server) {
  const { context, origin, dependencies } = server;
  const childProcesses = [];

  /** Returns `user` with a session and the methods of an API client. */
  async function signIn(user) {
    const { token } = await createSession(context, user.id);
    return { ...user, token, ...createApiClient(origin, token) };
  }

  async function createPlayer(options?) {
    return signIn(await insertPlayer(context, options));
  }

  const bindStaffRole = (role) => async (club, options?) => {
    const member = await createPlayer(options);
    await insertStaffMember(context, club.id, member.id, role);
    return member;
  };

  /** Requests bypass the admission queue until `pendingLock` is released, so that all wait for it. */
  async function createBarrier(pendingLock) {
    const lock = await pendingLock;
    bypassAdmission(context);
    return {
      ...lock,
      releaseLock: () => {
        restoreAdmission(context);
        return lock.releaseLock();
      },
    };
  }

  return {
    db: context.db,
    anonymous: createApiClient(origin),
    signIn,
    createPlayer,
    createPlayers: (playerCount, options?) =>
      Promise.all(Array.from({ length: playerCount }, () => createPlayer(options))),
    createAdmin: () => createPlayer({ isAdmin: true }),
    createManager: bindStaffRole('manager'),
    createReceptionist: bindStaffRole('receptionist'),
    /** Gives `player` a linked record at `club`, as a first booking in the app does. Returns its id. */
    linkCustomer: (club, player) =>
      runTransaction(context, (transaction) =>
        linkCustomerAccount(transaction, { clubId: club.id }, player.id),
      ).then(({ id }) => id),
    banPlayer: (club, player) =>
      runTransaction(context, (transaction) => setBan(transaction, club.id, player.phone, true)),
    /** By default: 2 padel courts, open 08:00 to 02:00, at 50 GEL before 17:00 and 70 GEL after. */
    createClub: (options?) => insertClub(context, options),
    /** Finalizes a card payment, delivers its callback, and waits for the resulting jobs. */
    finalizePayment: async (paymentId, status = 'paid') => {
      await finalizePayment(server.app, dependencies.paymentProvider, paymentId, status);
      await server.drainJobs();
    },
    /** Runs the periodic jobs at the clock's time, and every queued job. */
    runJobs: async () => {
      await server.drainJobs();
      await server.runPeriodicJobs();
      await server.drainJobs();
    },
    acquireRowLock: (tableName, id, idColumn?) =>
      createBarrier(acquireRowLock(context.config.databaseUrl, tableName, id, idColumn)),
    acquireTableLock: (tableName) =>
      createBarrier(acquireTableLock(context.config.databaseUrl, tableName)),
    /** Forks another server process on the same database, and returns its origin. */
    startServerProcess: async () => {
      const options = JSON.stringify({ config: context.config, now: context.clock.getTime() });
      const childProcess = fork(join(import.meta.dirname, 'serverProcess.ts'), [options], {
        execArgv: [],
      });
      childProcesses.push(childProcess);
      const [processOrigin] = await once(childProcess, 'message');
      return processOrigin;
    },
    stopServerProcesses: () =>
      Promise.all(
        childProcesses.map(
          async (childProcess) => childProcess.kill() && once(childProcess, 'exit'),
        ),
      ),
  };
}
