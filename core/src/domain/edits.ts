function sortKeys(_key: string, value: unknown): unknown {
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  return Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)));
}

/** Ignores the order of keys, which a `jsonb` column does not keep. */
export function isSameJson(a: unknown, b: unknown): boolean {
  return JSON.stringify(a, sortKeys) === JSON.stringify(b, sortKeys);
}

/** Returns the fields of `editedBody` that differ from `seenBody`, and their seen values as `expected`. */
export function buildEditBody<Body extends object>(seenBody: Body, editedBody: Body) {
  const getSeenValue = (field: string) => seenBody[field as keyof Body] ?? null;
  const changes = Object.entries(editedBody).filter(
    ([field, value]) => value !== undefined && !isSameJson(value, getSeenValue(field)),
  );
  return {
    ...(Object.fromEntries(changes) as Partial<Body>),
    expected: Object.fromEntries(changes.map(([field]) => [field, getSeenValue(field)])),
  };
}
