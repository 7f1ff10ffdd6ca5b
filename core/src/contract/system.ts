import { type } from 'arktype';
import type { ErrorTable, RouteTable } from './route.ts';

const City = type({
  id: 'string',
  names: { en: 'string', ka: 'string', ru: 'string', uk: 'string' },
  latitude: 'number',
  longitude: 'number',
  timeZone: 'string',
  utcOffsetMinutes: 'number',
});
export type City = typeof City.infer;

export const systemRoutes = {
  'GET /health': {
    summary: 'Answers 200 once the database does',
    response: type({ status: "'ok'" }),
  },
  'GET /config': {
    summary: 'Capabilities of this deployment and its active cities, the default city first',
    response: type({
      publicUrl: 'string',
      mapStyleUrl: 'string',
      hasPhoneSignIn: 'boolean',
      telegramBotUsername: 'string | null',
      hasCardPayments: 'boolean',
      operator: { name: 'string', email: 'string | null' },
      cities: City.array(),
    }),
  },
} as const satisfies RouteTable;

export const systemErrors = {
  malformed_request: 400,
  validation_failed: 400,
  app_update_required: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  value_changed: 409,
  effects_unconfirmed: 409,
  payload_too_large: 413,
  idempotency_key_reused: 422,
  lookup_limit_reached: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const satisfies ErrorTable;
