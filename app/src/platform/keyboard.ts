import type { ComponentRef } from 'react';
import { AccessibilityInfo, type View, type ViewProps } from 'react-native';

/** A phone's system moves the focus and activates controls for a hardware keyboard. */
export const handleChoiceKeyDown: ViewProps['onKeyDown'] = undefined;

/** Moves a screen reader's focus, or a browser's, to `view`. In a browser the result restores it. */
export function moveFocusInto(view: ComponentRef<typeof View> | null): (() => void) | void {
  if (view) AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
