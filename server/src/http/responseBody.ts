import { promisify } from 'node:util';
import { brotliCompress, constants, gzip, gzipSync } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** The default quality, 11, is too slow for a response that is compressed per request. */
const BROTLI_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 5 } };

/** Compression of any size costs as much CPU time as a simple request. */
const MIN_COMPRESSED_JSON_BYTES = 8 * 1024;

/** Up to this length, gzip takes under a millisecond, and the thread pool would add about as much. */
const MAX_INLINE_GZIP_LENGTH = 64 * 1024;

const COMPRESSORS = {
  br: (text: string) => promisify(brotliCompress)(text, BROTLI_OPTIONS),
  gzip: async (text: string) =>
    text.length > MAX_INLINE_GZIP_LENGTH ? promisify(gzip)(text) : gzipSync(text),
};

type Encoding = keyof typeof COMPRESSORS;

/** Can be sent any number of times, and is compressed at most once per encoding. */
type ResponseBody = Readonly<{ send: (reply: FastifyReply) => Promise<FastifyReply> }>;

/** `encodings` is in order of preference. */
function createResponseBody(text: string, mediaType: string, encodings: Encoding[]): ResponseBody {
  const contentByEncoding: Partial<Record<Encoding, Promise<Buffer>>> = {};
  return {
    send: async (reply) => {
      reply.type(`${mediaType}; charset=utf-8`);
      if (encodings.length > 0)
        reply.header('vary', ['accept-encoding', reply.getHeader('vary') ?? []].flat().join(', '));
      const encoding = negotiate(reply.request.headers['accept-encoding'] ?? '', encodings);
      if (!encoding) return reply.send(text);
      const content = await (contentByEncoding[encoding] ??= COMPRESSORS[encoding](text));
      return reply.header('content-encoding', encoding).send(content);
    },
  };
}

export function createHtmlBody(markup: string): ResponseBody {
  return createResponseBody(markup, 'text/html', ['br', 'gzip']);
}

/** Brotli would take four times the CPU time of gzip, to save about 1% of the uncompressed size. */
function createJsonBody(value: unknown): ResponseBody {
  const text = JSON.stringify(value);
  const isLarge = Buffer.byteLength(text) >= MIN_COMPRESSED_JSON_BYTES;
  return createResponseBody(text, 'application/json', isLarge ? ['gzip'] : []);
}

/**
 * Returns a function from a handler's result to its body. A frozen result, such as one of `memoize`,
 * is validated, serialized and compressed only once, and its body is released with it.
 */
export function createJsonSerializer(
  validateResult: (result: unknown) => unknown,
): (result: unknown) => ResponseBody {
  const bodyByResult = new WeakMap<object, ResponseBody>();
  return (result) => {
    if (!(result instanceof Object && Object.isFrozen(result)))
      return createJsonBody(validateResult(result));
    const body = bodyByResult.get(result) ?? createJsonBody(validateResult(result));
    bodyByResult.set(result, body);
    return body;
  };
}
