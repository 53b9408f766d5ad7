/**
 * Returns `record` with `changes` applied. `Partial` admits undefined values; they are skipped,
 * because JSON omits them and the stored record would then fail its schema.
 */
export function applyChanges<Fields extends object>(
  record: Fields,
  changes: Partial<NoInfer<Fields>>,
): Fields {
  const definedChanges = Object.entries(changes).filter(([, value]) => value !== undefined);
  return { ...record, ...Object.fromEntries(definedChanges) };
}
