import { mutate } from 'swr';
import { deleteResponseCache } from './responseCache';

/** Removes every response from storage and from memory, and refetches the mounted queries. */
export async function discardResponses(): Promise<void> {
  await Promise.allSettled([deleteResponseCache(), mutate(() => true, undefined)]);
}
