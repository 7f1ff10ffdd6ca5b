import { hash, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Context, Transaction } from '../context.ts';
import { type ParameterBinder, prepareQuery } from '../database/prepareQuery.ts';
import { runTransaction } from '../database/transaction.ts';
import { ApiError, createValidationError } from './ApiError.ts';

export type IdempotentRequest = Readonly<{
  userId: string;
  routeKey: string;
  key: string;
  params: unknown;
  body: unknown;
}>;

const MAX_KEY_CHARACTERS = 200;

/** A stored hash matches only while the route's schema keeps the order of its fields and its defaults. */
function hashRequest({ params, body }: IdempotentRequest): string {
  return hash(
    'sha256',
    JSON.stringify([params, body instanceof Uint8Array ? hash('sha256', body) : body]),
    'base64url',
  );
}

type NewRecord = IdempotentRequest & { requestHash: string; resourceId: string; now: Date };

const insertRecord = prepareQuery((db, bindParameter: ParameterBinder<NewRecord>) =>
  db
    // The user's lock comes first: the foreign key's weaker lock would deadlock with a deletion.
    .with('actor', (builder) =>
      builder
        .selectFrom('users')
        .select(['id', sql<boolean>`suspended_at is null and deleted_at is null`.as('isActive')])
        .where('id', '=', bindParameter('userId'))
        .forNoKeyUpdate(),
    )
    .insertInto('idempotencyRecords')
    .values({
      userId: (eb) => eb.selectFrom('actor').select('id'),
      routeKey: bindParameter('routeKey'),
      key: bindParameter('key'),
      requestHash: bindParameter('requestHash'),
      resourceId: bindParameter('resourceId'),
      createdAt: bindParameter('now'),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning((eb) => eb.selectFrom('actor').select('isActive').as('isActive')),
);

/** Returns the resource id stored under the request's key: `resourceId` if the key is new. */
async function claimKey(
  { db, now, lockedActorIds }: Transaction,
  request: IdempotentRequest,
  resourceId: string,
): Promise<string> {
  const { userId, routeKey, key } = request;
  if (key.length > MAX_KEY_CHARACTERS)
    throw createValidationError(
      'Idempotency-Key',
      `must be at most ${MAX_KEY_CHARACTERS} characters`,
    );
  const requestHash = hashRequest(request);
  // A concurrent request with the same key blocks here until the first commits or rolls back.
  const [claim] = (await insertRecord(db, { ...request, requestHash, resourceId, now })).rows;
  if (claim?.isActive) lockedActorIds.add(userId);
  if (claim) return resourceId;

  const record = await db
    .selectFrom('idempotencyRecords')
    .select(['requestHash', 'resourceId'])
    .where((eb) => eb.and({ userId, routeKey, key }))
    .executeTakeFirstOrThrow();
  if (record.requestHash !== requestHash) throw new ApiError('idempotency_key_reused');
  return record.resourceId;
}

/**
 * Runs `insertResource` in a transaction with a new id, and returns that id. A repeated
 * `Idempotency-Key` returns the first id instead and writes nothing.
 */
export function runIdempotentWrite(
  context: Context,
  request: IdempotentRequest | undefined,
  insertResource: (transaction: Transaction, resourceId: string) => Promise<unknown>,
): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const newId = randomUUID();
    const resourceId = request ? await claimKey(transaction, request, newId) : newId;
    if (resourceId === newId) await insertResource(transaction, newId);
    return resourceId;
  });
}
