// Starts from each route's valid input in `permissions/`, so a new route is covered by its rule.
import { routes } from '@padel/core/contract/index.ts';
import { expect } from 'vitest';
import { prepareRequest, rules } from '../permissions/prepareRequest.ts';
import { test } from '../support/fixtures.ts';
import { createImage } from '../support/images.ts';
import { listInputVariants, listPartSchemas } from '../support/inputVariants.ts';

/** An administrator passes the check of `:clubId`, so an unknown club reaches the use case. */
const getCallerKind = (routeKey) =>
  ['owner', 'admin', ...rules[routeKey].allowedCallers].find((kind) =>
    rules[routeKey].allowedCallers.includes(kind),
  );

function isAcceptable({ path, isInvalid }, { status, error }) {
  const fields = [error?.field ?? [], error?.issues?.map(({ field }) => field) ?? []].flat();
  if (status >= 500) return false;
  if (isInvalid) return fields.some((field) => field.split('.')[0] === (path[0] ?? ''));
  return fields.length > 0 || ![400, 404].includes(status);
}

test.for(Object.keys(rules))(
  '%s names an invalid field, and answers no extreme value with a 5xx',
  async (routeKey, { scenario, server }) => {
    const partSchemas = listPartSchemas(routeKey);
    async function prepareVariants() {
      const request = await prepareRequest({ scenario, server }, routeKey, getCallerKind(routeKey));
      return { ...request, variants: listInputVariants(partSchemas, request.input) };
    }
    const failures = [];
    let request = await prepareVariants();
    for (const index of request.variants.keys()) {
      const variant = request.variants[index];
      const { part, path, value, fieldValue } = variant;
      const response = await request.caller.sendRequest(routeKey, {
        ...request.input,
        [part]: value,
      });
      const isTooLarge = JSON.stringify(value).length > routes[routeKey].maxBodyBytes;
      if (isTooLarge ? response.status !== 413 : !isAcceptable(variant, response)) {
        const change = `${[part, ...path].join('.')} = ${JSON.stringify(fieldValue).slice(0, 60)}`;
        failures.push(`${change}: ${response.status} ${response.error?.code}`);
      }
      // A creation or deletion consumes its input: a repeat would stop at a conflict.
      if (!response.error && /^(?:POST|DELETE)/.test(routeKey)) request = await prepareVariants();
    }
    expect(failures).toEqual([]);
  },
);

test.for(Object.keys(routes).filter((routeKey) => routes[routeKey].maxUploadBytes))(
  '%s refuses an empty, binary, truncated or JSON upload',
  async (routeKey, { scenario, server }) => {
    const { caller, input } = await prepareRequest(
      { scenario, server },
      routeKey,
      getCallerKind(routeKey),
    );
    const changes = [
      { file: Buffer.alloc(0) },
      { file: Buffer.alloc(100) },
      { file: (await createImage()).subarray(0, 200) },
      { file: '{}', headers: { 'content-type': 'application/json' } },
    ];
    for (const change of changes) {
      const { status } = await caller.sendRequest(routeKey, { ...input, ...change });
      expect(status).toBeOneOf([400, 422]);
    }
  },
);

const NESTED_ARRAYS = '['.repeat(100_000) + ']'.repeat(100_000);

test.for([
  ['deep nesting in a field', 400, `{"displayName":"Nino","mutedCategories":${NESTED_ARRAYS}}`],
  ['deep nesting in an enumerated field', 400, `{"language":${NESTED_ARRAYS}}`],
  ['deep nesting in an undeclared field', 200, `{"displayName":"Nino","extra":${NESTED_ARRAYS}}`],
  ['100,000 invalid items', 400, JSON.stringify({ mutedCategories: Array(100_000).fill(1) })],
  ['a __proto__ key', 400, '{"__proto__":{"isAdmin":true}}'],
  ['a column that is not a field', 200, '{"isAdmin":true}'],
  ['a file', 400, 'text', 'application/octet-stream'],
  ['a form', 400, 'displayName=Nino', 'application/x-www-form-urlencoded'],
])(
  'answers a body with %s with status %i',
  async ([, expectedStatus, file, contentType = 'application/json'], { scenario }) => {
    const player = await scenario.createPlayer();
    const headers = { 'content-type': contentType };
    expect((await player.sendRequest('PATCH /me', { file, headers })).status).toBe(expectedStatus);
    expect((await player.callApi('GET /me')).isAdmin).toBe(false);
  },
);
