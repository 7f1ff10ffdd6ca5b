import type * as Native from './network';

export const subscribeToNetwork: typeof Native.subscribeToNetwork = (listener) => {
  const controller = new AbortController();
  for (const eventName of ['online', 'offline']) {
    addEventListener(eventName, () => listener(navigator.onLine), { signal: controller.signal });
  }
  listener(navigator.onLine);
  return () => controller.abort();
};
