import type { Channel } from '@padel/core/contract/live.ts';
import { sql } from 'kysely';
import type { Dependencies } from '../context.ts';
import { buildClientOptions, SessionClient } from '../database/connection.ts';
import type { Database } from '../database/schema.ts';
import { addPendingUpdate, type Audience, createAudience, type Listener } from './audience.ts';

const NOTIFY_CHANNEL = 'live_updates';
/** Updates within this delay share one statement, and repeats of a channel collapse. */
const PUBLISH_DELAY_MS = 50;
const RECONNECT_DELAY_MS = 1000;

/** Carries "this channel changed" between server processes, through LISTEN and NOTIFY. */
export async function startUpdateBus({ config, logger }: Dependencies, db: Database) {
  const audienceByChannel = new Map<Channel, Audience>();
  const pendingWriteIdByChannel = new Map<Channel, string | undefined>();
  let client: SessionClient | undefined;
  let publishTimer: NodeJS.Timeout | undefined;
  let connectionTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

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
      const [channel, writeId] = payload.split(' ');
      audienceByChannel.get(channel as Channel)?.notifyListeners(writeId);
    });
    await connection
      .connect()
      .then(renewListener)
      // Notifications sent during the disconnection are lost, so every subscriber refetches.
      .then(
        () => audienceByChannel.forEach((audience) => audience.notifyListeners()),
        scheduleReconnect,
      );
  }

  function scheduleUpdate(channel: Channel, delayMs: number, writeId?: string) {
    addPendingUpdate(pendingWriteIdByChannel, channel, writeId);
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
      const audience = audienceByChannel.get(channel) ?? createAudience(channel);
      audienceByChannel.set(channel, audience);
      audience.addListener(listener);
    },
    removeListener: (channel: Channel, listener: Listener) => {
      const audience = audienceByChannel.get(channel);
      audience?.removeListener(listener);
      if (audience?.isEmpty()) audienceByChannel.delete(channel);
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
