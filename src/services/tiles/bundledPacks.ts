import defaultHeader from "../../../assets/generated/default-header.pack";
import defaultTiles from "../../../assets/generated/default.pack";
import greyHeader from "../../../assets/generated/grey-header.pack";
import greyTiles from "../../../assets/generated/grey.pack";
import nightHeader from "../../../assets/generated/night-header.pack";
import nightTiles from "../../../assets/generated/night.pack";
import satelliteHeader from "../../../assets/generated/satellite-header.pack";
import satelliteTiles from "../../../assets/generated/satellite.pack";
import type { PackAssets } from "./packAssets";

const PACKS = {
  default: { header: defaultHeader, tiles: defaultTiles },
  night: { header: nightHeader, tiles: nightTiles },
  grey: { header: greyHeader, tiles: greyTiles },
  satellite: { header: satelliteHeader, tiles: satelliteTiles },
};

export const BUNDLED_PACKS: PackAssets = (style) => PACKS[style];
