import { PagingError, readAllPages } from "../paging";

const numbers = (length: number, from = 0) => Array.from({ length }, (_, index) => from + index);

it.each([
  [501, 500],
  [500, 500],
  [501, 50],
  [0, 500],
])("loads every row of %i, served %i a page", async (length, pageSize) => {
  const rows = numbers(length);
  expect(await readAllPages(async (skip) => rows.slice(skip, skip + pageSize))).toEqual(rows);
});

it("stops at once when a page repeats", async () => {
  const getPage = jest.fn(async () => numbers(500));
  await expect(readAllPages(getPage)).rejects.toThrow(PagingError);
  expect(getPage).toHaveBeenCalledTimes(2);
});

it("gives up on a list that never ends", async () => {
  await expect(readAllPages(async (skip) => numbers(50_000, skip))).rejects.toThrow(PagingError);
});

it("gives no part of a list when a page fails", async () => {
  const getPage = async (skip: number) => (skip < 1000 ? numbers(500, skip) : Promise.reject(new Error("quota")));
  await expect(readAllPages(getPage)).rejects.toThrow("quota");
});
