import type { SKRSContext2D } from "@napi-rs/canvas";
import type { Bounds } from "@/domain/geo";
import { AIRFIELDS } from "../atlas/nature";
import type { Island } from "../island";
import { noiseField } from "../plane/noise";
import { centreOf, pointsAt, toLatLon } from "../plane/point";
import { createSheet, fillAreas, NORTH_EAST, SOUTH_WEST, strokeLines, type Area } from "../plane/sheet";
import { ROAD_WIDTHS } from "../roads/road";
import { areasOf } from "../terrain";
import { isGreen } from "./blocks";

const METRES_PER_PIXEL = 30;

const COLOURS = {
  sea: "#1f4654",
  shallows: "#4c84801c",
  reservoir: "#27474a",
  scrub: "#4d6440",
  forest: "#26432a",
  grass: "#4c6f3c",
  airfield: "#728256",
  town: "#66705c",
  road: "#74767a",
  runway: "#b5b4ae",
};
const ROOFS = ["#d9d6cd", "#b9b7b2", "#b27a5e", "#c9c2b2", "#98a3ab"];
const ROOF_SIZE = 36;
const SHALLOWS_WIDTHS = [2000, 1400, 900, 500, 200];
const RUNWAY_WIDTH = 70;
const MOTTLING = { pixels: 14, land: 0.16, water: 0.02 };

const [southWest, northEast] = [toLatLon(SOUTH_WEST), toLatLon(NORTH_EAST)];
export const SATELLITE_BOUNDS: Bounds = {
  west: southWest.lon,
  south: southWest.lat,
  east: northEast.lon,
  north: northEast.lat,
};

/** The island as it might look from orbit, as a PNG. */
export function paintSatellite(island: Island): Promise<Buffer> {
  const sheet = createSheet(METRES_PER_PIXEL);
  const land = [...island.singapore, island.johor];

  sheet.fillStyle = COLOURS.sea;
  sheet.fillRect(0, 0, 2 * NORTH_EAST.x, 2 * NORTH_EAST.y);
  for (const width of SHALLOWS_WIDTHS) strokeLines(sheet, land.flat(), COLOURS.shallows, width);
  fillAreas(sheet, land, COLOURS.scrub);
  fillAreas(sheet, areasOf(island.blocks), COLOURS.town);
  fillAreas(sheet, areasOf([...island.parks, ...island.blocks.filter(isGreen)]), COLOURS.grass);
  fillAreas(sheet, [...island.forests, ...areasOf(island.reserves)], COLOURS.forest);
  fillAreas(sheet, areasOf(island.airfields), COLOURS.airfield);
  fillAreas(sheet, areasOf([...island.reservoirs, ...island.rivers]), COLOURS.reservoir);
  for (const road of island.roads) strokeLines(sheet, [road.path.points], COLOURS.road, ROAD_WIDTHS[road.class]);
  for (const { runways } of AIRFIELDS) strokeLines(sheet, runways.map(pointsAt), COLOURS.runway, RUNWAY_WIDTH);
  paintRoofs(sheet, island.buildings);
  mottle(sheet);
  return sheet.canvas.encode("png");
}

/** A building is about one pixel here, so its shape is not worth tracing. */
function paintRoofs(sheet: SKRSContext2D, buildings: readonly Area[]): void {
  ROOFS.forEach((colour, turn) => {
    sheet.fillStyle = colour;
    for (const [outline = []] of buildings.filter((_, index) => index % ROOFS.length === turn)) {
      const { x, y } = centreOf(outline);
      sheet.fillRect(x - ROOF_SIZE / 2, y - ROOF_SIZE / 2, ROOF_SIZE, ROOF_SIZE);
    }
  });
}

/** Flat colour reads as a drawing, so the ground is made lighter and darker in patches. */
function mottle(sheet: SKRSContext2D): void {
  const image = sheet.getImageData(0, 0, sheet.canvas.width, sheet.canvas.height);
  const { data, width, height } = image;
  const patches = noiseField("mottling", MOTTLING.pixels);
  for (let pixel = 0; pixel < width * height; pixel++) {
    const red = 4 * pixel;
    const isWater = (data[red + 2] ?? 0) > (data[red + 1] ?? 0);
    const light =
      1 + MOTTLING[isWater ? "water" : "land"] * patches({ x: pixel % width, y: Math.floor(pixel / width) });
    for (let channel = red; channel < red + 3; channel++) data[channel] = (data[channel] ?? 0) * light;
  }
  sheet.putImageData(image, 0, 0);
}
