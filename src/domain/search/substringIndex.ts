/** Returns the items whose text contains `substring`, in their original order. `substring` must not contain "\n". */
export type FindBySubstring<Item> = (substring: string) => Item[];

/**
 * Joins every item's text into one string of fixed-width records. One native `indexOf` scan of that string is
 * several times faster without a JIT than a callback for each item.
 */
export function buildSubstringIndex<Item>(
  items: readonly Item[],
  getText: (item: Item) => string,
): FindBySubstring<Item> {
  const texts = items.map(getText);
  const recordWidth = 1 + texts.reduce((maxLength, text) => Math.max(maxLength, text.length), 0);
  const records = texts.map((text) => text.padEnd(recordWidth, "\n")).join("");

  return (substring) => {
    const matches: Item[] = [];
    for (let startIndex = 0; startIndex < items.length;) {
      const matchIndex = Math.floor(records.indexOf(substring, startIndex * recordWidth) / recordWidth);
      const item = items[matchIndex];
      if (item === undefined) break;
      matches.push(item);
      startIndex = matchIndex + 1;
    }
    return matches;
  };
}
