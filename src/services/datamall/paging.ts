/** Ten times LTA's longest list, BusRoutes. */
const MAX_ROWS = 300_000;

export class PagingError extends Error {
  override name = "PagingError";
}

/**
 * Every row of a DataMall list, given a way to get the page at a `$skip`. Pages carry no total and LTA may change
 * their size, so only an empty page ends the list. A server that ignores `$skip` or never ends gets a `PagingError`.
 */
export async function readAllPages<Row>(getPage: (skip: number) => Promise<readonly Row[]>): Promise<Row[]> {
  let rows: Row[] = [];
  const pagesSeen = new Set<string>();
  while (rows.length <= MAX_ROWS) {
    const page = await getPage(rows.length);
    if (page.length === 0) return rows;

    const content = JSON.stringify(page);
    if (pagesSeen.has(content)) throw new PagingError(`The list repeated an earlier page at row ${rows.length}.`);
    pagesSeen.add(content);
    rows = rows.concat(page);
  }
  throw new PagingError(`The list ran past ${MAX_ROWS} rows.`);
}
