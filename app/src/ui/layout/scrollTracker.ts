import { type ComponentRef, createContext, createRef, useContext, useEffect, useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

type HostView = ComponentRef<typeof View>;
type OffsetListener = (offset: number) => void;

/** Tells views inside the vertical scroll view with `scrollRef` how far it has scrolled past them. */
export function createScrollTracker() {
  const scrollRef = createRef<ComponentRef<typeof ScrollView>>();
  const listenerByView = new Map<HostView, OffsetListener>();
  let contentOffset = 0;

  function notifyListeners(newContentOffset = contentOffset): void {
    contentOffset = newContentOffset;
    const content = scrollRef.current?.getInnerViewRef();
    if (!content) return;
    for (const [view, listener] of listenerByView) {
      view.measureLayout(content, (_left, top, width) => {
        // A hidden screen has no layout in a browser.
        if (width > 0) listener(contentOffset - top);
      });
    }
  }

  function addListener(view: HostView, listener: OffsetListener): () => void {
    listenerByView.set(view, listener);
    notifyListeners();
    return () => void listenerByView.delete(view);
  }
  return { scrollRef, notifyListeners, addListener };
}

export const ScrollTrackerContext = createContext<ReturnType<typeof createScrollTracker> | null>(
  null,
);

/**
 * Returns the ref for a view in a `FormScrollView`. `onChange` receives the offset of the viewport's top
 * from that view's top.
 */
export function useScrollOffsetRef(onChange: OffsetListener) {
  const tracker = useContext(ScrollTrackerContext);
  const viewRef = useRef<HostView>(null);
  const listener = useLatestCallback(onChange);
  useEffect(
    () => (viewRef.current ? tracker?.addListener(viewRef.current, listener) : undefined),
    [tracker, listener],
  );
  return viewRef;
}
