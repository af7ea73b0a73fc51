import { Directory, File, Paths } from "expo-file-system";
import { tilePath } from "@/domain/map/tile";
import { EMPTY_PACK_ID } from "@/domain/map/tilePack";
import { clearCache, installPacks, PACKED_TILES } from "../../../../test/support/phonePacks";
import { createTileLibrary } from "../tileLibrary";

const launchAndOpen = (packs, onProgress = () => {}) => createTileLibrary(packs).open("night", onProgress);
const leftovers = () => new Directory(Paths.cache, "tiles/night").exists;

function expectEveryTile({ folderUri }) {
  const written = PACKED_TILES.map((tile) => new File(folderUri, tilePath(tile)).bytesSync());
  expect(written).toEqual(PACKED_TILES.map(({ image }) => image));
}

/** Makes each look at the clock find that a slice of work is over. */
function slowDisk() {
  let now = 0;
  jest.spyOn(Date, "now").mockImplementation(() => (now += 10));
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
  clearCache();
});

test("unpacks each tile to z/x/y, with rising progress", async () => {
  const fractions = [];
  const tiles = await launchAndOpen(installPacks(), (fraction) => fractions.push(fraction));

  expectEveryTile(tiles);
  expect(tiles).toMatchObject({ tileSize: 512, maxZoom: 16 });
  expect(fractions).toEqual([...fractions].sort((one, other) => one - other));
  expect(fractions.at(-1)).toBeGreaterThan(0.99);
});

test("lets timers run while it unpacks", async () => {
  slowDisk();
  let progress = 0;
  const opening = launchAndOpen(installPacks(), (fraction) => (progress = fraction));
  await new Promise((resolve) => setTimeout(resolve, 0));
  expect(progress).toBeLessThan(0.5);
  await opening;
});

test("does not unpack again at the next launch", async () => {
  const packs = installPacks();
  await launchAndOpen(packs);
  const onProgress = jest.fn();
  expectEveryTile(await launchAndOpen(packs, onProgress));
  expect(onProgress).not.toHaveBeenCalled();
});

test("two maps share one unpacking, and both see its progress", async () => {
  const library = createTileLibrary(installPacks());
  const write = jest.spyOn(File.prototype, "write");
  const watchers = [jest.fn(), jest.fn()];
  await Promise.all(watchers.map((watcher) => library.open("night", watcher)));

  expect(write).toHaveBeenCalledTimes(PACKED_TILES.length + 1);
  watchers.forEach((watcher) => expect(watcher).toHaveBeenCalledWith(0.5));
});

test("starts again after being killed halfway", async () => {
  const packs = installPacks();
  jest.useFakeTimers();
  slowDisk();
  let progress = 0;
  void launchAndOpen(packs, (fraction) => (progress = fraction));
  while (progress < 0.5) await jest.advanceTimersToNextTimerAsync();
  jest.clearAllTimers();
  jest.useRealTimers();
  expect(progress).toBeLessThan(0.9);

  expectEveryTile(await launchAndOpen(packs));
});

test("starts again when the system has cleared a tile", async () => {
  const packs = installPacks();
  const { folderUri } = await launchAndOpen(packs);
  new File(folderUri, tilePath(PACKED_TILES[7])).delete();
  expectEveryTile(await launchAndOpen(packs));
});

test("a new release's tiles replace the old", async () => {
  const old = await launchAndOpen(installPacks());
  expectEveryTile(await launchAndOpen(installPacks({ id: "second" })));
  expect(new Directory(old.folderUri).exists).toBe(false);
});

test("frees what it wrote when the disk fills, and can then be asked again", async () => {
  const library = createTileLibrary(installPacks());
  const write = jest.spyOn(File.prototype, "write");
  const fillDisk = () =>
    write.mockImplementation(() => {
      throw new Error("write failed: ENOSPC (No space left on device)");
    });

  await expect(library.open("night", (fraction) => fraction > 0.5 && fillDisk())).rejects.toThrow("ENOSPC");
  expect(leftovers()).toBe(false);

  write.mockRestore();
  expectEveryTile(await library.open("night", () => {}));
});

test("an empty pack has no tiles to open", async () => {
  expect(await launchAndOpen(installPacks({ id: EMPTY_PACK_ID }, []))).toBeNull();
});
