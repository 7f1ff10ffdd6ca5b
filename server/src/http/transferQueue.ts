import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { LIMITS } from '@padel/core/limits.ts';
import { Mutex, Semaphore } from 'async-mutex';
import type { FastifyReply } from 'fastify';
import { ApiError, createPayloadTooLargeError, createValidationError } from './ApiError.ts';

/** Allows the largest photo over a slow mobile connection. */
export const TRANSFER_TIMEOUT_MS = 300_000;
const MAX_BUFFERED_BYTES = 2 * LIMITS.photoBytes;

function createEmptyBodyError(): ApiError {
  return createValidationError('file', 'must be a non-empty application/octet-stream body');
}

/** Returns the part of `arrayBuffer` that the body fills. */
async function readBody(request: IncomingMessage, arrayBuffer: ArrayBuffer): Promise<Buffer> {
  const body = Buffer.from(arrayBuffer);
  const chunks: AsyncIterable<Buffer> = request.iterator({ destroyOnReturn: false });
  let byteCount = 0;
  try {
    for await (const chunk of chunks) {
      if (byteCount + chunk.length > body.length) throw createPayloadTooLargeError(body.length);
      byteCount += chunk.copy(body, byteCount);
    }
  } catch (error) {
    // Discards the rest, because a client may read the response only after it has sent everything.
    request.resume();
    throw error instanceof ApiError ? error : new ApiError('malformed_request');
  }
  if (byteCount === 0) throw createEmptyBodyError();
  return body.subarray(0, byteCount);
}

/**
 * Bounds the memory of uploads and large downloads. A transfer waits until its bytes fit, and one
 * handler runs at a time. An account has one transfer at a time, so it cannot fill the capacity.
 */
export function createTransferQueue() {
  const mutexByUserId = new Map<string | undefined, Mutex>();
  const bufferSemaphore = new Semaphore(MAX_BUFFERED_BYTES);
  const handlerMutex = new Mutex();

  async function reserveBytes(
    reply: FastifyReply,
    byteCount: number,
    callback: () => Promise<void>,
  ) {
    const userId = reply.request.user?.id;
    const userMutex = mutexByUserId.get(userId) ?? new Mutex();
    mutexByUserId.set(userId, userMutex);
    const signal = AbortSignal.timeout(TRANSFER_TIMEOUT_MS);
    const responseEnd = finished(reply.raw, { signal }).catch(() => reply.request.socket.destroy());
    await userMutex.runExclusive(() =>
      bufferSemaphore.runExclusive(() => Promise.all([callback(), responseEnd]), byteCount),
    );
    if (!userMutex.isLocked()) mutexByUserId.delete(userId);
  }

  /** Settles with `getResult`, and keeps `byteCount` reserved until the response has been sent. */
  function runTransfer(reply: FastifyReply, byteCount: number, getResult: () => Promise<unknown>) {
    return new Promise((resolve, reject) => {
      void reserveBytes(reply, byteCount, () => getResult().then(resolve, reject));
    });
  }

  return {
    runUpload: (
      reply: FastifyReply,
      maxBytes: number,
      handler: (body: Buffer) => Promise<unknown>,
    ) => {
      const { headers, raw } = reply.request;
      const byteCount = Number(headers['content-length'] ?? maxBytes);
      if (byteCount === 0) throw createEmptyBodyError();
      if (byteCount > maxBytes) throw createPayloadTooLargeError(maxBytes);
      return runTransfer(reply, byteCount, async () => {
        const arrayBuffer = new ArrayBuffer(byteCount);
        try {
          const body = await readBody(raw, arrayBuffer);
          return await handlerMutex.runExclusive(() => handler(body));
        } finally {
          // Frees the memory now instead of at the next full garbage collection.
          arrayBuffer.transfer(0);
        }
      });
    },
    runDownload: (reply: FastifyReply, handler: () => Promise<unknown>) =>
      runTransfer(reply, LIMITS.photoBytes, () => handlerMutex.runExclusive(handler)),
  };
}

export type TransferQueue = ReturnType<typeof createTransferQueue>;
