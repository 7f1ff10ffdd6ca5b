import type { Context } from '../../src/context.ts';

/** Returns `context` with a clock that always reads `instant`. */
export function backdateContext(context: Context, instant: Date): Context {
  return { ...context, clock: { getTime: () => instant } };
}
