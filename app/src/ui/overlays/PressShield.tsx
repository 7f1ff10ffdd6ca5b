// The second press of a double tap would land on whatever the first one put in that place.
import { atom, useAtomValue } from 'jotai';
import { type GestureResponderEvent, StyleSheet, useWindowDimensions, View } from 'react-native';
import { store } from '../../state/store';

/** Leaves the center of an adjacent control uncovered. */
const SHIELD_SIZE = 56;
const SHIELD_DURATION_MS = 400;
/** A button that appears within this time of a press counts as its result. */
const MAX_RESULT_DELAY_MS = 1500;

type Press = Readonly<{ x: number; y: number; timeMs: number }>;

const shieldedPressAtom = atom<Press | null>(null);
let lastPress: Press | null = null;
let removalTimer: ReturnType<typeof setTimeout> | undefined;

/** Covers the position of the last press, if that was recent. */
export function showPressShield(): void {
  if (!lastPress || performance.now() - lastPress.timeMs > MAX_RESULT_DELAY_MS) return;
  store.set(shieldedPressAtom, lastPress);
  clearTimeout(removalTimer);
  removalTimer = setTimeout(() => store.set(shieldedPressAtom, null), SHIELD_DURATION_MS);
}

/** Returns the `onPress` of a `Pressable`. A press by a keyboard has no position, and shields nothing. */
export function createPressHandler(onPress: (() => unknown) | undefined, isRepeatable = false) {
  return (event: Partial<GestureResponderEvent>) => {
    const { pageX: x, pageY: y } = event.nativeEvent ?? {};
    lastPress = x && y && !isRepeatable ? { x, y, timeMs: performance.now() } : null;
    showPressShield();
    void onPress?.();
  };
}

function centerShield(center: number, windowSize: number): number {
  return Math.max(0, Math.min(center - SHIELD_SIZE / 2, windowSize - SHIELD_SIZE));
}

/** An invisible square over everything, which takes the presses at the position of the last one. */
export function PressShield() {
  const press = useAtomValue(shieldedPressAtom);
  const { width, height } = useWindowDimensions();
  if (!press) return null;
  const position = { left: centerShield(press.x, width), top: centerShield(press.y, height) };
  return <View collapsable={false} style={[styles.shield, position]} />;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: SHIELD_SIZE,
    height: SHIELD_SIZE,
    cursor: 'pointer',
    userSelect: 'none',
  },
});
