import type { Effect } from '@padel/core/contract/effects.ts';
import type { Channel } from '@padel/core/contract/live.ts';
import type { ComponentName } from '@padel/core/domain/status.ts';
import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { AdmissionQueue } from './database/admissionQueue.ts';
import type { Database } from './database/schema.ts';
import type { DomainEvents } from './events.ts';
import type { OrderHandlers } from './orderHandlers.ts';
import type {
  Clock,
  CodeSender,
  Mailer,
  Notifier,
  PaymentProvider,
  PhotoStore,
  PushNotifier,
} from './ports.ts';

/** What an entry point passes to `createServer`. An absent provider disables its capability. */
export type Dependencies = Readonly<{
  config: Config;
  clock: Clock;
  logger: Logger;
  smsCodeSender?: CodeSender;
  telegramCodeSender?: CodeSender;
  paymentProvider?: PaymentProvider;
  pushNotifier?: PushNotifier;
  telegramNotifier?: Notifier;
  mailer?: Mailer;
  /** The exported web app. Without it the server answers only the API. */
  webDirectory?: string;
}>;

/** The providers and the photo store. `createServer` records the outcome of each call to one. */
export type Ports = Omit<Dependencies, 'config' | 'clock' | 'logger' | 'webDirectory'> &
  Readonly<{ photoStore: PhotoStore }>;

/** What a use case receives outside a transaction. */
export type Context = Dependencies &
  Ports &
  Readonly<{
    db: Database;
    admissionQueue: AdmissionQueue;
    /** Chooses among the configured code senders. */
    codeSender?: CodeSender;
    enabledComponents: ReadonlySet<ComponentName>;
    /** Writes the outcomes of this process's latest port calls. Never rejects. */
    flushHealth: () => Promise<void>;
    eventHandlers: readonly EventHandlers[];
    orderHandlers: OrderHandlers;
    jobQueue: JobQueue;
    /** Tells the subscribers of `channel`, on every server process, to refetch. */
    publishUpdate: (channel: Channel, writeId?: string) => void;
    /** The request's `CONFIRMED_EFFECTS_HEADER`. */
    confirmedEffects?: string;
  }>;

/** What a use case receives inside `runTransaction`. It has no providers, so it cannot call one. */
export type Transaction = Readonly<{
  db: Database;
  /** The clock's time at the start of the transaction. */
  now: Date;
  orderHandlers: OrderHandlers;
  /** Runs every feature's handler for `name` in this transaction. */
  emitEvent: <Name extends keyof DomainEvents>(
    name: Name,
    event: DomainEvents[Name],
  ) => Promise<void>;
  /** The job runs after the commit. A rollback discards it. */
  enqueueJob: <Payload extends object>(
    job: AnyJob<Payload>,
    payload: Payload,
    options?: Pick<QueuedJob, 'delaySeconds'>,
  ) => void;
  /**
   * Before the commit, `handler` runs with all the items that were deferred to it, and again with any
   * that a later handler defers.
   */
  deferItem: <Item>(handler: DeferredHandler<Item>, item: Item) => void;
  /** The active users whom `runIdempotentWrite` has locked, so that `lockActingUser` needs no query. */
  lockedActorIds: Set<string>;
  /** False if nobody will see the effects, so that a query that only serves one can be skipped. */
  showsEffects: boolean;
  /** Adds a line to the confirmation that the caller sees before this transaction may commit. */
  recordEffect: (effect: Effect) => void;
  /** Takes effect after the commit. */
  publishUpdate: (channel: Channel) => void;
}>;

/** For a query that runs both inside and outside a transaction. */
export type QueryContext = Pick<Transaction, 'db' | 'now'>;

export type DeferredHandler<Item> = (transaction: Transaction, items: Item[]) => Promise<void>;

export type EventHandlers = {
  readonly [Name in keyof DomainEvents]?: (
    transaction: Transaction,
    event: DomainEvents[Name],
  ) => Promise<void>;
};

type QueueSettings = Readonly<{
  name: string;
  retryLimit: number;
  retryDelaySeconds?: number;
  /** How many jobs, or batches, one process runs at once. */
  concurrency?: number;
}>;

/** A background job. Its payload is stored, so it holds ids and no personal data. */
export type Job<Payload> = QueueSettings &
  Readonly<{ handler: (context: Context, payload: Payload) => Promise<void> }>;

/** `batchHandler` receives up to `batchSize` payloads. Its rejection fails all of their jobs. */
export type BatchJob<Payload> = QueueSettings &
  Readonly<{
    batchSize: number;
    batchHandler: (context: Context, payloads: Payload[]) => Promise<void>;
  }>;

export type AnyJob<Payload = never> = Job<Payload> | BatchJob<Payload>;

export type QueuedJob = Readonly<{ name: string; payload: object; delaySeconds?: number }>;

type JobQueue = Readonly<{
  insertJobs: (db: Database, name: string, jobs: readonly QueuedJob[]) => Promise<void>;
  /** Makes this process poll the queue `name` now instead of at its next interval. */
  notifyWorker: (name: string) => void;
}>;
