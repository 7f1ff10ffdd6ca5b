import type { FastifyInstance } from 'fastify';
import type { AnyJob, Context, EventHandlers } from './context.ts';
import type { Route } from './http/defineRoute.ts';
import type { WriteLimiter } from './http/writeLimiter.ts';
import type { OrderHandlers } from './orderHandlers.ts';
import type { PeriodicJob } from './periodicJobs.ts';

/** What a directory of `features/` contributes to the server. */
export type Feature = Readonly<{
  routes?: readonly Route[];
  jobs?: readonly AnyJob[];
  periodicJobs?: readonly PeriodicJob[];
  eventHandlers?: EventHandlers;
  orderHandlers?: OrderHandlers;
  /** Registers routes outside the typed contract, such as a provider's webhook, in their own scope. */
  registerPlugin?: (
    app: FastifyInstance,
    context: Context,
    writeLimiter: WriteLimiter,
  ) => void | Promise<void>;
}>;
