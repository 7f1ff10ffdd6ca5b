import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** The default quality, 11, is too slow for a response that is compressed per request. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

const COMPRESSORS = {
  br: (body: string) => promisify(brotliCompress)(body, BROTLI_OPTIONS),
  gzip: (body: string) => promisify(gzip)(body),
};

/** The caller lists `accept-encoding` in the response's `Vary` header. */
export async function sendCompressed(reply: FastifyReply, body: string): Promise<FastifyReply> {
  const encoding = negotiate(reply.request.headers['accept-encoding'] ?? '', ['br', 'gzip']);
  if (!encoding) return reply.send(body);
  const compressedBody = await COMPRESSORS[encoding](body);
  return reply.header('content-encoding', encoding).send(compressedBody);
}
