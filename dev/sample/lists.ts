/** The item at an index that is known to exist. A negative index counts from the end. */
export function itemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index);
  if (item === undefined) throw new RangeError(`A list of ${items.length} has no item ${index}.`);
  return item;
}

/** Each item with the one after it. */
export function pairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [itemAt(items, index), item]);
}

/** 0, then the total after each amount. */
export function runningTotals(amounts: readonly number[]): number[] {
  let total = 0;
  return [0, ...amounts.map((amount) => (total += amount))];
}

/** The first item with the lowest score. */
export function leastBy<Item>(items: readonly Item[], score: (item: Item) => number): Item {
  let least = itemAt(items, 0);
  let lowest = Infinity;
  for (const item of items) {
    const value = score(item);
    if (value < lowest) [least, lowest] = [item, value];
  }
  return least;
}

export function addTo<Key, Item>(groups: Map<Key, Item[]>, key: Key, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
