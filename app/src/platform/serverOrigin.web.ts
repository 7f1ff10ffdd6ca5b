import type * as Native from './serverOrigin';

export const SERVER_ORIGIN: typeof Native.SERVER_ORIGIN = location.origin;
