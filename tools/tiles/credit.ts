import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import type { MapStyle } from "@/domain/map/mapStyle";
import type { MapCredit } from "@/domain/map/surface";
import type { SourceFolder } from "../source/sourceFolder";
import { hasOneMapTiles, oneMapFolder } from "./oneMapTiles";

export function creditFor(source: SourceFolder, style: MapStyle): MapCredit {
  if (hasOneMapTiles(source, style)) {
    const logo = path.join(oneMapFolder(source), "logo.png");
    return {
      text: "OneMap © contributors | Singapore Land Authority",
      logoUri: existsSync(logo) ? `data:image/png;base64,${readFileSync(logo, "base64")}` : null,
    };
  }
  if (source.isSample) return { text: "Invented sample map", logoUri: null };
  return { text: `© OpenStreetMap contributors · SLA${style === "satellite" ? " · USGS/NASA" : ""}`, logoUri: null };
}
