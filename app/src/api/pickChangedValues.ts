/** Returns the entries of `values` that differ from `initialValues`, so that a save overwrites nothing else. */
export function pickChangedValues<Values extends object>(
  values: Values,
  initialValues: NoInfer<Values>,
): Partial<Values> {
  return Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== initialValues[name as keyof Values]),
  ) as Partial<Values>;
}
