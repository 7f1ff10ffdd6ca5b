import type * as Native from './appVersion';

/** The server delivers the web app, so no store update applies to it. */
export const APP_VERSION: typeof Native.APP_VERSION = undefined;
