import type * as Native from './downloadCache';

/** A browser's downloads are the user's files, and the app keeps no copy. */
export const deleteDownloads: typeof Native.deleteDownloads = async () => {};
