import type { ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { type Frame, ROW_HEIGHT } from './gridLayout';

const MIN_STICKY_ROW_COUNT = 4;

type StickyContentProps = {
  frame: Frame;
  maxOffset: number;
  scrollY: Animated.Value;
  children: ReactNode;
};

/** Keeps the text of a tall entry in view while its top scrolls away. */
export function StickyContent({ frame, maxOffset, scrollY, children }: StickyContentProps) {
  if (frame.height < MIN_STICKY_ROW_COUNT * ROW_HEIGHT) return <View>{children}</View>;
  const translateY = scrollY.interpolate({
    inputRange: [frame.top, frame.top + maxOffset],
    outputRange: [0, maxOffset],
    extrapolate: 'clamp',
  });
  return <Animated.View style={{ transform: [{ translateY }] }}>{children}</Animated.View>;
}
