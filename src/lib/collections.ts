/** Appends to the list under a key, starting the list if need be. */
export function addTo<K, V>(lists: Map<K, V[]>, key: K, value: V): void {
  const list = lists.get(key);
  if (list) list.push(value);
  else lists.set(key, [value]);
}

export function groupBy<K, V>(
  items: readonly V[],
  keyOf: (item: V) => K
): Map<K, V[]> {
  const groups = new Map<K, V[]>();
  for (const item of items) addTo(groups, keyOf(item), item);
  return groups;
}

/** A copy with one item moved to another position. */
export function moveItem<T>(
  items: readonly T[],
  from: number,
  to: number
): T[] {
  const moved = [...items];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

/** A copy with the item of that id changed. The others keep their identity. */
export function updateById<T extends { id: string }>(
  items: readonly T[],
  id: string,
  update: (item: T) => T
): T[] {
  return items.map(item => (item.id === id ? update(item) : item));
}

export function insertAt<T>(items: readonly T[], index: number, item: T): T[] {
  return [...items.slice(0, index), item, ...items.slice(index)];
}

/** `Object.entries` that keeps the type of the keys. */
export function entriesOf<K extends string, V>(
  record: Partial<Record<K, V>>
): [K, V][] {
  return Object.entries(record) as [K, V][];
}

/** Works something out once for each object, which must never be mutated. */
export function cachedPerObject<T extends object, R>(
  compute: (object: T) => R
): (object: T) => R {
  const results = new WeakMap<T, R>();
  return object => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object) as R;
  };
}
