import { TILE_POINTS } from "@/domain/map/mercator";
import type { Sheet } from "../draw/sheet";
import { type Box, boxCentredOn } from "../geometry";
import type { Layers } from "../layers/layers";
import { type SpatialIndex, spatialIndex } from "../spatialIndex";
import { chooseLabels } from "./chooseLabels";
import type { Label } from "./label";
import { landmarkLabels, MAJOR_LANDMARKS, MINOR_LANDMARKS } from "./landmarkLabels";
import { districtLabels, regionLabels, townLabels } from "./placeLabels";
import { EXPRESSWAY_NAMES, MAIN_ROAD_NAMES, roadNameLabels, shieldLabels, STREET_NAMES } from "./roadLabels";
import { stationLabels } from "./stationLabels";

export type LabelLayout = SpatialIndex<{ box: Box; label: Label }>;

/** From here in, riders steer by stations more than by towns. */
const STATIONS_FIRST_FROM_ZOOM = 13;
/** In points: how far a halo can stray from its label's boxes. */
const HALO_BLEED = 4;

/** Lays out the whole map at one zoom, so that a label which crosses a tile's edge is the same on both sides. */
export function layOutLabels(layers: Layers, zoom: number): LabelLayout {
  const towns = townLabels(layers, zoom);
  const stations = stationLabels(layers, zoom);
  const labels = chooseLabels([
    regionLabels(zoom),
    ...(zoom >= STATIONS_FIRST_FROM_ZOOM ? [stations, towns] : [towns, stations]),
    landmarkLabels(MAJOR_LANDMARKS, layers, zoom),
    shieldLabels(layers, zoom),
    roadNameLabels(MAIN_ROAD_NAMES, layers, zoom),
    districtLabels(layers, zoom),
    roadNameLabels(EXPRESSWAY_NAMES, layers, zoom),
    roadNameLabels(STREET_NAMES, layers, zoom),
    landmarkLabels(MINOR_LANDMARKS, layers, zoom),
  ]);
  return spatialIndex(labels.flatMap((label) => label.boxes.map((box) => ({ box, label }))));
}

export function drawLabels(sheet: Sheet, layout: LabelLayout): void {
  const { context, origin } = sheet;
  const side = TILE_POINTS + 2 * HALO_BLEED;
  const tile = boxCentredOn({ x: origin.x + TILE_POINTS / 2, y: origin.y + TILE_POINTS / 2 }, side, side);
  for (const label of new Set(layout.within(tile).map((part) => part.label))) {
    context.save();
    context.translate(onPixel(label.anchor.x - origin.x), onPixel(label.anchor.y - origin.y));
    label.draw(sheet);
    context.restore();
  }
}

function onPixel(points: number): number {
  return Math.round(points * 2) / 2;
}
