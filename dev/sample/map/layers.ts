import type { Feature } from "geojson";
import { ISLANDS } from "../atlas/coast";
import { AIRFIELDS, RESERVOIRS, type Water } from "../atlas/nature";
import { RAIL_LINES, STATIONS, type Station } from "../atlas/rail";
import { SIGHT_RANKS, type Sight } from "../atlas/sights";
import { TOWNS } from "../atlas/towns";
import type { Island } from "../island";
import { itemAt } from "../lists";
import { landWithin } from "../outlines";
import { areaFeature, lineFeature, pointFeature } from "../plane/features";
import { curveThrough, pathThrough, poseOn } from "../plane/path";
import { centreOf, pointsAt, shifted, type Point } from "../plane/point";
import { areasOf, type NamedArea } from "../terrain";
import { isGreen } from "./blocks";
import { slipRoads } from "./slipRoads";

const RAIL_NETWORK = "singapore-mrt";
const WOOD = { class: "wood", subclass: "forest" };
const GRASS = { class: "grass", subclass: "park" };
const TAXIWAY_OFFSET = 170;
const TAXIWAY_EXITS = [0, 0.25, 0.5, 0.75, 1];

/** The features of each file in a source folder's `map/`. */
export function mapLayers(island: Island): Record<string, Feature[]> {
  const { singapore, johor, reservoirs, rivers, reserves, forests, parks, airfields, roads, blocks } = island;
  const parkSights = parks.map(({ name, area }): Sight => ({ ...centreOf(area.flat()), name, class: "park" }));
  return {
    land: [...singapore.map((area) => areaFeature(area, { country: "SG" })), areaFeature(johor, { country: "MY" })],
    water: [
      ...reservoirs.map(({ area }) => areaFeature(area, { class: "lake" })),
      ...rivers.map(({ area }) => areaFeature(area, { class: "river" })),
    ],
    waterways: rivers.map(({ name, line }) => lineFeature(line, { class: "river", name })),
    landcover: [
      ...[...forests, ...areasOf(reserves)].map((area) => areaFeature(area, WOOD)),
      ...parks.map(({ area }) => areaFeature(area, GRASS)),
      ...blocks.filter(isGreen).map(({ area, use }) => areaFeature(area, use === "wood" ? WOOD : GRASS)),
    ],
    landuse: blocks.filter((block) => !isGreen(block)).map(({ area, use }) => areaFeature(area, { class: use })),
    "nature-reserves": reserves.map(({ name, area }) => areaFeature(area, { class: "nature_reserve", name })),
    aeroways: [
      ...airfields.map(({ area }) => areaFeature(area, { class: "aerodrome" })),
      ...AIRFIELDS.flatMap(({ runways }) => runways.map(pointsAt)).flatMap(runwayFeatures),
    ],
    roads: [
      ...roads.map(({ path, ...properties }) => lineFeature(path.points, properties)),
      ...slipRoads(roads).map((line) => lineFeature(line, { class: "motorway", ramp: 1 })),
    ],
    buildings: island.buildings.map((area) => areaFeature(area, {})),
    rail: [
      ...RAIL_LINES.map(({ name, lineColour, stations }) =>
        lineFeature(curveThrough(stations), { name, line_color: lineColour, network: RAIL_NETWORK }),
      ),
      ...STATIONS.map(stationFeature),
    ],
    places: [
      ...TOWNS.map((town) => pointFeature(town, { class: town.operator ? "town" : "suburb", name: town.name })),
      ...Object.entries(ISLANDS).map(([name, coast]) => placeFeature({ name, area: landWithin(coast) }, "island")),
      ...RESERVOIRS.map(waterFeature),
      ...airfields.map((airfield) => placeFeature(airfield, "airport")),
    ],
    pois: [...island.sights, ...parkSights].map((sight) =>
      pointFeature(sight, {
        class: sight.class,
        subclass: sight.class,
        name: sight.name,
        rank: SIGHT_RANKS[sight.class],
      }),
    ),
  };
}

function placeFeature({ name, area }: NamedArea, placeClass: string): Feature {
  return pointFeature(centreOf(area.flat()), { class: placeClass, name });
}

/** Halfway along its main arm, since the centre of a winding shape may be on land. */
function waterFeature({ name, arms }: Water): Feature {
  const arm = pathThrough(pointsAt(itemAt(arms, 0)));
  return pointFeature(poseOn(arm, arm.length / 2), { class: "water", name });
}

/** A runway, the taxiway beside it and the exits between them. */
function runwayFeatures(ends: Point[]): Feature[] {
  const runway = pathThrough(ends);
  const exits = TAXIWAY_EXITS.map((share) => poseOn(runway, share * runway.length));
  const beside = exits.map((exit) => shifted(exit, 0, -TAXIWAY_OFFSET));
  const taxiways = [beside, ...exits.map((exit) => [exit, shifted(exit, 0, -TAXIWAY_OFFSET)])];
  return [lineFeature(ends, { class: "runway" }), ...taxiways.map((line) => lineFeature(line, { class: "taxiway" }))];
}

function stationFeature(station: Station): Feature {
  const calls = RAIL_LINES.flatMap((line) => {
    const number = line.stations.findIndex(({ name }) => name === station.name) + 1;
    return number > 0 ? { code: line.code + number, colour: line.stationColour } : [];
  });
  return pointFeature(station, {
    name: station.name,
    station_codes: calls.map(({ code }) => code).join("-"),
    station_colors: calls.map(({ colour }) => colour).join("-"),
    network: RAIL_NETWORK,
  });
}
