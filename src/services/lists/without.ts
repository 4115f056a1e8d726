/** A record less some keys. lodash's `omit` would load over a hundred modules at launch. */
export function without<Value>(
  record: Record<string, Value>,
  keys: readonly (string | null | undefined)[]
): Record<string, Value> {
  return Object.fromEntries(
    Object.entries(record).filter(([key]) => !keys.includes(key))
  );
}
