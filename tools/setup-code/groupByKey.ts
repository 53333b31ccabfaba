/** `Map.groupBy`, which Node 20 lacks, without the items whose key is empty. */
export function groupByKey<Item>(
  items: Iterable<Item>,
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  groups.delete('');
  return groups;
}
