import Flatbush from "flatbush";
import { type LatLon, pointBetween } from "@/domain/geo";
import { flatMetres, METRES_PER_DEGREE, passesWithin, type Segment, segmentsAlong } from "./segment";

/** A short stretch of road, taken one way. */
export interface Edge extends Segment {
  /** Whether any line runs this way along it. If none does, it is probably a one-way road taken backwards. */
  isDriven: boolean;
  /** The edges that some line goes on to, and so the turns that a bus is known to make. */
  onward: Edge[];
}

/** The roads that buses use, as all the routes' lines together reveal them. */
export interface RoadGraph {
  /** The edges, both ways, under each route's own line. */
  edgesByRoute: ReadonlyMap<string, ReadonlySet<Edge>>;
  edgesNear(point: LatLon, metres: number): Edge[];
}

interface Vertex extends LatLon {
  leaving: Edge[];
}

/** Short edges give each stop one of its own, and let lines that share a road but no points meet. */
const LONGEST_EDGE_METRES = 50;

/** Points that agree to five places, about a metre, are one. */
const SNAP = 1e5;

export function buildRoadGraph(lines: ReadonlyMap<string, readonly (readonly LatLon[])[]>): RoadGraph {
  const vertices = new Map<number, Vertex>();
  const edges: Edge[] = [];

  function vertexAt({ lat, lon }: LatLon): Vertex {
    const key = Math.round(lat * SNAP) * 360 * SNAP + Math.round(lon * SNAP);
    let vertex = vertices.get(key);
    if (!vertex) vertices.set(key, (vertex = { lat, lon, leaving: [] }));
    return vertex;
  }

  function edgeBetween(from: Vertex, to: Vertex): Edge {
    const known = from.leaving.find((edge) => edge.to === to);
    if (known) return known;
    const edge: Edge = { from, to, isDriven: false, onward: [] };
    from.leaving.push(edge);
    edges.push(edge);
    return edge;
  }

  function addChain(chain: readonly Vertex[], isDriven: boolean, own: Set<Edge>): void {
    let previous: Edge | undefined;
    chain.forEach((to, index) => {
      const from = chain[index - 1];
      if (!from || from === to) return;
      const edge = edgeBetween(from, to);
      edge.isDriven ||= isDriven;
      if (previous && !previous.onward.includes(edge)) previous.onward.push(edge);
      own.add(edge);
      previous = edge;
    });
  }

  const edgesByRoute = new Map<string, Set<Edge>>();
  for (const [key, parts] of lines) {
    const own = new Set<Edge>();
    for (const part of parts) {
      const chain = subdivide(part).map(vertexAt);
      addChain(chain, true, own);
      addChain(chain.reverse(), false, own);
    }
    edgesByRoute.set(key, own);
  }
  return { edgesByRoute, edgesNear: indexEdges(edges) };
}

function subdivide(part: readonly LatLon[]): LatLon[] {
  const points = part.slice(0, 1);
  for (const { from, to } of segmentsAlong(part)) {
    const pieces = Math.ceil(flatMetres(from, to) / LONGEST_EDGE_METRES);
    for (let piece = 1; piece < pieces; piece++) points.push(pointBetween(from, to, piece / pieces));
    points.push(to);
  }
  return points;
}

function indexEdges(edges: readonly Edge[]): RoadGraph["edgesNear"] {
  if (edges.length === 0) return () => [];
  const index = new Flatbush(edges.length);
  for (const { from, to } of edges) {
    index.add(
      Math.min(from.lon, to.lon),
      Math.min(from.lat, to.lat),
      Math.max(from.lon, to.lon),
      Math.max(from.lat, to.lat),
    );
  }
  index.finish();
  return (point, metres) => {
    const reach = metres / METRES_PER_DEGREE;
    return index
      .search(point.lon - reach, point.lat - reach, point.lon + reach, point.lat + reach)
      .map((position) => edges[position])
      .filter((edge): edge is Edge => edge !== undefined && passesWithin(metres, point, edge));
  };
}
