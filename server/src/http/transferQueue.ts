import type { IncomingMessage } from 'node:http';
import { finished } from 'node:stream/promises';
import { LIMITS } from '@padel/core/limits.ts';
import type { FastifyReply } from 'fastify';
import { ApiError, createPayloadTooLargeError, createValidationError } from './ApiError.ts';
import { createSemaphore, type Semaphore } from './semaphore.ts';

/** Allows the largest photo over a slow mobile connection. */
export const TRANSFER_TIMEOUT_MS = 300_000;
const MAX_BUFFERED_BYTES = 2 * LIMITS.photoBytes;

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
  if (byteCount === 0)
    throw createValidationError('file', 'must be a non-empty application/octet-stream body');
  return body.subarray(0, byteCount);
}

/**
 * Bounds the memory of uploads and large downloads. A transfer waits until its bytes fit, and one
 * handler runs at a time. An account has one transfer at a time, so it cannot fill the capacity.
 */
export function createTransferQueue() {
  const semaphoreByUserId = new Map<string | undefined, Semaphore>();
  const bufferSemaphore = createSemaphore(MAX_BUFFERED_BYTES);
  const handlerSemaphore = createSemaphore(1);

  async function reserveBytes(
    reply: FastifyReply,
    byteCount: number,
    callback: () => Promise<void>,
  ) {
    const userId = reply.request.user?.id;
    const userSemaphore = semaphoreByUserId.get(userId) ?? createSemaphore(1);
    semaphoreByUserId.set(userId, userSemaphore);
    const signal = AbortSignal.timeout(TRANSFER_TIMEOUT_MS);
    const responseEnd = finished(reply.raw, { signal }).catch(() => reply.request.socket.destroy());
    await userSemaphore.runTask(1, () =>
      bufferSemaphore.runTask(byteCount, () => Promise.all([callback(), responseEnd])),
    );
    if (userSemaphore.isIdle()) semaphoreByUserId.delete(userId);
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
      if (byteCount > maxBytes) throw createPayloadTooLargeError(maxBytes);
      return runTransfer(reply, byteCount, async () => {
        const arrayBuffer = new ArrayBuffer(byteCount);
        try {
          const body = await readBody(raw, arrayBuffer);
          return await handlerSemaphore.runTask(1, () => handler(body));
        } finally {
          // Frees the memory now instead of at the next full garbage collection.
          arrayBuffer.transfer(0);
        }
      });
    },
    runDownload: (reply: FastifyReply, handler: () => Promise<unknown>) =>
      runTransfer(reply, LIMITS.photoBytes, () => handlerSemaphore.runTask(1, handler)),
  };
}

export type TransferQueue = ReturnType<typeof createTransferQueue>;
