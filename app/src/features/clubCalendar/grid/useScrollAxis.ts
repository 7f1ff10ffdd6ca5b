import { type ComponentRef, useRef, useState } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { ignoreWhileHidden } from '../../../ui/layout/ignoreWhileHidden';

/** Returns the animated offset and the props of a scroll view that opens at `targetOffset`. */
export function useScrollAxis(
  axis: 'x' | 'y',
  targetOffset: number,
  onScroll: (offset: number) => void,
) {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasContentRef = useRef(false);
  const [animatedOffset] = useState(() => new Animated.Value(0));
  const listener = useLatestCallback(({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
    onScroll(nativeEvent.contentOffset[axis]),
  );
  // A new event would be attached to the native view again in each render of a scroll.
  const [scrollEvent] = useState(() =>
    Animated.event([{ nativeEvent: { contentOffset: { [axis]: animatedOffset } } }], {
      useNativeDriver: Platform.OS !== 'web',
      listener,
    }),
  );
  const scrollToTarget = () => ref.current?.scrollTo({ [axis]: targetOffset, animated: false });

  function handleContentSize(contentWidth: number) {
    // A hidden screen has no size in a browser, and cannot scroll.
    if (hasContentRef.current || contentWidth === 0) return;
    hasContentRef.current = true;
    scrollToTarget();
  }
  const props = {
    ref,
    scrollEventThrottle: 16,
    onScroll: ignoreWhileHidden(scrollEvent),
    onContentSizeChange: handleContentSize,
  };
  return { animatedOffset, props, scrollToTarget };
}
