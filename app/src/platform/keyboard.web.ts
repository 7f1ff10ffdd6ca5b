import type * as Native from './keyboard';

const INDEX_STEP_BY_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowUp: -1,
  ArrowRight: 1,
  ArrowDown: 1,
};

function listGroupMembers(control: HTMLElement): HTMLElement[] {
  const group = control.closest('[role=radiogroup], [role=tablist]');
  const selector = ':is([role=radio], [role=tab]):not([aria-disabled=true])';
  return [...(group?.querySelectorAll<HTMLElement>(selector) ?? [])];
}

/**
 * Adds the keys that react-native-web omits on a radio, checkbox or tab: Space activates it, arrows
 * move within its group, and Tab leaves the group. Arrows do not select, because a selection can
 * close a sheet or advance the questionnaire.
 */
export const handleChoiceKeyDown: typeof Native.handleChoiceKeyDown = (event) => {
  const { key, repeat, shiftKey, altKey, ctrlKey, metaKey } = event.nativeEvent;
  if (altKey || ctrlKey || metaKey) return;
  const control = event.currentTarget as unknown as HTMLElement;
  const members = listGroupMembers(control);
  const indexStep = INDEX_STEP_BY_KEY[key];

  if (key === ' ') {
    event.preventDefault();
    if (!repeat) control.click();
  } else if (key === 'Tab') {
    // The browser's default action then continues from the group's edge.
    members.at(shiftKey ? 0 : -1)?.focus({ preventScroll: true });
  } else if (indexStep && members.length > 0) {
    event.preventDefault();
    members.at((members.indexOf(control) + indexStep) % members.length)?.focus();
  }
};

export const moveFocusInto: typeof Native.moveFocusInto = (view) => {
  const element = view as unknown as HTMLElement | null;
  const opener = document.activeElement as HTMLElement | null;
  if (!element?.contains(opener)) element?.focus({ preventScroll: true });
  return () => {
    if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
  };
};
