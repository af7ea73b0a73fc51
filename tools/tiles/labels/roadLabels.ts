import { groupBy } from "@/domain/collections";
import { atZoom, type ByZoom } from "../draw/sheet";
import { roadRank, type RoadRank } from "../draw/transport";
import { type Path, pointsPerMetre, resample, scalePoint } from "../geometry";
import type { Properties } from "../layers/feature";
import type { Layers } from "../layers/layers";
import { joinPaths } from "./joinPaths";
import type { Label } from "./label";
import type { Lettering } from "./lettering";
import { shortRoadName } from "./names";
import { pathLabels } from "./pathLabel";
import { symbolLabel } from "./pointLabel";
import { badge, LETTERED_BADGE_HEIGHT } from "./symbols";

interface RoadNames {
  ranks: RoadRank[];
  sizes: ByZoom;
}

export const EXPRESSWAY_NAMES: RoadNames = { ranks: ["expressway"], sizes: [0, 0, 0, 0, 0, 0, 10, 10.5] };
export const MAIN_ROAD_NAMES: RoadNames = { ranks: ["arterial", "avenue"], sizes: [0, 0, 0, 0, 0, 9.5, 10, 10.5] };
export const STREET_NAMES: RoadNames = { ranks: ["street"], sizes: [0, 0, 0, 0, 0, 0, 0, 9.5] };

const JOIN_GAP = 8 * pointsPerMetre(0);
const SHIELDS_FROM_ZOOM = 12;
const SHIELD_SPACING = 300;
const SHIELD_TRY_EVERY = 20;
/** Such as PIE. */
const EXPRESSWAY_INITIALS = /^[A-Z]{3}$/;

export function* roadNameLabels({ ranks, sizes }: RoadNames, layers: Layers, zoom: number): Generator<Label> {
  const lettering: Lettering = { face: "medium", size: atZoom(sizes, zoom), ink: "road" };
  if (lettering.size === 0) return;
  for (const { name, path } of wholeRoads(layers, ranks, zoom, (road) => shortRoadName(road.name))) {
    yield* pathLabels(name, path, lettering);
  }
}

export function shieldLabels(layers: Layers, zoom: number): Label[] {
  if (zoom < SHIELDS_FROM_ZOOM) return [];
  const roads = wholeRoads(layers, ["expressway"], zoom, ({ ref }) => (EXPRESSWAY_INITIALS.test(ref) ? ref : ""));
  return roads.flatMap(({ name, path }) => {
    const shield = badge([{ text: name, colour: (palette) => palette.ink.shield }], LETTERED_BADGE_HEIGHT);
    return resample(path, SHIELD_TRY_EVERY)
      .slice(1)
      .map((anchor) => ({ ...symbolLabel(name, anchor, shield), spacing: SHIELD_SPACING }));
  });
}

/** The layer cuts a road at every bridge and junction; this puts together the pieces above ground that share a name. */
function wholeRoads(
  layers: Layers,
  ranks: readonly RoadRank[],
  zoom: number,
  nameOf: (road: Properties) => string,
): { name: string; path: Path }[] {
  const pieces = layers("roads").all.filter(({ properties }) => {
    const rank = roadRank(properties);
    return rank && ranks.includes(rank) && !properties.ramp && properties.brunnel !== "tunnel";
  });
  return [...groupBy(pieces, ({ properties }) => nameOf(properties))]
    .filter(([name]) => name)
    .flatMap(([name, road]) =>
      joinPaths(
        road.flatMap(({ paths }) => paths),
        JOIN_GAP,
      ).map((path) => ({ name, path })),
    )
    .sort((one, other) => other.path.length - one.path.length)
    .map(({ name, path }) => ({ name, path: path.map((point) => scalePoint(point, 2 ** zoom)) }));
}
