import sharp from "sharp";
import { MAP_STYLES } from "@/domain/map/mapStyle";
import { tileAt } from "@/domain/map/tile";
import { TINY_ISLAND_SPOTS as SPOTS, tinyIsland } from "../../../test/support/tinyIsland";
import { colourAt } from "../colourAt";
import { drawnTiles } from "../draw/drawnTiles";
import { PALETTES } from "../draw/palettes";

const makeTile = drawnTiles(tinyIsland());
const drawnColour = async (style, place, zoom) => colourAt(await makeTile(style, tileAt(place, zoom)), place, zoom);

test.each(MAP_STYLES)("%s tiles are 512 px, in a format that both phones' maps read", async (style) => {
  const { format, width, height } = await sharp(await makeTile(style, tileAt(SPOTS.road, 15))).metadata();
  expect([format, width, height]).toEqual([style === "satellite" ? "jpeg" : "png", 512, 512]);
});

describe.each(["default", "night", "grey"])("the %s style", (style) => {
  const { ground, paving } = PALETTES[style];

  test.each([
    ["land", ground.land],
    ["wood", ground.wood],
    ["lake", ground.water],
    ["woodDrawnOverSea", ground.water],
    ["road", paving.main],
    ["unmappedRoad", paving.main],
  ])("gives %s its exact colour", async (spot, colour) => {
    expect(await drawnColour(style, SPOTS[spot], 16)).toBe(colour);
  });
});

test("Malaysia carries on where the source ends", async () => {
  expect(await drawnColour("default", { lat: 2, lon: 103.5 }, 9)).toBe(PALETTES.default.ground.land);
});
