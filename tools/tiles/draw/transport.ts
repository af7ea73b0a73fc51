import type { Feature, Properties } from "../layers/feature";
import { type Paving, railColour, trackColour } from "./palettes";
import { atZoom, type ByZoom, type Sheet, strokeLines } from "./sheet";

/** Bottom to top. */
const ROAD_RANKS = [
  "footbridge",
  "driveway",
  "lane",
  "street",
  "slipRoad",
  "avenue",
  "arterial",
  "expressway",
] as const;
export type RoadRank = (typeof ROAD_RANKS)[number];

const ROADS: Record<RoadRank, { paving: Paving; widths: ByZoom }> = {
  footbridge: { paving: "street", widths: [0, 0, 0, 0, 0, 0, 0, 1.2] },
  driveway: { paving: "street", widths: [0, 0, 0, 0, 0, 0, 0, 1.5] },
  lane: { paving: "street", widths: [0, 0, 0, 0, 0, 0, 0, 2] },
  street: { paving: "street", widths: [0, 0, 0, 0, 0.6, 1.2, 2, 4] },
  slipRoad: { paving: "expressway", widths: [0, 0, 0, 0, 0.8, 1.3, 2.2, 3.6] },
  avenue: { paving: "main", widths: [0, 0, 0.5, 0.8, 1.3, 2.1, 3.2, 5.5] },
  arterial: { paving: "main", widths: [0, 0.5, 0.8, 1.3, 2.1, 2.7, 4, 6.5] },
  expressway: { paving: "expressway", widths: [0.6, 0.8, 1.2, 1.7, 2.2, 3, 4.4, 7] },
};

const RANK_OF_CLASS: Record<string, RoadRank> = {
  motorway: "expressway",
  trunk: "arterial",
  primary: "arterial",
  secondary: "avenue",
  tertiary: "avenue",
  minor: "street",
  service: "lane",
  pedestrian: "lane",
  pier: "lane",
};

const EDGE_WIDTH = 0.5;
/** An outline would swamp a narrower road. Expressways have one at any width. */
const NARROWEST_EDGED = 2.1;
const TRACK_WIDTHS: ByZoom = [0, 0, 0.7, 0.9, 1.1, 1.3, 1.5, 1.8];

/** Null for what the map leaves out: footpaths and tracks, and minor roads underground. */
export function roadRank({ class: roadClass, ramp, brunnel, service }: Properties): RoadRank | null {
  const rank = RANK_OF_CLASS[roadClass] ?? null;
  if (roadClass === "path") return brunnel === "bridge" ? "footbridge" : null;
  if (brunnel === "tunnel" && rank === "lane") return null;
  if (ramp) return rank === "expressway" ? "slipRoad" : "street";
  return service && rank === "lane" ? "driveway" : rank;
}

export function drawRoads(sheet: Sheet): void {
  const { palette, zoom } = sheet;
  const widthOf = (rank: RoadRank): number => atZoom(ROADS[rank].widths, zoom) * palette.roadScale;
  const roads = [...sheet.features("roads"), ...(widthOf("street") > 0 ? sheet.features("unmapped-roads") : [])];
  const tunnels: Feature[] = [];
  const groups = new Map(ROAD_RANKS.map((rank): [RoadRank, Feature[]] => [rank, []]));
  for (const road of roads) {
    const rank = roadRank(road.properties);
    if (!rank) continue;
    const isBuried = road.properties.brunnel === "tunnel" && ROADS[rank].paving === "expressway";
    if (!isBuried) groups.get(rank)?.push(road);
    else if (rank === "expressway") tunnels.push(road);
  }

  strokeLines(sheet, tunnels, palette.paving.tunnel, widthOf("expressway"));
  // Every outline goes down before any surface, so that roads join cleanly.
  for (const [rank, lines] of groups) {
    const edge = palette.edges[ROADS[rank].paving];
    const width = widthOf(rank);
    const isWideEnough = width >= NARROWEST_EDGED || rank === "expressway";
    if (edge && isWideEnough) strokeLines(sheet, lines, edge, width + 2 * Math.min(EDGE_WIDTH, width / 4));
  }
  for (const [rank, lines] of groups) strokeLines(sheet, lines, palette.paving[ROADS[rank].paving], widthOf(rank));
}

export function drawRail(sheet: Sheet): void {
  const { palette, zoom } = sheet;
  for (const line of sheet.features("rail")) {
    if (!line.properties.line_color) continue;
    const colour = trackColour(palette, railColour(palette, line.properties.line_color));
    strokeLines(sheet, [line], colour, atZoom(TRACK_WIDTHS, zoom));
  }
}
