/** Adds each row to its group in `groups`, and returns `groups`. */
export function groupRows<Row, Key>(
  rows: readonly Row[],
  getKey: (row: Row) => Key,
  groups = new Map<Key, Row[]>(),
): Map<Key, Row[]> {
  rows.forEach(row => {
    const key = getKey(row);
    const group = groups.get(key);
    if (group) {
      group.push(row);
    } else {
      groups.set(key, [row]);
    }
  });
  return groups;
}
