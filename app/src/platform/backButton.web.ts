import type * as Native from './backButton';
import { hasBackHandler, observeBackHandlers, runBackHandler } from './backHandlers';
import { getTelegramClient } from './telegram';

/** The layers that receive the browser's back button instead of the navigator. */
const IN_SCREEN_LAYERS = ['step', 'panel', 'overlay'] as const;
const navigationApi: Navigation | undefined = window.navigation;

/** The history entry that the browser's back button is leaving, and its distance from the destination. */
let departure: { entry: NavigationHistoryEntry; state: unknown; entryCount: number } | undefined;
/** The navigator accepts a traversal by replacing its entry. Until then it may still revert it. */
let isTraversalPending = false;
let duplicateEntryKey: string | undefined;
let isRestoringEntry = false;
let navigatorTraversal: PopStateEvent | undefined;

navigationApi?.addEventListener('navigate', ({ navigationType, userInitiated, destination }) => {
  const entry = navigationApi.currentEntry;
  isTraversalPending = navigationType === 'traverse';
  departure =
    entry && userInitiated && isTraversalPending && destination.index < entry.index
      ? { entry, state: history.state, entryCount: entry.index - destination.index }
      : undefined;
});

// Registered on import, so that it runs before the navigator's listener. It reverts a traversal
// instead of canceling it, because a browser allows only one cancellation per user activation.
addEventListener('popstate', (event) => {
  if (isRestoringEntry) {
    isRestoringEntry = false;
    runBackHandler(IN_SCREEN_LAYERS);
  } else if (departure && hasBackHandler(IN_SCREEN_LAYERS)) {
    isRestoringEntry = true;
    history.go(departure.entryCount);
  } else if (departure && departure.entry.key === duplicateEntryKey) {
    history.replaceState(departure.state, '', departure.entry.url);
    history.back();
  } else {
    navigatorTraversal = event;
    return;
  }
  event.stopImmediatePropagation();
});

/** Going back from the document's first entry would unload the app without a `popstate` event. */
function duplicateFirstEntry(): void {
  if (isTraversalPending) return;
  const entryIndex = navigationApi?.currentEntry?.index;
  if (entryIndex === undefined || navigationApi?.entries()[entryIndex - 1]?.sameDocument) return;
  history.pushState(history.state, '');
  duplicateEntryKey = navigationApi?.currentEntry?.key;
}

export const connectBackButton: typeof Native.connectBackButton = () => {
  const telegram = getTelegramClient();
  const unsubscribeFromTelegram = telegram?.subscribeToBackButton(() => runBackHandler());
  const stopObserving = observeBackHandlers(() => {
    if (telegram) telegram.setBackButtonVisible(hasBackHandler());
    else if (hasBackHandler(IN_SCREEN_LAYERS)) duplicateFirstEntry();
  });
  // An open `Modal` handles this event on the document and stops its propagation.
  const closePanelOnEscape = ({ key }: KeyboardEvent) =>
    key === 'Escape' && runBackHandler(['panel']);
  addEventListener('keyup', closePanelOnEscape);
  return () => {
    unsubscribeFromTelegram?.();
    stopObserving();
    removeEventListener('keyup', closePanelOnEscape);
  };
};

/** Returns true once per `popstate` event, during its dispatch. The app's own `goBack` gives false. */
function consumeTraversal(): boolean {
  const isDispatching = navigatorTraversal?.eventPhase === Event.AT_TARGET;
  navigatorTraversal = undefined;
  return isDispatching;
}

/** Without the Navigation API, only a traversal that removes a stack screen can be intercepted. */
export const browserBackListeners: typeof Native.browserBackListeners = {
  beforeRemove: (event) => {
    const isBrowserBack = event.data.action.type === 'GO_BACK' && consumeTraversal();
    if (isBrowserBack && runBackHandler(IN_SCREEN_LAYERS)) event.preventDefault();
  },
};
