import type * as Native from './backButton';
import { runBackHandler } from './backHandlers';
import { getTelegramClient } from './telegram';

let lastTraversal: PopStateEvent | undefined;
// Registered on import, so that it runs before the navigator's listener.
addEventListener('popstate', (event) => (lastTraversal = event));

/** Returns true once per `popstate` event, during its dispatch. The app's own `goBack` gives false. */
function consumeTraversal(): boolean {
  const isDispatching = lastTraversal?.eventPhase === Event.AT_TARGET;
  lastTraversal = undefined;
  return isDispatching;
}

export const connectBackButton: typeof Native.connectBackButton = () =>
  getTelegramClient()?.subscribeToBackButton(() => runBackHandler());

/** The navigator restores the URL after a prevented removal. A change of tab cannot be prevented. */
export const browserBackListeners: typeof Native.browserBackListeners = {
  beforeRemove: (event) => {
    const isBrowserBack = event.data.action.type === 'GO_BACK' && consumeTraversal();
    if (isBrowserBack && runBackHandler(['step', 'overlay'])) event.preventDefault();
  },
};
