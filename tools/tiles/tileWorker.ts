import { workerData } from "piscina";
import type { MapStyle } from "@/domain/map/mapStyle";
import { memoise } from "@/domain/map/memoise";
import type { TileAddress } from "@/domain/map/tile";
import type { SourceFolder } from "../source/sourceFolder";
import { drawnTiles } from "./draw/drawnTiles";
import { hasOneMapTiles, oneMapTiles } from "./oneMapTiles";

export interface TileTask {
  style: MapStyle;
  address: TileAddress;
}

const source: SourceFolder = workerData;
const tileMaker = memoise((isOneMap: boolean) => (isOneMap ? oneMapTiles(source) : drawnTiles(source)));

export function makeTile({ style, address }: TileTask): Promise<Uint8Array> {
  return tileMaker(hasOneMapTiles(source, style))(style, address);
}
