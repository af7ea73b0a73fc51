import { FAMOUS_SIGHTS, type Sight } from "./atlas/sights";
import { placeStops } from "./bus/placeStops";
import { runServices, type SampleService } from "./bus/runServices";
import { blocksBetween, isGreen, type Block } from "./map/blocks";
import { raiseBuildings } from "./map/buildings";
import { maskOf, type Area } from "./plane/sheet";
import { stretchesOf } from "./roads/graph";
import { layRoads } from "./roads/layRoads";
import type { Road } from "./roads/road";
import { areasOf, shapeTerrain, type Terrain } from "./terrain";

export interface Island extends Terrain {
  roads: Road[];
  blocks: Block[];
  buildings: Area[];
  sights: Sight[];
  services: SampleService[];
}

/** The whole sample, each part built on the last. It is the same every time. */
export function buildIsland(): Island {
  const terrain = shapeTerrain();
  const roads = layRoads(terrain.isOpen);
  const stops = placeStops(stretchesOf(roads.filter((road) => road.class !== "minor")), terrain.isDry);
  const sights = [...FAMOUS_SIGHTS, ...stops.sights];
  const blocks = blocksBetween(roads, sights, terrain.isOpen);
  const isInGreenBlock = maskOf(areasOf(blocks.filter(isGreen)), []);
  return {
    ...terrain,
    roads,
    blocks,
    buildings: raiseBuildings(roads, (point) => terrain.isOpen(point) && !isInGreenBlock(point)),
    sights,
    services: runServices(stops, maskOf([terrain.johor], [])),
  };
}
