import type { Channel } from '@padel/core/contract/live.ts';
import { sql } from 'kysely';
import type { Dependencies } from '../context.ts';
import { buildClientOptions, SessionClient } from '../database/connection.ts';
import type { Database } from '../database/schema.ts';

const NOTIFY_CHANNEL = 'live_updates';
/** Updates within this delay share one statement, and repeats of a channel collapse. */
const PUBLISH_DELAY_MS = 50;
const RECONNECT_DELAY_MS = 1000;

type Listener = (channel: Channel, writeId?: string) => void;

/** Carries "this channel changed" between server processes, through LISTEN and NOTIFY. */
export async function startUpdateBus({ config, logger }: Dependencies, db: Database) {
  const listenersByChannel = new Map<Channel, Set<Listener>>();
  /** A channel that several writes or a job changed has no write id. */
  const pendingWriteIdByChannel = new Map<Channel, string | undefined>();
  let client: SessionClient | undefined;
  let publishTimer: NodeJS.Timeout | undefined;
  let connectionTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  function dispatchUpdate(channel: Channel, writeId?: string) {
    for (const listener of listenersByChannel.get(channel) ?? []) listener(channel, writeId);
  }

  async function connectListener() {
    const connection = new SessionClient(buildClientOptions(config));
    client = connection;
    function scheduleReconnect(error: Error) {
      if (isStopped || client !== connection) return;
      logger.warn({ reason: error.message }, 'live update listener disconnected');
      client = undefined;
      void connection.end();
      clearTimeout(connectionTimer);
      connectionTimer = setTimeout(() => void connectListener(), RECONNECT_DELAY_MS);
    }
    // The repeated statement changes nothing, but times out on a connection that failed silently.
    async function renewListener() {
      await connection.query(`listen ${NOTIFY_CHANNEL}`);
      if (isStopped || client !== connection) return;
      connectionTimer = setTimeout(
        () => void renewListener().catch(scheduleReconnect),
        config.databaseTimeoutMs,
      );
    }
    connection.on('error', scheduleReconnect);
    connection.on('notification', ({ payload = '' }) => {
      const [subjectChannel = '', writeId] = payload.split(' ');
      for (const channel of new Set([subjectChannel, subjectChannel.replace(/:.*/, ':all')]))
        dispatchUpdate(channel as Channel, writeId);
    });
    await connection
      .connect()
      .then(renewListener)
      // Notifications sent during the disconnection are lost, so every subscriber refetches.
      .then(
        () => [...listenersByChannel.keys()].forEach((channel) => dispatchUpdate(channel)),
        scheduleReconnect,
      );
  }

  function scheduleUpdate(channel: Channel, delayMs: number, writeId?: string) {
    const hasOtherCause =
      pendingWriteIdByChannel.has(channel) && pendingWriteIdByChannel.get(channel) !== writeId;
    pendingWriteIdByChannel.set(channel, hasOtherCause ? undefined : writeId);
    publishTimer ??= setTimeout(() => void flushUpdates(), delayMs);
  }

  async function flushUpdates() {
    const updates = [...pendingWriteIdByChannel];
    const payloads = updates.map((update) => update.filter(Boolean).join(' '));
    pendingWriteIdByChannel.clear();
    publishTimer = undefined;
    await sql`select pg_notify(${NOTIFY_CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`
      .execute(db)
      .catch((error: unknown) => {
        logger.warn({ err: error }, 'publishing live updates failed');
        if (!isStopped)
          for (const [channel] of updates) scheduleUpdate(channel, RECONNECT_DELAY_MS);
      });
  }

  await connectListener();
  return {
    publishUpdate: (channel: Channel, writeId?: string) =>
      scheduleUpdate(channel, PUBLISH_DELAY_MS, writeId),
    addListener: (channel: Channel, listener: Listener) => {
      listenersByChannel.set(
        channel,
        (listenersByChannel.get(channel) ?? new Set<Listener>()).add(listener),
      );
    },
    removeListener: (channel: Channel, listener: Listener) => {
      const listeners = listenersByChannel.get(channel);
      if (listeners?.delete(listener) && listeners.size === 0) listenersByChannel.delete(channel);
    },
    stopBus: async () => {
      isStopped = true;
      clearTimeout(connectionTimer);
      clearTimeout(publishTimer);
      if (pendingWriteIdByChannel.size > 0) await flushUpdates();
      await client?.end();
    },
  };
}

export type UpdateBus = Awaited<ReturnType<typeof startUpdateBus>>;
