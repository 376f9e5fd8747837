export function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  transform: (value: Value) => Result,
): Record<Key, Result> {
  const entries = Object.entries<Value>(record).map(([key, value]) => [key, transform(value)]);
  return Object.fromEntries(entries);
}
