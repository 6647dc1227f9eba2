/** Groups `items` by key. Groups, and the items in each, keep their first-seen order. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Returns `items` with each of `updates` replacing the item of the same id, or added. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[],
  updates: readonly Item[],
): Item[] {
  const updatedIds = new Set(updates.map((update) => update.id));
  return [...items.filter((item) => !updatedIds.has(item.id)), ...updates];
}

export function removeById<Item extends { id: string }>(
  items: readonly Item[],
  id: string,
): Item[] {
  return items.filter((item) => item.id !== id);
}
