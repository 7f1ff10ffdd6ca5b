import { useLayoutEffect, useState } from 'react';

/**
 * In a phone's sheet `value` arrives one commit after the change. In that commit `TextInput` and
 * `Switch` would write the old value to the native control, which moves the caret or flips the
 * switch back. The returned value is the changed one until then.
 */
export function useImmediateValue<Value>(value: Value, onChange: (value: Value) => unknown) {
  const [changedValue, setChangedValue] = useState<Value>();
  // oxlint-disable-next-line react/set-state-in-effect -- It must join the commit that delivers `value`.
  useLayoutEffect(() => setChangedValue(undefined), [changedValue]);

  function changeValue(newValue: Value) {
    setChangedValue(newValue);
    onChange(newValue);
  }
  return [changedValue ?? value, changeValue] as const;
}
