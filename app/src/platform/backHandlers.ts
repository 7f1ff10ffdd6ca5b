import { useEffect, useEffectEvent } from 'react';

/** In ascending priority. A `route` handler leaves its screen, and the others stay on it. */
const BACK_LAYERS = ['route', 'step', 'panel', 'overlay'] as const;

type BackLayer = (typeof BACK_LAYERS)[number];

const handlers = new Set<{ layer: BackLayer; onBack: () => void }>();
let observer: (() => void) | undefined;

export function hasBackHandler(layers: readonly BackLayer[] = BACK_LAYERS): boolean {
  return [...handlers].some(({ layer }) => layers.includes(layer));
}

/** Calls the newest handler of the highest of `layers` that has one. Returns false if none has. */
export function runBackHandler(layers: readonly BackLayer[] = BACK_LAYERS): boolean {
  const handler = layers
    .flatMap((layer) => [...handlers].filter((candidate) => candidate.layer === layer))
    .at(-1);
  handler?.onBack();
  return handler !== undefined;
}

/** Deferred, so that `observer` never sees the empty set while one screen replaces another. */
function notifyObserver(): void {
  if (observer) queueMicrotask(observer);
}

/** Calls `onChange` now and after each change of the handlers, until the result is called. */
export function observeBackHandlers(onChange: () => void): () => void {
  observer = onChange;
  notifyObserver();
  return () => (observer = undefined);
}

/**
 * Receives the back buttons of Android, the browser and Telegram while `onBack` is set. `layer`
 * keeps an overlay ahead of a screen that registers later, as it does if both mount in one commit.
 */
export function useBackHandler(
  onBack: (() => void) | null | undefined,
  layer: BackLayer = 'step',
): void {
  const isEnabled = Boolean(onBack);
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!isEnabled) return undefined;
    const handler = { layer, onBack: () => handleBack() };
    handlers.add(handler);
    notifyObserver();
    return () => {
      handlers.delete(handler);
      notifyObserver();
    };
  }, [isEnabled, layer]);
}
