export function isSameJson(a: unknown, b: unknown): boolean {
  return JSON.stringify(a) === JSON.stringify(b);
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
