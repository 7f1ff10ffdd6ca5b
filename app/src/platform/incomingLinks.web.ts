import type * as Native from './incomingLinks';

/** On the web the navigator reads the address bar. */
export const incomingLinks: typeof Native.incomingLinks = {};
