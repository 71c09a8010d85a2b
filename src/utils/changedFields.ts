/** The fields of `after` whose values differ from those in `before`. */
export function changedFields<Values extends object>(
  before: Record<keyof Values, unknown>,
  after: Values,
): Partial<Values> {
  const changed = Object.entries(after).filter(
    ([key, value]) => JSON.stringify(value) !== JSON.stringify(before[key as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}
