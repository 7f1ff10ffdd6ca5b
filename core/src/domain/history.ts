/** The replaced values of a setting, each with its last business date, in ascending order of date. */
export type History<Value> = readonly Readonly<{ lastDate: string; value: Value }>[];

/** Returns the value that applied on `date`, by binary search. */
export function getValueOnDate<Value>(
  history: History<Value>,
  currentValue: Value,
  date: string,
): Value {
  let value = currentValue;
  let startIndex = 0;
  let endIndex = history.length;
  while (startIndex < endIndex) {
    const index = (startIndex + endIndex) >>> 1;
    const entry = history[index];
    if (entry && date <= entry.lastDate) {
      value = entry.value;
      endIndex = index;
    } else startIndex = index + 1;
  }
  return value;
}

/**
 * Records that `value` applied until `lastDate`. If `history` already covers `lastDate`, `value`
 * was replaced on its first date and is not recorded.
 */
export function appendHistory<Value>(
  history: History<Value>,
  value: Value,
  lastDate: string,
): History<Value> {
  const lastEntry = history.at(-1);
  return lastEntry && lastDate <= lastEntry.lastDate ? history : [...history, { lastDate, value }];
}
