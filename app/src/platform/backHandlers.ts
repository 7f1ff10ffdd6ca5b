import { useEffect, useEffectEvent } from 'react';
import { getTelegramClient } from './telegram';

/** In ascending priority. A `route` handler leaves its screen, and a `step` handler stays on it. */
const BACK_LAYERS = ['route', 'step', 'overlay'] as const;

type BackLayer = (typeof BACK_LAYERS)[number];

const handlers = new Set<{ layer: BackLayer; onBack: () => void }>();

/** Calls the newest handler of the highest of `layers` that has one. Returns false if none has. */
export function runBackHandler(layers: readonly BackLayer[] = BACK_LAYERS): boolean {
  const handler = layers
    .flatMap((layer) => [...handlers].filter((candidate) => candidate.layer === layer))
    .at(-1);
  handler?.onBack();
  return handler !== undefined;
}

/** Deferred, so that the button does not blink while one screen replaces another. */
function updateTelegramButton(): void {
  const telegram = getTelegramClient();
  if (telegram) queueMicrotask(() => telegram.setBackButtonVisible(handlers.size > 0));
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
    updateTelegramButton();
    return () => {
      handlers.delete(handler);
      updateTelegramButton();
    };
  }, [isEnabled, layer]);
}
