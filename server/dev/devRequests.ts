import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { type } from 'arktype';
import type { FastifyReply } from 'fastify';
import { ApiError } from '../src/http/ApiError.ts';

export function parseInput<Value>(
  schema: (data: unknown) => Value | type.errors,
  data: unknown,
): Value {
  const value = schema(data);
  if (value instanceof type.errors)
    throw new ApiError('validation_failed', { detail: value.summary });
  return value;
}

export async function sendPage(reply: FastifyReply, fileName: string) {
  return reply
    .type('text/html; charset=utf-8')
    .send(await readFile(join(import.meta.dirname, 'pages', fileName)));
}
