import { groupBy } from "../collections";
import { type Bounds, isWithin, type LatLon } from "../geo";
import { TILE_POINTS } from "./mercator";

export interface Cluster<Place> extends LatLon {
  id: string;
  members: [Place, ...Place[]];
}

/** In points: how far inside its cell a marker stays, so that it never touches the next cell's. */
const INSET = { alone: 17, counted: 24 };

/** So near the equator, degrees are square. */
export function degreesPerPoint(zoom: number): number {
  return 360 / (TILE_POINTS * 2 ** zoom);
}

/**
 * One cluster for each occupied cell that `bounds` touches. The grid is fixed to the ground and a cell is always
 * counted whole, so a cluster is the same wherever the map is panned.
 */
export function clusterPlaces<Place extends LatLon>(
  places: readonly Place[],
  bounds: Bounds,
  zoom: number,
  cellPoints: number,
): Cluster<Place>[] {
  const side = cellPoints * degreesPerPoint(zoom);
  const wholeCells: Bounds = {
    south: Math.floor(bounds.south / side) * side,
    west: Math.floor(bounds.west / side) * side,
    north: Math.ceil(bounds.north / side) * side,
    east: Math.ceil(bounds.east / side) * side,
  };
  const cellsRoundTheWorld = Math.ceil(360 / side);
  const cells = groupBy(
    places.filter((place) => isWithin(place, wholeCells)),
    ({ lat, lon }) => Math.floor(lat / side) * cellsRoundTheWorld + Math.floor(lon / side),
  );

  return [...cells].map(([cell, members]) => {
    const inset = (members.length === 1 ? INSET.alone : INSET.counted) * degreesPerPoint(zoom);
    const middle = (axis: keyof LatLon): number => {
      const mean = members.reduce((sum, member) => sum + member[axis], 0) / members.length;
      const edge = Math.floor(mean / side) * side;
      return Math.min(edge + side - inset, Math.max(edge + inset, mean));
    };
    return { id: `${zoom}/${cell}`, members, lat: middle("lat"), lon: middle("lon") };
  });
}
