import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import sharp from "sharp";
import { CITY_CENTRE } from "@/domain/geo";
import { MAP_STYLES } from "@/domain/map/mapStyle";
import { tileAt, tilePath } from "@/domain/map/tile";
import { EMPTY_PACK_ID, packInMemory, readTilePack } from "@/domain/map/tilePack";
import { scratchFolder } from "../../../test/support/tinyIsland";
import { colourAt } from "../colourAt";
import { packCoverage } from "../coverage";
import { writePhonePacks } from "../phonePacks";

const SEA = "#6699CC";
const CITY = "#FFCC99";

const source = { path: scratchFolder(), isSample: false };
const output = scratchFolder();
const emptyOutput = scratchFolder();
const readPack = (folder, name) => readTilePack(packInMemory(readFileSync(path.join(folder, `${name}.pack`))));

async function saveOneMapTile(address, background) {
  const file = path.join(source.path, "map/onemap/default", `${tilePath(address)}.png`);
  mkdirSync(path.dirname(file), { recursive: true });
  await sharp({ create: { width: 256, height: 256, channels: 3, background } }).toFile(file);
}

beforeAll(async () => {
  jest.spyOn(process.stderr, "write").mockReturnValue(true);
  await saveOneMapTile(tileAt({ lat: 1.28, lon: 103.93 }, 11), SEA);
  await saveOneMapTile(tileAt(CITY_CENTRE, 11), CITY);
  writeFileSync(path.join(source.path, "map/onemap/logo.png"), "logo");
  await writePhonePacks(null, "overview", output);
  await writePhonePacks(source, "overview", output);
  jest.restoreAllMocks();
});

test("with no source, every pack is empty", async () => {
  await writePhonePacks(null, "overview", emptyOutput);
  for (const style of MAP_STYLES)
    expect(readPack(emptyOutput, style)).toMatchObject({ header: { id: EMPTY_PACK_ID }, tiles: [] });
});

test("OneMap's tiles replace an empty pack, with their size, credit and logo", () => {
  const { header, tiles } = readPack(output, "default");
  expect(header).toMatchObject({
    tileSize: 256,
    maxZoom: 13,
    credit: { text: expect.stringContaining("OneMap"), logoUri: expect.stringContaining("data:image/png") },
  });
  expect(tiles.map(tilePath)).toEqual(packCoverage([], "overview").map(tilePath));
  expect(readPack(output, "default-header")).toEqual({ header, tiles: [] });
});

test("tiles that OneMap lacks come from their children, their parent or the sea", async () => {
  const { tiles } = readPack(output, "default");
  const packedTile = (address) => tiles.find((tile) => tilePath(tile) === tilePath(address)).readImage();
  const packedColour = (place, zoom) => colourAt(packedTile(tileAt(place, zoom)), place, zoom);
  expect(await packedColour({ lat: 1.32, lon: 103.8 }, 9)).toBe(CITY);
  expect(await packedColour(CITY_CENTRE, 13)).toBe(CITY);
  expect(await packedColour({ lat: 1.2, lon: 104.09 }, 13)).toBe(SEA);
});

test("a style that the source has no map for stays empty", () => {
  expect(readPack(output, "night").header.id).toBe(EMPTY_PACK_ID);
});

test("neither an overview nor an empty pack replaces one that has tiles", async () => {
  const file = path.join(output, "default.pack");
  const marked = Buffer.concat([readFileSync(file), Buffer.from("kept")]);
  writeFileSync(file, marked);
  await writePhonePacks(source, "overview", output);
  await writePhonePacks(null, "overview", output);
  expect(readFileSync(file).equals(marked)).toBe(true);
});
