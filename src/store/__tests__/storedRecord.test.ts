import { putFavourite } from "@/domain/favourites/changes";
import { FAVOURITES_FORMAT } from "@/domain/storage/formats";
import { memoryStorage } from "../../../test/support/memoryStorage";
import { aFavourite } from "../../../test/support/records";
import { openRecord } from "../storedRecord";

const { key } = FAVOURITES_FORMAT;
const damaged = JSON.stringify({ version: 1, data: [aFavourite(), { label: "Half written" }] });
const add = (label: string) => putFavourite(aFavourite({ label, manualOrder: 99 }));

test("sets a damaged record aside before repairing it, and reports it once", async () => {
  const storage = memoryStorage({ [key]: damaged });
  expect(await openRecord(storage, FAVOURITES_FORMAT)).toMatchObject({ opened: [aFavourite()], condition: "repaired" });
  expect(storage.setItem).toHaveBeenNthCalledWith(1, expect.stringContaining(`${key}.damaged.`), damaged);
  expect(await openRecord(storage, FAVOURITES_FORMAT)).toMatchObject({ opened: [aFavourite()], condition: "whole" });
});

test.each([
  ["it cannot be read", damaged, (storage) => storage.getItem.mockRejectedValueOnce(new Error("I/O"))],
  ["its damage cannot be set aside", damaged, (storage) => storage.setItem.mockRejectedValueOnce(new Error("Full"))],
  ["a later release wrote it", JSON.stringify({ version: 2, data: {} }), () => {}],
])("never writes over a record when %s", async (_, text, breakStorage) => {
  const storage = memoryStorage({ [key]: text });
  breakStorage(storage);
  const record = await openRecord(storage, FAVOURITES_FORMAT);
  await expect(record.update(add("Gym"))).rejects.toThrow("not written over");
  expect(storage.items[key]).toBe(text);
});

test("applies overlapping changes in turn, past one that fails", async () => {
  const storage = memoryStorage();
  const record = await openRecord(storage, FAVOURITES_FORMAT);
  storage.setItem.mockRejectedValueOnce(new Error("Full"));
  await Promise.allSettled(["Lost", "Work", "Gym"].map((label) => record.update(add(label))));
  const { opened } = await openRecord(storage, FAVOURITES_FORMAT);
  expect(opened.map((favourite) => favourite.label)).toEqual(["Work", "Gym"]);
});
