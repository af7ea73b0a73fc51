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
