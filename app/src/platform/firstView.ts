// Only a web page has a first view: the server's plain HTML version of a linked screen.
import type { PageData } from '@padel/core/contract/route.ts';

/** Returns the anonymous responses from which the server rendered the first view. */
export function readPageData(): PageData | undefined {
  return undefined;
}

/** Resolves once the app's first screen has its content, and removes the first view that covers it. */
export async function revealFirstScreen(): Promise<void> {}
